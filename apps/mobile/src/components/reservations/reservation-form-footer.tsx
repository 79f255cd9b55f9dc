import { CANCELLATION_LIMIT_HOURS, isTooLateToCancel } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/components/ui';
import { translateError } from '@/i18n/translate-error';
import { RequestError } from '@/lib/api/request-error';
import { getReservationPath } from '@/lib/navigation';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';

import type { ReservationFormState } from './use-reservation-form';
import { useReservationText } from './use-reservation-text';

function RefusalBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const overlappingId = error instanceof RequestError && error.details.reservationId;
  const action =
    typeof overlappingId === 'string'
      ? { label: t('reservations.form.openOverlap'), onPress: () => router.push(getReservationPath(overlappingId)) }
      : undefined;
  return <Banner tone="error" icon="alert-circle-outline" message={translateError(error)} action={action} />;
}

/** Beside the button, because the field or slot that it concerns may be scrolled out of view. */
function FormNotice({
  form: { creation, invalidFields, selectedSlot, now },
}: {
  form: ReservationFormState;
}): ReactNode {
  const { t } = useTranslation();
  if (creation.error) {
    return <RefusalBanner error={creation.error} />;
  }
  if (invalidFields[0]) {
    return (
      <Banner tone="error" icon="alert-circle-outline" message={t(`reservations.form.invalid.${invalidFields[0]}`)} />
    );
  }
  if (selectedSlot && isTooLateToCancel(selectedSlot.dateTime, now)) {
    const message = t('reservations.form.tooNear', { hours: CANCELLATION_LIMIT_HOURS });
    return <Banner tone="warning" icon="time-outline" message={message} />;
  }
  return null;
}

export function ReservationFormFooter({ form }: { form: ReservationFormState }): ReactNode {
  const { t } = useTranslation();
  const { formatSummary } = useReservationText();
  const { values, selectedSlot, creation } = form;

  return (
    <>
      <FormNotice form={form} />
      <Text
        variant="label"
        color={selectedSlot ? 'text' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {selectedSlot ? formatSummary(selectedSlot, values.partySize) : t('reservations.form.pickTime')}
      </Text>
      <Button
        label={t('reservations.form.submit')}
        isDisabled={!selectedSlot}
        isLoading={creation.isPending || creation.isSuccess}
        onPress={form.submitRequest}
      />
    </>
  );
}
