import { makeStyles, useTheme } from '@rneui/themed';
import { getCurrentOccupancy, OCCUPANCY_LEVELS, type Occupancy, type OccupancyLevel } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';
import type { ColorName } from '@/theme/colors';

const LEVEL_COLORS: Record<OccupancyLevel, ColorName> = {
  low: 'success',
  moderate: 'success',
  busy: 'warning',
  full: 'error',
};

export function OccupancyCard({ occupancy }: { occupancy: Occupancy | null }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const vocabulary = useVocabulary();
  const { formatAge } = useFormatters();
  const now = useNow();
  const current = getCurrentOccupancy(occupancy, now);

  return (
    <Card accessible style={styles.card}>
      <Column gap="xxs" flex={1}>
        <Text variant="bodyStrong">
          {t('place.occupancy.title')}: {current ? vocabulary.occupancy[current.level] : t('place.occupancy.unknown')}
        </Text>
        <Text variant="detail" color="textMuted">
          {current
            ? t('place.occupancy.updated', { age: formatAge(current.updatedAt, now) })
            : t('place.occupancy.unknownHint')}
        </Text>
      </Column>
      <Row gap="xs" align="flex-end">
        {OCCUPANCY_LEVELS.map((level, index) => {
          const isFilled = current !== null && index <= OCCUPANCY_LEVELS.indexOf(current.level);
          const backgroundColor = colors[isFilled ? LEVEL_COLORS[current.level] : 'divider'];
          return <View key={level} style={[styles.segment, { height: 14 + 7 * index, backgroundColor }]} />;
        })}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segment: { width: 10, borderRadius: spacing.xs },
}));
