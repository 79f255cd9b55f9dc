import type { StaffPlace, StaffReservation } from '@semt/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';

import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { Section } from '@/components/section';

import { AnswerSheet, type NegativeAnswer } from './answer-sheet';
import { DaySection } from './day-section';
import { OccupancyCard } from './occupancy-card';
import { ReservationCard } from './reservation-card';
import { useReservations } from './reservation-queries';

export function TodayPage({ place }: { place: StaffPlace }): ReactElement {
  const { t } = useTranslation();
  const pendingQuery = useReservations(place.id, { status: ['pending'] });
  // The sheet belongs to the page, so that it stays open when a poll removes its card.
  const [negativeAnswer, setNegativeAnswer] = useState<NegativeAnswer>();
  const emptyHint = t(place.features.reservation ? 'today.noPendingHint' : 'today.reservationsOff');

  function renderReservation(reservation: StaffReservation): ReactElement {
    return <ReservationCard key={reservation.id} reservation={reservation} onNegativeAnswer={setNegativeAnswer} />;
  }

  return (
    <Page title={t('navigation.today')}>
      {place.features.occupancy && <OccupancyCard place={place} />}
      <Section title={t('today.pending')}>
        <PagedList
          query={pendingQuery}
          renderItem={renderReservation}
          emptyState={<EmptyState icon={IoCheckmarkDone} title={t('today.noPending')} hint={emptyHint} />}
        />
      </Section>
      <DaySection placeId={place.id} renderReservation={renderReservation} />
      {negativeAnswer && <AnswerSheet {...negativeAnswer} onClose={() => setNegativeAnswer(undefined)} />}
    </Page>
  );
}
