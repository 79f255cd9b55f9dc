import { isUpcomingReservation, type Reservation } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionNotice } from '@/components/notifications/push-permission-notice';
import { ActionTile } from '@/components/place-detail/action-tile';
import {
  CardSkeletons,
  Column,
  Icon,
  ListGroup,
  ListRow,
  QueryState,
  Row,
  ScrollScreen,
  Touchable,
} from '@/components/ui';
import { useReservation } from '@/hooks/queries/use-reservations';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { callPhone, openDirections } from '@/lib/external-links';
import { openPlace } from '@/lib/navigation';

import { Cancellation } from './cancellation';
import { StatusCard } from './reservation-status';
import { ReserveAgainButton } from './reserve-button';
import { useReservationText } from './use-reservation-text';
import { VenueSummary } from './venue-summary';

function VenueSection({ place }: Pick<Reservation, 'place'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = place;
  return (
    <Column gap="md">
      <Touchable onPress={() => openPlace(place.id)}>
        <VenueSummary place={place}>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </VenueSummary>
      </Touchable>
      <Row align="stretch">
        <Column flex={1}>
          <ActionTile icon="navigate-outline" label={t('place.directions')} onPress={() => openDirections(place)} />
        </Column>
        {phone !== null && (
          <Column flex={1}>
            <ActionTile icon="call-outline" label={t('reservations.detail.call')} onPress={() => callPhone(phone)} />
          </Column>
        )}
      </Row>
    </Column>
  );
}

function RequestRows({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSlot } = useReservationText();
  const { date, partySize, guestName, phone, note } = reservation;
  return (
    <ListGroup>
      <ListRow icon="calendar-outline" title={formatSlot(reservation)} subtitle={formatDate(date)} />
      <ListRow
        icon="people-outline"
        title={t('reservations.partySize', { count: partySize })}
        subtitle={guestName ? t('reservations.detail.guestName', { name: guestName }) : undefined}
      />
      {phone !== null && <ListRow icon="call-outline" title={phone} subtitle={t('reservations.detail.phone')} />}
      {note !== '' && <ListRow icon="chatbubble-outline" title={note} subtitle={t('reservations.detail.note')} />}
    </ListGroup>
  );
}

function ReservationContent({ reservation }: { reservation: Reservation }): ReactNode {
  const now = useNow();
  return (
    <>
      <Column>
        <StatusCard reservation={reservation} />
        {reservation.status === 'pending' && <PushPermissionNotice />}
      </Column>
      <VenueSection place={reservation.place} />
      <RequestRows reservation={reservation} />
      {isUpcomingReservation(reservation, now) ? (
        <Cancellation reservation={reservation} now={now} />
      ) : (
        <ReserveAgainButton placeId={reservation.placeId} />
      )}
    </>
  );
}

export function ReservationDetail({ reservationId }: { reservationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useReservation(reservationId);
  return (
    <ScrollScreen title={t('reservations.detail.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={<CardSkeletons heights={[130, 64, 180]} />}
        errorTitle={t('reservations.detail.errorTitle')}
      >
        {(reservation) => <ReservationContent reservation={reservation} />}
      </QueryState>
    </ScrollScreen>
  );
}
