import type { SavedRoute } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useRouteDraft } from '@/store/route-draft-store';

export function RouteStatus({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation();
  if (useRouteDraft(route.id)) {
    return <Badge tone="warning" icon="create-outline" label={t('routes.saved.unsaved')} />;
  }
  return route.isCompleted && <Badge tone="success" icon="checkmark-circle" label={t('routes.saved.completed')} />;
}
