import { makeStyles } from '@rneui/themed';
import type { RewardsSummary } from '@semt/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelMedal } from '@/components/artwork/level-medal';
import { SkylineWatermark } from '@/components/artwork/skyline-watermark';
import { Banner, GoldGradient, Row, Skeleton, Text } from '@/components/ui';
import { useRewardsSummary } from '@/hooks/queries/use-rewards';
import { useFormatters } from '@/i18n/use-formatters';

const SKELETON_HEIGHT = 132;

function Balance({ label, amount, isInline }: { label: string; amount: number; isInline?: boolean }): ReactNode {
  const styles = useStyles();
  const formattedAmount = useFormatters().formatNumber(amount);
  return (
    <View accessible aria-label={`${label}: ${formattedAmount}`} style={isInline && styles.inlineBalance}>
      <Text variant="label" color="onPrimary">
        {label}
      </Text>
      <Text variant={isInline ? 'heading' : 'figure'} color="onPrimary">
        {formattedAmount}
      </Text>
    </View>
  );
}

/** `children` form a band under the gold surface. */
export function PointsCard({ summary, children }: PropsWithChildren<{ summary: RewardsSummary }>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <GoldGradient style={styles.face}>
        <SkylineWatermark />
        <Row wrap align="flex-start" justify="space-between">
          <Balance label={t('rewards.available')} amount={summary.availablePoints} />
          <Row gap="xs" style={styles.level}>
            <LevelMedal level={summary.level} size={24} />
            <Text variant="label" color="primaryLight">
              {t(`rewards.levels.${summary.level}`)}
            </Text>
          </Row>
        </Row>
        <Balance label={t('rewards.pending')} amount={summary.pendingPoints} isInline />
      </GoldGradient>
      {children}
    </View>
  );
}

/** Unlike QueryState it keeps a failure small and shows no age, because the content under it has those states. */
export function SummaryState({ children }: { children: (summary: RewardsSummary) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data: summary, isError, refetch } = useRewardsSummary();

  if (summary) {
    return children(summary);
  }
  if (isError) {
    return (
      <Banner
        tone="warning"
        message={t('rewards.errorTitle')}
        action={{ label: t('common.refresh'), onPress: refetch }}
      />
    );
  }
  return <Skeleton height={SKELETON_HEIGHT} radius="cover" />;
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { overflow: 'hidden', borderRadius: radius.cover },
  face: { gap: spacing.sm, padding: spacing.md },
  inlineBalance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  level: {
    padding: spacing.xs,
    paddingRight: spacing.sm + spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inkSurface,
  },
}));
