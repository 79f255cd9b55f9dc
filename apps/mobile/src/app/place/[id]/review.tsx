import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ReviewEditor } from '@/components/review-editor/review-editor';

export default function ReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <ReviewEditor key={id} placeId={id} />
    </SignedInOnly>
  );
}
