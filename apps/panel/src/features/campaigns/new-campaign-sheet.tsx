import { Textarea, TextInput } from '@mantine/core';
import {
  addDaysToDate,
  createCampaignBodySchema,
  createIstanbulInstant,
  getIstanbulDate,
  getIstanbulTime,
  parseTimeOfDay,
  type PlaceSummary,
} from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { getServerNow } from '@/api/server-clock';
import { FormSheet } from '@/components/form-sheet';
import { parseInteger } from '@/forms/parse-numbers';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createCampaign } from '@/services/campaigns.service';

import { VenuePicker } from './venue-picker';

const DEFAULT_DURATION_DAYS = 30;

/** Reads a datetime-local value as Istanbul time, whatever the browser's zone. An incomplete value gives null. */
function parseIstanbulDateTime(value: string): string | null {
  const [date = '', time = ''] = value.split('T');
  return createIstanbulInstant(date, parseTimeOfDay(time)).toJSON();
}

export function NewCampaignSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const idempotencyKey = useIdempotencyKey();
  const now = getServerNow();
  const form = useSchemaForm({
    schema: createCampaignBodySchema,
    draftKey: 'newCampaign',
    initialValues: {
      title: '',
      rewardText: '',
      venues: [] as PlaceSummary[],
      costPoints: '',
      dailyQuotaPerVenue: '',
      codeTtlHours: '24',
      startsAt: `${getIstanbulDate(now)}T${getIstanbulTime(now)}`,
      endsAt: `${addDaysToDate(getIstanbulDate(now), DEFAULT_DURATION_DAYS)}T23:59`,
    },
    convertValues: (values) => ({
      ...values,
      venueIds: values.venues.map(({ id }) => id),
      costPoints: parseInteger(values.costPoints),
      dailyQuotaPerVenue: parseInteger(values.dailyQuotaPerVenue),
      codeTtlHours: parseInteger(values.codeTtlHours),
      startsAt: parseIstanbulDateTime(values.startsAt),
      endsAt: parseIstanbulDateTime(values.endsAt),
    }),
  });
  const getFieldProps = (field: keyof typeof form.values): object => ({
    label: t(`campaigns.fields.${field}`),
    ...form.getInputProps(field),
  });

  return (
    <FormSheet
      title={t('campaigns.add')}
      submitLabel={t('campaigns.create')}
      successMessage={t('campaigns.created')}
      form={form}
      onSubmit={(body) => createCampaign(body, idempotencyKey)}
      onSaved={({ id }) => navigate(`/admin/campaigns/${id}`)}
      onClose={onClose}
    >
      <TextInput {...getFieldProps('title')} />
      <Textarea rows={2} description={t('campaigns.rewardRule')} {...getFieldProps('rewardText')} />
      <VenuePicker
        venues={form.values.venues}
        error={form.errors.venueIds}
        onChange={(venues) => {
          form.setFieldValue('venues', venues);
          form.clearFieldError('venueIds');
        }}
      />
      <TextInput inputMode="numeric" {...getFieldProps('costPoints')} />
      <TextInput inputMode="numeric" {...getFieldProps('dailyQuotaPerVenue')} />
      <TextInput inputMode="numeric" {...getFieldProps('codeTtlHours')} />
      <TextInput type="datetime-local" {...getFieldProps('startsAt')} />
      <TextInput type="datetime-local" {...getFieldProps('endsAt')} />
    </FormSheet>
  );
}
