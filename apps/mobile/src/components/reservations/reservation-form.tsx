import { CANCELLATION_LIMIT_HOURS, MAX_PARTY_SIZE, TEXT_LIMITS, type Place } from '@semt/domain';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, DiscardGuard, ScrollScreen, Section, Stepper, Text, TextField } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useFormatters } from '@/i18n/use-formatters';
import { getReservationPath } from '@/lib/navigation';

import { ReservationFormFooter } from './reservation-form-footer';
import { SlotPicker } from './slot-picker';
import { useReservationForm, type ReservationFormState } from './use-reservation-form';
import { VenueSummary } from './venue-summary';

function PartySizeField({ form: { values, changeValues } }: { form: ReservationFormState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section variant="heading" title={t('reservations.form.party')}>
      <Stepper
        label={t('reservations.partySize', { count: values.partySize })}
        decreaseLabel={t('reservations.form.decreaseParty')}
        increaseLabel={t('reservations.form.increaseParty')}
        value={values.partySize}
        min={1}
        max={MAX_PARTY_SIZE}
        onChange={(partySize) => changeValues({ partySize })}
      />
      {values.partySize === MAX_PARTY_SIZE && (
        <Banner message={t('reservations.form.partyLimit', { limit: MAX_PARTY_SIZE })} />
      )}
    </Section>
  );
}

function ContactFields({ form: { values, invalidFields, changeValues } }: { form: ReservationFormState }): ReactNode {
  const { t } = useTranslation();
  const noteLimit = useFormatters().formatNumber(TEXT_LIMITS.note);
  const isNameMissing = useUser().data?.displayName === '';
  return (
    <Column gap="md">
      {isNameMissing && (
        <Banner
          icon="person-outline"
          message={t('reservations.form.nameMissing')}
          action={{ label: t('reservations.form.addName'), onPress: () => router.push('/profile/edit') }}
        />
      )}
      <TextField
        label={t('reservations.form.phone')}
        hint={t('reservations.form.phoneHint')}
        error={invalidFields.includes('phone') ? t('reservations.form.phoneError') : undefined}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        value={values.phone}
        onChangeText={(phone) => changeValues({ phone })}
      />
      <TextField
        label={t('reservations.form.note')}
        placeholder={t('reservations.form.notePlaceholder')}
        error={invalidFields.includes('note') ? t('reservations.form.noteError', { limit: noteLimit }) : undefined}
        multiline
        value={values.note}
        onChangeText={(note) => changeValues({ note })}
      />
    </Column>
  );
}

export function ReservationForm({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const form = useReservationForm(place);
  const { values, creation } = form;

  return (
    <>
      <ScrollScreen title={t('reservations.form.title')} footer={<ReservationFormFooter form={form} />}>
        <VenueSummary place={place} />
        {/* Below the slots it would be out of view, and its default would be sent unnoticed. */}
        <PartySizeField form={form} />
        <SlotPicker
          place={place}
          date={values.date}
          dateTime={values.dateTime}
          now={form.now}
          onChange={form.changeValues}
        />
        <ContactFields form={form} />
        <Text variant="detail" color="textMuted">
          {t('reservations.form.policy', { hours: CANCELLATION_LIMIT_HOURS })}
        </Text>
      </ScrollScreen>
      {creation.isSuccess ? (
        <Redirect href={getReservationPath(creation.data.id)} />
      ) : (
        <DiscardGuard hasUnsavedInput={values.phone !== '' || values.note !== ''} />
      )}
    </>
  );
}
