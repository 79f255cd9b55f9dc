import { makeStyles, useTheme } from '@rneui/themed';
import type { Code } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Column, GoldGradient, Icon, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { CODE_STATUS_STYLES } from './code-status';
import { Countdown } from './countdown';
import { Perforation } from './perforation';

// Eight characters make a symbol of 21 modules a side. A scanner needs 4 blank modules around it.
const QR_MODULE_SIZE = 8;
const QR_SIZE = 21 * QR_MODULE_SIZE;
const QR_QUIET_ZONE = 4 * QR_MODULE_SIZE;
/** The screen width, in font sizes, at which a code of the eight widest letters fits one line. */
const MIN_SCREEN_WIDTH_EM = 10.6;

/** An active code, as the venue's staff see it. */
export function CodeTicket({ code: { value, expiresAt, campaign } }: { code: Code }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, typography } = useTheme().theme;
  const fontSize = Math.min(typography.code.fontSize, useWindowDimensions().width / MIN_SCREEN_WIDTH_EM);
  const { formatDateTime } = useFormatters();

  return (
    <View style={styles.ticket}>
      <GoldGradient style={styles.face}>
        <Column gap="xxs">
          <Text role="heading" variant="title" color="onPrimary" align="center">
            {campaign.title}
          </Text>
          <Text color="onPrimary" align="center">
            {campaign.rewardText}
          </Text>
        </Column>
        <View style={styles.panel}>
          <View accessible role="img" aria-label={t('codes.qrLabel')} style={styles.quietZone}>
            <QRCode
              value={value}
              size={QR_SIZE}
              ecl="H"
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
          <Text
            aria-label={[...value].join(' ')}
            variant="code"
            color="qrForeground"
            align="center"
            allowFontScaling={false}
            style={{ fontSize }}
          >
            {value}
          </Text>
        </View>
      </GoldGradient>
      <Perforation />
      <Row wrap justify="space-between" style={styles.stub}>
        <View style={styles.stubColumn}>
          <Text variant="caption" color="primary">
            {t('codes.timeLeft')}
          </Text>
          <Countdown expiresAt={expiresAt} variant="title" color="onImage" />
        </View>
        <Column gap="xxs" style={styles.stubColumn}>
          <Row gap="xs">
            <Icon name={CODE_STATUS_STYLES.active.icon} size={14} color="primaryLight" />
            <Text variant="bodyStrong" color="primaryLight">
              {t('codes.statuses.active')}
            </Text>
          </Row>
          <Text variant="caption" color="primary">
            {t('codes.validUntil', { date: formatDateTime(expiresAt) })}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  ticket: { overflow: 'hidden', borderRadius: radius.cover },
  face: { gap: spacing.md, paddingVertical: spacing.lg, paddingHorizontal: spacing.md },
  panel: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.qrBackground,
  },
  quietZone: { alignSelf: 'center', padding: QR_QUIET_ZONE },
  stubColumn: { flexShrink: 1 },
  stub: { padding: spacing.lg, backgroundColor: colors.inkSurface },
}));
