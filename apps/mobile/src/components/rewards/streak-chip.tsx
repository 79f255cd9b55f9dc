import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useRewardsSummary } from '@/hooks/queries/use-rewards';

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const streak = useRewardsSummary().data?.streak;
  return streak && <Badge tone="accent" icon="flame" label={t('rewards.streak', { count: streak.current })} />;
}
