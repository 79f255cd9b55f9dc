import { makeStyles } from '@rneui/themed';
import type { Code } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaFullBadge } from '@/components/campaigns/campaign-venues';
import { useVenuesByDistance } from '@/components/campaigns/use-venues-by-distance';
import { usePointsText } from '@/components/rewards/use-points-text';
import { Badge, Card, Column, GoldGradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { openCode } from '@/lib/navigation';

import { CODE_STATUS_STYLES, useCodeStatus } from './code-status';
import { Countdown } from './countdown';
import { Perforation } from './perforation';

/** A full venue is listed even past this count. */
const LISTED_VENUE_COUNT = 4;

function ActiveCodeCard({ code: { id, expiresAt, campaign } }: { code: Code }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const venues = useVenuesByDistance(campaign.venues);
  const listedVenues = venues.filter(({ isQuotaFull }, index) => isQuotaFull || index < LISTED_VENUE_COUNT);
  const otherVenueCount = venues.length - listedVenues.length;

  return (
    <Touchable style={styles.ticket} onPress={() => openCode(id)}>
      <GoldGradient style={styles.face}>
        <Column gap="xs" flex={1}>
          <Text variant="title" color="onPrimary">
            {campaign.title}
          </Text>
          <Row wrap gap="xs">
            <Text variant="detail" color="onPrimary">
              {t('codes.timeLeft')}
            </Text>
            <Countdown expiresAt={expiresAt} variant="label" color="onPrimary" />
          </Row>
        </Column>
        <Icon name="qr-code" size={36} color="onPrimary" />
      </GoldGradient>
      <Perforation />
      <Column style={styles.venues}>
        {listedVenues.map((venue) => (
          <Row key={venue.id} testID="code-venue" wrap justify="space-between">
            <Text color={venue.isQuotaFull ? 'textMuted' : 'text'}>{venue.name}</Text>
            {venue.isQuotaFull && <QuotaFullBadge />}
          </Row>
        ))}
        {otherVenueCount > 0 && (
          <Text variant="label" color="accent">
            {t('codes.list.otherVenues', { count: otherVenueCount })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function CodeCard({ code }: { code: Code }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatPoints } = usePointsText();
  const status = useCodeStatus(code);

  if (status === 'active') {
    return <ActiveCodeCard code={code} />;
  }
  return (
    <Card onPress={() => openCode(code.id)}>
      <Row wrap justify="space-between">
        <Text variant="heading">{code.campaign.title}</Text>
        <Badge label={t(`codes.statuses.${status}`)} {...CODE_STATUS_STYLES[status]} />
      </Row>
      <Text variant="detail" color="textMuted">
        {formatDate(code.redeemedAt ?? code.createdAt)} · {formatPoints(code.heldPoints)}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  ticket: { overflow: 'hidden', borderRadius: radius.cover, backgroundColor: colors.surface },
  face: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  venues: { padding: spacing.lg },
}));
