import { makeStyles } from '@rneui/themed';
import { calculateLevelProgress, LEVELS, type RewardsSummary } from '@semt/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelMedal } from '@/components/artwork/level-medal';
import { Column, GoldGradient, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { usePointsText } from './use-points-text';

/** The segment in progress is this many times as wide as the others. */
const CURRENT_SEGMENT_FLEX = 7;

export function LevelBar({ summary: { level, lifetimePoints } }: { summary: RewardsSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatPoints } = usePointsText();
  const progress = calculateLevelProgress(lifetimePoints);
  const percent = Math.floor((progress?.fraction ?? 1) * 100);
  const currentIndex = LEVELS.indexOf(level);
  const label = progress
    ? t('rewards.levelBar.remaining', {
        points: formatPoints(progress.remainingPoints),
        level: t(`rewards.levels.${progress.nextLevel}`),
      })
    : t('rewards.levelBar.highest');

  return (
    <Column style={styles.band}>
      <Row
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="xs"
      >
        {LEVELS.map((medalLevel, index) => (
          <Fragment key={medalLevel}>
            <LevelMedal level={medalLevel} size={index === currentIndex ? 34 : 24} isReached={index <= currentIndex} />
            {index < LEVELS.length - 1 && (
              <View style={[styles.segment, index === currentIndex && styles.currentSegment]}>
                {index <= currentIndex && (
                  <GoldGradient style={[styles.fill, index === currentIndex && { width: `${percent}%` }]} />
                )}
              </View>
            )}
          </Fragment>
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="label" color="onImage">
          {label}
        </Text>
        <Text variant="caption" color="primary">
          {t('rewards.levelBar.lifetime', { amount: formatNumber(lifetimePoints) })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  band: { padding: spacing.md, backgroundColor: colors.inkSurface },
  segment: {
    flex: 1,
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.inkTrack,
  },
  currentSegment: { flex: CURRENT_SEGMENT_FLEX, height: spacing.sm },
  fill: { height: '100%', borderRadius: radius.full },
}));
