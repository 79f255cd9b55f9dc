import { getIstanbulTime } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StreakChip } from '@/components/rewards/streak-chip';
import { Column, Row, Text } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useNow } from '@/hooks/use-now';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const time = getIstanbulTime(now);
  if (time < '05:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const greeting = t(`home.greeting.${getDayPeriod(useNow())}`);
  const displayName = useUser().data?.displayName;

  return (
    <Column gap="xxs">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong" color="accent">
          {displayName ? `${greeting}, ${displayName}` : greeting}
        </Text>
        <StreakChip />
      </Row>
      <Text role="heading" variant="display">
        {t('home.headline')}
      </Text>
    </Column>
  );
}
