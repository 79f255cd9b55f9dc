import { getIstanbulDate } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNow } from '@/hooks/use-now';

/** A stored draft can outlive its date, which does not block saving. */
export function PastDateBanner({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const today = getIstanbulDate(useNow());
  return date < today && <Banner tone="warning" icon="calendar-outline" message={t('routes.editor.pastDate')} />;
}
