import { makeStyles } from '@rneui/themed';
import type { RouteViolation } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceText } from '@/components/places/use-place-text';
import { Badge, Card, Column, IconButton, Row } from '@/components/ui';
import { openPlace } from '@/lib/navigation';

import { StopControls, type StopProps } from './stop-controls';
import { StopRow } from './stop-row';
import { useRouteText } from './use-route-text';

interface StopCardProps extends StopProps {
  violations: RouteViolation[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function StopCard({ violations, isExpanded, onToggle, ...stopProps }: StopCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatName } = usePlaceText();
  const { formatCause, formatTimeRange } = useRouteText();
  const { stop } = stopProps;

  return (
    <Card style={styles.card}>
      <Row gap="xxs">
        <Column flex={1}>
          <StopRow place={stop.place} caption={formatTimeRange([stop])} onPress={() => openPlace(stop.placeId)} />
        </Column>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
          label={t('routes.stop.edit', { name: formatName(stop.place) })}
          onPress={onToggle}
        />
      </Row>
      {stop.place.hours.length === 0 && <Badge tone="warning" icon="time-outline" label={t('place.hours.unknown')} />}
      {violations.map((violation) => (
        <Badge key={violation.cause} tone="error" icon="alert-circle" label={formatCause(violation)} />
      ))}
      {isExpanded && <StopControls {...stopProps} />}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flex: 1, padding: spacing.sm },
}));
