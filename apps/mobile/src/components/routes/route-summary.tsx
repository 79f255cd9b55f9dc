import { getArrivalLeg, type PlannedRoute } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { useRouteText } from './use-route-text';

export function RouteSummary({ route: { date, stops } }: { route: PlannedRoute }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const { formatTimeRange } = useRouteText();
  const walkingMeters = stops
    .map((_stop, index) => getArrivalLeg(stops, index))
    .reduce((meters, leg) => meters + (leg?.mode === 'walk' ? leg.distanceMeters : 0), 0);
  const facts = [
    formatTimeRange(stops),
    t('routes.stopCount', { count: stops.length }),
    walkingMeters > 0 && t('routes.editor.walking', { distance: formatDistance(walkingMeters) }),
  ];

  return (
    <Column gap="xxs" flex={1}>
      <Text variant="heading">{formatDate(date, 'weekday')}</Text>
      <Text variant="detail" color="textMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
