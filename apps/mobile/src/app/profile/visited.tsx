import type { ReactNode } from 'react';

import { SavedPlaces } from '@/components/profile/saved-places';
import { useUserPlaces } from '@/hooks/queries/use-user-places';

export default function VisitedScreen(): ReactNode {
  return <SavedPlaces listName="visited" query={useUserPlaces('visited')} emptyIcon="footsteps-outline" />;
}
