import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { SavedRouteDetail } from '@/components/routes/saved-route-detail';

export default function SavedRouteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <SavedRouteDetail key={id} routeId={id} />
    </SignedInOnly>
  );
}
