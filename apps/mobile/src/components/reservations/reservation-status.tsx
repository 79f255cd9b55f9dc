import { makeStyles, useTheme } from '@rneui/themed';
import { EARNED_POINTS, type Reservation, type ReservationStatus } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { TONE_COLORS, type Tone } from '@/theme/colors';

type DisplayStatus = ReservationStatus | 'unanswered' | 'cancelledByVenue';

const STATUS_APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'error', icon: 'close-circle' },
  unanswered: { tone: 'neutral', icon: 'time-outline' },
  cancelled: { tone: 'neutral', icon: 'ban-outline' },
  cancelledByVenue: { tone: 'error', icon: 'ban-outline' },
  completed: { tone: 'accent', icon: 'checkmark-done' },
  noShow: { tone: 'neutral', icon: 'person-remove-outline' },
};

function getDisplayStatus({ status, statusChangedBy }: Reservation): DisplayStatus {
  if (statusChangedBy === 'system') {
    return 'unanswered';
  }
  return status === 'cancelled' && statusChangedBy === 'staff' ? 'cancelledByVenue' : status;
}

export function StatusBadge({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(reservation);
  return <Badge label={t(`reservations.statuses.${status}.label`)} {...STATUS_APPEARANCES[status]} />;
}

export function StatusCard({ reservation }: { reservation: Reservation }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const status = getDisplayStatus(reservation);
  const { tone, icon } = STATUS_APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Column gap="md" aria-live="polite" style={[styles.card, { backgroundColor: colors[background] }]}>
      <Column gap="xs">
        <Row>
          <Icon name={icon} color={foreground} />
          <Text variant="label" color={foreground}>
            {t(`reservations.statuses.${status}.label`)}
          </Text>
        </Row>
        <Text role="heading" variant="title">
          {t(`reservations.statuses.${status}.title`)}
        </Text>
        <Text color="textMuted">{t(`reservations.statuses.${status}.message`)}</Text>
      </Column>
      {reservation.reason !== null && (
        <Card style={styles.inset}>
          <Text variant="caption" color="textMuted">
            {t('reservations.detail.reason')}
          </Text>
          <Text>{reservation.reason}</Text>
        </Card>
      )}
      {status === 'completed' && (
        <Card style={styles.inset}>
          <Row>
            <Icon name="sparkles" color="accent" />
            <Text variant="bodyStrong">{t('reservations.detail.points', { points: EARNED_POINTS.reservation })}</Text>
          </Row>
        </Card>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { padding: spacing.md, borderRadius: radius.cover },
  inset: { gap: spacing.xs, backgroundColor: colors.background },
}));
