import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { SavedRouteList } from '@/components/routes/saved-route-list';

export default function SavedRoutesScreen(): ReactNode {
  return (
    <SignedInOnly>
      <SavedRouteList />
    </SignedInOnly>
  );
}
