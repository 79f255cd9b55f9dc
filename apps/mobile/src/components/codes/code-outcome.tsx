import { makeStyles, useTheme } from '@rneui/themed';
import type { Code, CodeStatus } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { usePointsText } from '@/components/rewards/use-points-text';
import { Column, Icon, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { TONE_COLORS } from '@/theme/colors';

import { CODE_STATUS_STYLES } from './code-status';
import { Perforation } from './perforation';

/** A code that can no longer be used. It has no QR, so that nobody takes it for an active one. */
export function CodeOutcome({ code, status }: { code: Code; status: Exclude<CodeStatus, 'active'> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { formatDateTime } = useFormatters();
  const { formatPoints } = usePointsText();
  const { tone, icon } = CODE_STATUS_STYLES[status];
  const { foreground, background } = TONE_COLORS[tone];
  const venueName = code.campaign.venues.find(({ id }) => id === code.redeemedPlaceId)?.name;

  return (
    <View style={styles.ticket}>
      <Column align="center" style={[styles.part, { backgroundColor: colors[background] }]}>
        <Animated.View entering={ZoomIn.springify()}>
          <Icon name={icon} size={88} color={foreground} />
        </Animated.View>
        <Text role="heading" variant="display" color={foreground} align="center">
          {t(`codes.statuses.${status}`)}
        </Text>
        <Text align="center">
          {t(status === 'redeemed' ? 'codes.spent' : 'codes.released', { points: formatPoints(code.heldPoints) })}
        </Text>
        {code.redeemedAt && (
          <Text variant="label" color="textMuted" align="center">
            {[venueName, formatDateTime(code.redeemedAt)].filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
      <Perforation />
      <Column gap="xs" style={styles.part}>
        <Text variant="title" align="center">
          {code.campaign.title}
        </Text>
        <Text color="textMuted" align="center">
          {code.campaign.rewardText}
        </Text>
        <Text variant="heading" color="textMuted" align="center" style={styles.value}>
          {code.value}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  ticket: { overflow: 'hidden', borderRadius: radius.cover, backgroundColor: colors.surface },
  part: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md },
  value: { letterSpacing: 2, textDecorationLine: 'line-through' },
}));
