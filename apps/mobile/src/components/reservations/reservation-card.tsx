import { makeStyles } from '@rneui/themed';
import type { Reservation } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceText } from '@/components/places/use-place-text';
import { Card, Column, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatters } from '@/i18n/use-formatters';
import { getReservationPath } from '@/lib/navigation';

import { StatusBadge } from './reservation-status';
import { useReservationText } from './use-reservation-text';

export function ReservationCard({ reservation }: { reservation: Reservation }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatName } = usePlaceText();
  const { formatSlot } = useReservationText();

  return (
    <Card
      style={[styles.card, isLargeText && styles.stackedCard]}
      onPress={() => router.navigate(getReservationPath(reservation.id))}
    >
      <View style={styles.date}>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {formatDate(reservation.date, 'day')}
        </Text>
        <Text variant="caption" color="accent" maxFontSizeMultiplier={1.4}>
          {formatDate(reservation.date, 'month')}
        </Text>
      </View>
      <Column gap="xs" style={isLargeText ? styles.stackedTexts : styles.texts}>
        <Text variant="heading">{formatName(reservation.place)}</Text>
        <Text variant="detail" color="textMuted">
          {formatSlot(reservation)} · {t('reservations.partySize', { count: reservation.partySize })}
        </Text>
        <StatusBadge reservation={reservation} />
      </Column>
    </Card>
  );
}

const ARCH_WIDTH = 60;

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  // Outlined, because a neutral badge has the colour of a filled card.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  stackedCard: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  date: {
    minWidth: ARCH_WIDTH,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderRadius: radius.small,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    backgroundColor: colors.accentSurface,
  },
}));
