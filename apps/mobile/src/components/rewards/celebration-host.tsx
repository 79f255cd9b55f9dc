import { makeStyles } from '@rneui/themed';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BadgeArtwork } from '@/components/artwork/badge-artwork';
import { LevelMedal } from '@/components/artwork/level-medal';
import { GoldGradient, Icon, Text } from '@/components/ui';
import { useRewardsSummary } from '@/hooks/queries/use-rewards';
import { listCelebrations, type Celebration } from '@/lib/celebrations';
import { playSuccessHaptic } from '@/lib/haptics';

import { SparkBurst } from './spark-burst';
import { usePointsText } from './use-points-text';

const DURATION_MS = 2500;
const ARTWORK_SIZE = 48;

function useCelebrationContent(celebration: Celebration): { title: string; detail: string; artwork: ReactNode } {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();

  switch (celebration.kind) {
    case 'points':
      return {
        title: `+${formatPoints(celebration.amount)}`,
        detail: t('rewards.celebration.points'),
        artwork: (
          <GoldGradient style={styles.coin}>
            <Icon name="sparkles" size={24} color="onPrimary" />
          </GoldGradient>
        ),
      };
    case 'level':
      return {
        title: t('rewards.celebration.level', { level: t(`rewards.levels.${celebration.level}`) }),
        detail: t('rewards.celebration.levelDetail'),
        artwork: <LevelMedal level={celebration.level} size={ARTWORK_SIZE} />,
      };
    case 'badge':
      return {
        title: t('rewards.celebration.badge', { name: t(`rewards.badges.items.${celebration.badgeKey}.name`) }),
        detail: t('rewards.celebration.badgeDetail'),
        artwork: <BadgeArtwork badgeKey={celebration.badgeKey} isEarned size={ARTWORK_SIZE} />,
      };
  }
}

function CelebrationBanner({ celebration }: { celebration: Celebration }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, detail, artwork } = useCelebrationContent(celebration);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View testID="celebration" style={[styles.overlay, { top: insets.top }]}>
      <SparkBurst />
      <Animated.View entering={ZoomIn.springify()} exiting={FadeOut} style={styles.banner}>
        {artwork}
        <View style={styles.texts}>
          <Text variant="heading" color="primaryLight">
            {title}
          </Text>
          <Text variant="detail" color="onImage">
            {detail}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

/** Celebrates, one at a time, what each rewards summary adds to the one before it. It takes no touches. */
export function CelebrationHost(): ReactNode {
  const { data: summary } = useRewardsSummary();
  const [previousSummary, setPreviousSummary] = useState(summary);
  const [celebrations, setCelebrations] = useState<Celebration[]>([]);
  const [shownCount, setShownCount] = useState(0);

  if (summary !== previousSummary) {
    setPreviousSummary(summary);
    if (previousSummary && summary) {
      setCelebrations([...celebrations, ...listCelebrations(previousSummary, summary)]);
    }
  }

  const celebration = celebrations[shownCount];
  useEffect(() => {
    if (celebration) {
      const timer = setTimeout(() => setShownCount((count) => count + 1), DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [celebration]);

  return celebration && <CelebrationBanner key={shownCount} celebration={celebration} />;
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow }) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: ARTWORK_SIZE,
    borderWidth: 1,
    borderColor: colors.primaryDark,
    backgroundColor: colors.inkSurface,
    boxShadow: shadow,
  },
  coin: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flexShrink: 1 },
}));
