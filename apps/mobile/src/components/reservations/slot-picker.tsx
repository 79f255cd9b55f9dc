import { addDaysToDate, getIstanbulDate, MAX_RESERVATION_DAYS_AHEAD, type Place, type Slot } from '@semt/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, DateStrip, QueryState, Section, Skeleton, Text } from '@/components/ui';
import { useSlots } from '@/hooks/queries/use-reservations';
import { useFormatters } from '@/i18n/use-formatters';
import { findDateWithSlots, groupSlots, isClosedDate } from '@/lib/reservation-slots';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { SlotGrid } from './slot-grid';
import { useReservationText } from './use-reservation-text';

const SKELETON_ROW_WIDTHS = ['100%', '100%', '100%', '50%'] as const;

interface SlotPickerProps {
  place: Place;
  date: string;
  dateTime: string | undefined;
  now: Date;
  onChange: (changes: Partial<Slot>) => void;
}

function NoSlotsNotice({ place: { hours }, date, now, onChange }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nextDate = findDateWithSlots(hours, addDaysToDate(date, 1), now);
  const message = t(isClosedDate(hours, date, now) ? 'reservations.slots.closed' : 'reservations.slots.finished');

  return (
    <>
      <Banner icon="moon-outline" message={message} />
      {nextDate !== undefined && (
        <Button
          variant="secondary"
          icon="arrow-forward"
          label={t('reservations.slots.nextDate', { date: formatDate(nextDate, 'weekday') })}
          onPress={() => onChange({ date: nextDate })}
        />
      )}
    </>
  );
}

function SlotGroups({
  slots,
  date,
  dateTime: selectedDateTime,
  onChange,
}: SlotPickerProps & { slots: Slot[] }): ReactNode {
  const { t } = useTranslation();
  const previousNight = useReservationText().formatNight(addDaysToDate(date, -1));
  return (
    <Column gap="md">
      {groupSlots(slots, date).map((group) => (
        <Column key={group.key}>
          <Text role="heading" variant="label" color="textMuted">
            {group.key === 'previousNight' ? previousNight : t(`reservations.slots.groups.${group.key}`)}
          </Text>
          <SlotGrid
            slots={group.slots}
            selectedDateTime={selectedDateTime}
            onSelect={(dateTime) => onChange({ dateTime })}
          />
        </Column>
      ))}
    </Column>
  );
}

// Memoised, so that a keystroke in the form does not render every date and slot again.
export const SlotPicker = memo(function SlotPicker(props: SlotPickerProps): ReactNode {
  const { place, date: selectedDate, now, onChange } = props;
  const { t } = useTranslation();
  const slotsQuery = useSlots(place.id, selectedDate);
  const skeleton = SKELETON_ROW_WIDTHS.map((width, index) => (
    <Skeleton key={index} width={width} height={MIN_TOUCH_SIZE} radius="card" />
  ));

  return (
    <>
      <Section variant="heading" title={t('reservations.form.date')}>
        <DateStrip
          today={getIstanbulDate(now)}
          maxDaysAhead={MAX_RESERVATION_DAYS_AHEAD}
          selectedDate={selectedDate}
          isClosed={(date) => isClosedDate(place.hours, date, now)}
          onSelect={(date) => onChange({ date })}
        />
      </Section>
      <Section variant="heading" title={t('reservations.form.time')}>
        <QueryState query={slotsQuery} skeleton={skeleton} errorTitle={t('reservations.slots.errorTitle')}>
          {(slots) => (slots.length > 0 ? <SlotGroups {...props} slots={slots} /> : <NoSlotsNotice {...props} />)}
        </QueryState>
      </Section>
    </>
  );
});
