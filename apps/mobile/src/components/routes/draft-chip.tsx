import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { openRouteDraft } from '@/lib/route-navigation';
import { NEW_DRAFT_ID, useRouteDraft } from '@/store/route-draft-store';

export function DraftChip(): ReactNode {
  const { t } = useTranslation();
  const stopCount = useRouteDraft(NEW_DRAFT_ID)?.stops.length ?? 0;
  const label = `${t('routes.editor.title')} · ${t('routes.stopCount', { count: stopCount })}`;
  return stopCount > 0 && <Chip icon="map" label={label} onPress={openRouteDraft} />;
}
