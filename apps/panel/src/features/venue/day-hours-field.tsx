import { Button, Card, Group, Stack, Text, TextInput } from '@mantine/core';
import type { OpeningPeriod, PlaceUpdate } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveButton } from '@/components/remove-button';
import type { SchemaForm } from '@/forms/use-schema-form';
import { formatWeekday, WEEKDAYS } from '@/i18n/formatters';

const FIRST_PERIOD = { open: '09:00', close: '18:00' };
const ADDITIONAL_PERIOD = { open: '19:00', close: '23:00' };

type HoursForm = SchemaForm<{ hours: OpeningPeriod[] }, PlaceUpdate>;

function PeriodRow({ form, period }: { form: HoursForm; period: OpeningPeriod }): ReactElement {
  const { t } = useTranslation();
  const { open, close } = period;
  const index = form.values.hours.indexOf(period);
  return (
    <div>
      <Group gap="xs" wrap="nowrap" align="flex-start">
        <TextInput
          type="time"
          flex={1}
          miw={0}
          aria-label={t('venue.opens')}
          {...form.getInputProps(`hours.${index}.open`)}
        />
        <TextInput
          type="time"
          flex={1}
          miw={0}
          aria-label={t('venue.closes')}
          {...form.getInputProps(`hours.${index}.close`)}
        />
        <RemoveButton
          mr={-12}
          name={`${open}–${close}`}
          onClick={() => form.setFieldValue('hours', form.values.hours.toSpliced(index, 1))}
        />
      </Group>
      {close && close <= open && (
        <Text size="sm" c="dimmed" mt="xs">
          {t(close === open ? 'venue.allDay' : 'venue.nextDay')}
        </Text>
      )}
    </div>
  );
}

export function DayHoursField({ day, form }: { day: number; form: HoursForm }): ReactElement {
  const { t } = useTranslation();
  const periods = form.values.hours.filter((period) => period.day === day);
  const isOpen = periods.length > 0;

  function addPeriod(): void {
    form.setFieldValue('hours', [...form.values.hours, { day, ...(isOpen ? ADDITIONAL_PERIOD : FIRST_PERIOD) }]);
  }

  function copyToAllDays(): void {
    form.setFieldValue(
      'hours',
      WEEKDAYS.flatMap((weekday) => periods.map((period) => ({ ...period, day: weekday }))),
    );
  }

  return (
    <Card role="group" aria-label={formatWeekday(day)} p={12} pb={0}>
      <Stack gap="sm">
        <Group justify="space-between">
          <Text fw={700}>{formatWeekday(day)}</Text>
          {!isOpen && <Text c="dimmed">{t('venue.closed')}</Text>}
        </Group>
        {periods.map((period, periodIndex) => (
          <PeriodRow key={periodIndex} form={form} period={period} />
        ))}
      </Stack>
      <Group justify="space-between" gap={0}>
        <Button variant="subtle" px={0} radius="xs" fz="sm" onClick={addPeriod}>
          {t('venue.addPeriod')}
        </Button>
        {isOpen && (
          <Button variant="subtle" px={0} radius="xs" fz="sm" onClick={copyToAllDays}>
            {t('venue.copyToAllDays')}
          </Button>
        )}
      </Group>
    </Card>
  );
}
