import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, ListRow, NumberBadge } from '@/components/ui';
import { useActiveCodes } from '@/hooks/queries/use-codes';
import { useRefreshRewards } from '@/hooks/queries/use-rewards';

import { LevelBar } from './level-bar';
import { PointsCard, SummaryState } from './points-card';

export function RewardsOverview(): ReactNode {
  const { t } = useTranslation();
  const activeCodeCount = useActiveCodes().data?.length;
  // Staff and moderators change points too, and the phone may get no push.
  useFocusEffect(useRefreshRewards());

  return (
    <Column gap="md">
      <SummaryState>
        {(summary) => (
          <PointsCard summary={summary}>
            <LevelBar summary={summary} />
          </PointsCard>
        )}
      </SummaryState>
      <ListGroup>
        <ListRow
          icon="qr-code-outline"
          title={t('codes.list.link')}
          trailing={activeCodeCount ? <NumberBadge number={activeCodeCount} /> : undefined}
          onPress={() => router.navigate('/codes')}
        />
        <ListRow icon="receipt-outline" title={t('rewards.history.title')} onPress={() => router.navigate('/points')} />
      </ListGroup>
    </Column>
  );
}
