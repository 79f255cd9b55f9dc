import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { NewRoute } from '@/components/routes/new-route';

export default function RouteDraftScreen(): ReactNode {
  return (
    <SignedInOnly>
      <NewRoute />
    </SignedInOnly>
  );
}
