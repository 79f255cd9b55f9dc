import { DAILY_VISIT_POINTS, EARNED_POINTS, STREAK_BONUS_INTERVAL_DAYS, STREAK_BONUS_POINTS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ListGroup, ListRow, Text } from '@/components/ui';

import { TRANSACTION_ICONS } from './transaction-icons';
import { usePointsText } from './use-points-text';

const EARNING_TYPES = ['review', 'verifiedBonus', 'reservation', 'streak'] as const;
const POINTS_BY_TYPE = { ...EARNED_POINTS, streak: DAILY_VISIT_POINTS };

export function EarningGuide(): ReactNode {
  const { t } = useTranslation();
  const { formatChange } = usePointsText();
  return (
    <Column gap="md">
      <ListGroup>
        {EARNING_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={TRANSACTION_ICONS[type]}
            title={t(`rewards.earning.${type}.title`)}
            subtitle={t(`rewards.earning.${type}.detail`, {
              days: STREAK_BONUS_INTERVAL_DAYS,
              bonus: STREAK_BONUS_POINTS,
            })}
            trailing={
              <Text variant="heading" color="accent">
                {formatChange(POINTS_BY_TYPE[type])}
              </Text>
            }
          />
        ))}
      </ListGroup>
      <Banner tone="accent" icon="trending-up" message={t('rewards.earning.note')} />
    </Column>
  );
}
