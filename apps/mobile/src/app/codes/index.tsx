import type { ReactNode } from 'react';

import { CodeLists } from '@/components/codes/code-lists';
import { SignedInOnly } from '@/components/navigation/signed-in-only';

export default function CodesScreen(): ReactNode {
  return (
    <SignedInOnly>
      <CodeLists />
    </SignedInOnly>
  );
}
