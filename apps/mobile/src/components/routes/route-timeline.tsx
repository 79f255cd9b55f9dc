import { makeStyles } from '@rneui/themed';
import { getArrivalLeg, type RouteLeg, type RouteViolation } from '@semt/domain';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, NumberBadge, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { StopCard } from './stop-card';
import type { StopListProps } from './stop-controls';

/** Centres the line under the number badges. */
const LINE_OFFSET = 13;

function LegRow({ leg }: { leg: RouteLeg }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const values = { duration: formatDuration(leg.minutes), distance: formatDistance(leg.distanceMeters) };

  return (
    <Row style={styles.leg}>
      <Icon name={leg.mode === 'walk' ? 'walk' : 'boat-outline'} size={18} color="textMuted" />
      <Text variant="detail" color="textMuted">
        {t(`routes.legs.${leg.mode}`, values)}
      </Text>
    </Row>
  );
}

export function RouteTimeline({
  stops,
  violations,
  onChange,
}: StopListProps & { violations: RouteViolation[] }): ReactNode {
  const styles = useStyles();
  const [expandedPlaceId, setExpandedPlaceId] = useState<string | null>(null);

  return (
    <Column>
      <View style={styles.line} />
      {stops.map((stop, index) => {
        const leg = getArrivalLeg(stops, index);
        const isExpanded = stop.placeId === expandedPlaceId;
        return (
          <Fragment key={stop.placeId}>
            {leg && <LegRow leg={leg} />}
            <Row align="stretch">
              <View style={styles.number}>
                <NumberBadge number={index + 1} />
                {index === stops.length - 1 && <View style={styles.lineMask} />}
              </View>
              <StopCard
                stops={stops}
                stop={stop}
                index={index}
                violations={violations.filter((violation) => 'stopIndex' in violation && violation.stopIndex === index)}
                isExpanded={isExpanded}
                onToggle={() => setExpandedPlaceId(isExpanded ? null : stop.placeId)}
                onChange={onChange}
              />
            </Row>
          </Fragment>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  line: {
    position: 'absolute',
    top: spacing.xl,
    bottom: spacing.xl,
    left: LINE_OFFSET,
    width: spacing.xxs,
    backgroundColor: colors.divider,
  },
  // Ends the line at the last number, whatever the height of that card.
  lineMask: { flexGrow: 1, backgroundColor: colors.background },
  number: { paddingTop: spacing.lg + spacing.xs },
  leg: { paddingLeft: spacing.xl + spacing.md },
}));
