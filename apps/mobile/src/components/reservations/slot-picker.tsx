import {
  addDaysToDate,
  getIstanbulDate,
  MAX_RESERVATION_DAYS_AHEAD,
  type OpeningPeriod,
  type Slot,
} from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, DateStrip, QueryState, Section, Skeleton, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { findDateWithSlots, groupSlots, isClosedDate } from '@/lib/reservation-slots';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { SlotGrid } from './slot-grid';
import type { ReservationFormState } from './use-reservation-form';
import { useReservationText } from './use-reservation-text';

const SKELETON_ROW_WIDTHS = ['100%', '100%', '100%', '50%'] as const;

interface SlotPickerProps {
  form: ReservationFormState;
  hours: OpeningPeriod[];
}

function NoSlotsNotice({ form: { values, now, changeValues }, hours }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nextDate = findDateWithSlots(hours, addDaysToDate(values.date, 1), now);
  const message = t(
    isClosedDate(hours, values.date, now) ? 'reservations.slots.closed' : 'reservations.slots.finished',
  );

  if (!nextDate) {
    return <Banner icon="moon-outline" message={message} />;
  }
  const label = t('reservations.slots.nextDate', { date: formatDate(nextDate, 'weekday') });
  return (
    <Banner icon="moon-outline" message={message} action={{ label, onPress: () => changeValues({ date: nextDate }) }} />
  );
}

function SlotGroups({
  form: { values, changeValues },
  slots,
}: {
  form: ReservationFormState;
  slots: Slot[];
}): ReactNode {
  const { t } = useTranslation();
  const previousNight = useReservationText().formatNight(addDaysToDate(values.date, -1));
  return (
    <Column gap="md">
      {groupSlots(slots, values.date).map((group) => (
        <Column key={group.key}>
          <Text role="heading" variant="label" color="textMuted">
            {group.key === 'previousNight' ? previousNight : t(`reservations.slots.groups.${group.key}`)}
          </Text>
          <SlotGrid
            slots={group.slots}
            selectedDateTime={values.dateTime}
            onSelect={(dateTime) => changeValues({ dateTime })}
          />
        </Column>
      ))}
    </Column>
  );
}

export function SlotPicker({ form, hours }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const skeleton = SKELETON_ROW_WIDTHS.map((width, index) => (
    <Skeleton key={index} width={width} height={MIN_TOUCH_SIZE} radius="card" />
  ));

  return (
    <>
      <Section variant="heading" title={t('reservations.form.date')}>
        <DateStrip
          today={getIstanbulDate(form.now)}
          maxDaysAhead={MAX_RESERVATION_DAYS_AHEAD}
          selectedDate={form.values.date}
          isClosed={(date) => isClosedDate(hours, date, form.now)}
          onSelect={(date) => form.changeValues({ date })}
        />
      </Section>
      <Section variant="heading" title={t('reservations.form.time')}>
        <QueryState query={form.slotsQuery} skeleton={skeleton} errorTitle={t('reservations.slots.errorTitle')}>
          {(slots) =>
            slots.length > 0 ? <SlotGroups form={form} slots={slots} /> : <NoSlotsNotice form={form} hours={hours} />
          }
        </QueryState>
      </Section>
    </>
  );
}
