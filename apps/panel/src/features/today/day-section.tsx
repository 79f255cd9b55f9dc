import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { addDaysToDate, getIstanbulDate, RESERVATION_STATUSES, type StaffReservation } from '@semt/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarClearOutline, IoChevronBack, IoChevronForward } from 'react-icons/io5';

import { useServerNow } from '@/api/server-clock';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Section } from '@/components/section';

import { useReservations, useReservationTotals } from './reservation-queries';
import { describeDate, describeGuestTotal } from './reservation-texts';

const ANSWERED_STATUSES = RESERVATION_STATUSES.filter((status) => status !== 'pending');

interface DaySectionProps {
  placeId: string;
  renderReservation(reservation: StaffReservation): ReactElement;
}

export function DaySection({ placeId, renderReservation }: DaySectionProps): ReactElement {
  const { t } = useTranslation();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDaysToDate(getIstanbulDate(useServerNow()), dayOffset);
  const reservationsQuery = useReservations(placeId, { date, status: ANSWERED_STATUSES });
  const totals = useReservationTotals(placeId, date);

  return (
    <Section
      title={t('today.dayList')}
      action={
        dayOffset !== 0 && (
          <Button variant="subtle" px="sm" onClick={() => setDayOffset(0)}>
            {t('today.backToToday')}
          </Button>
        )
      }
    >
      <Group justify="space-between" wrap="nowrap" ta="center" mb="xs">
        <ActionIcon aria-label={t('today.previousDay')} onClick={() => setDayOffset(dayOffset - 1)}>
          <IoChevronBack />
        </ActionIcon>
        <div aria-live="polite">
          <Text fw={700}>{describeDate(date)}</Text>
          <Text size="sm" c="dimmed" mih="1lh">
            {totals && describeGuestTotal(totals.accepted)}
          </Text>
        </div>
        <ActionIcon aria-label={t('today.nextDay')} onClick={() => setDayOffset(dayOffset + 1)}>
          <IoChevronForward />
        </ActionIcon>
      </Group>
      <PagedList
        query={reservationsQuery}
        renderItem={renderReservation}
        emptyState={
          <EmptyState
            icon={IoCalendarClearOutline}
            title={t('today.noReservations')}
            hint={t('today.noReservationsHint')}
          />
        }
      />
    </Section>
  );
}
