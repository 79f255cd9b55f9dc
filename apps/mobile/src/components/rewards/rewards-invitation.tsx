import { makeStyles } from '@rneui/themed';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkylineWatermark } from '@/components/artwork/skyline-watermark';
import { GoldGradient, Icon, Row, Text, Touchable } from '@/components/ui';

export function RewardsInvitation(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable style={styles.card} onPress={() => router.navigate('/sign-in')}>
      <GoldGradient style={styles.face}>
        <SkylineWatermark />
        <Text variant="title" color="onPrimary">
          {t('rewards.guest.title')}
        </Text>
        <Text color="onPrimary">{t('rewards.guest.message')}</Text>
      </GoldGradient>
      <Row justify="space-between" style={styles.action}>
        <Text variant="bodyStrong" color="primaryLight">
          {t('rewards.guest.action')}
        </Text>
        <Icon name="arrow-forward" color="primaryLight" />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { overflow: 'hidden', borderRadius: radius.cover },
  face: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xxl + spacing.xl },
  action: { padding: spacing.md, backgroundColor: colors.inkSurface },
}));
