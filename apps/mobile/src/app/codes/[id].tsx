import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeDetail } from '@/components/codes/code-detail';
import { SignedInOnly } from '@/components/navigation/signed-in-only';

export default function CodeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <CodeDetail key={id} codeId={id} />
    </SignedInOnly>
  );
}
