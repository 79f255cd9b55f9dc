import { EARNED_POINTS, type Reservation, type ReservationStatus } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSkeletons,
  Chip,
  ChipStrip,
  Column,
  EmptyState,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedTabs,
} from '@/components/ui';
import { useReservations } from '@/hooks/queries/use-reservations';
import { openReservableVenues } from '@/store/explore-store';

import { ReservationCard } from './reservation-card';

const PERIODS = ['upcoming', 'past'] as const;
const PAST_STATUSES = ['completed', 'cancelled', 'declined', 'noShow'] as const;
const SKELETON = <CardSkeletons heights={[104, 104, 104, 104]} />;

function groupByStatus(reservations: Reservation[]): Reservation[] {
  return ['confirmed', 'pending'].flatMap((groupStatus) => reservations.filter(({ status }) => status === groupStatus));
}

function UpcomingList(): ReactNode {
  const { t } = useTranslation();
  const query = useReservations({ period: 'upcoming' });
  const reservations = groupByStatus(query.data ?? []);

  return (
    <PagedList<Reservation>
      query={query.data ? { ...query, data: reservations } : query}
      renderItem={({ item, index }) => (
        <Column>
          {item.status !== reservations[index - 1]?.status && (
            <SectionHeader
              variant="heading"
              title={t(`reservations.list.groups.${item.status === 'pending' ? 'pending' : 'confirmed'}`)}
            />
          )}
          <ReservationCard reservation={item} />
        </Column>
      )}
      skeleton={SKELETON}
      errorTitle={t('reservations.list.errorTitle')}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('reservations.list.noUpcoming.title')}
          message={t('reservations.list.noUpcoming.message', { points: EARNED_POINTS.reservation })}
          action={{
            label: t('reservations.list.noUpcoming.action'),
            onPress: openReservableVenues,
          }}
        />
      }
    />
  );
}

/** The server selects one status at a time: grouping on the phone would move rows whenever a page arrives. */
function PastList(): ReactNode {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<ReservationStatus>();

  return (
    <PagedList
      query={useReservations({ period: 'past', status: selectedStatus && [selectedStatus] })}
      header={
        <ChipStrip>
          {[undefined, ...PAST_STATUSES].map((status) => (
            <Chip
              key={status ?? 'all'}
              label={t(status ? `reservations.statuses.${status}.label` : 'reservations.list.allStatuses')}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipStrip>
      }
      renderItem={({ item }) => <ReservationCard reservation={item} />}
      skeleton={SKELETON}
      errorTitle={t('reservations.list.errorTitle')}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('reservations.list.noPast.title')}
          message={t('reservations.list.noPast.message')}
        />
      }
    />
  );
}

export function ReservationLists(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const tabs = PERIODS.map((key) => ({ key, label: t(`reservations.list.periods.${key}`) }));

  return (
    <Screen title={t('reservations.list.title')}>
      <Column flex={1}>
        <SegmentedTabs tabs={tabs} selectedKey={period} onSelect={setPeriod} />
        {period === 'upcoming' ? <UpcomingList /> : <PastList />}
      </Column>
    </Screen>
  );
}
