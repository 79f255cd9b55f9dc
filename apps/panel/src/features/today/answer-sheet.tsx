import { Text, Textarea } from '@mantine/core';
import { reservationAnswerSchema, type StaffReservation } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form-sheet';
import { useSchemaForm } from '@/forms/use-schema-form';
import { answerReservation } from '@/services/reservations.service';

import { describeReservation } from './reservation-texts';

/** The statuses that take the guest's table away, and so need a confirmation. */
export const NEGATIVE_STATUSES = ['declined', 'cancelled', 'noShow'] as const;

export interface NegativeAnswer {
  reservation: StaffReservation;
  status: (typeof NEGATIVE_STATUSES)[number];
}

export function AnswerSheet({ reservation, status, onClose }: NegativeAnswer & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: reservationAnswerSchema,
    initialValues: { status, reason: '' },
    draftKey: `answer:${reservation.id}`,
  });
  const { guest, party, day, time } = describeReservation(reservation);

  return (
    <FormSheet
      isDestructive
      title={t(`answers.${status}.title`)}
      submitLabel={t(`answers.${status}.submit`)}
      successMessage={t(`answers.${status}.done`)}
      form={form}
      onSubmit={(answer) => answerReservation(reservation.id, answer)}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{guest}</Text>
        <Text c="dimmed">{[day, time, party].join(' · ')}</Text>
      </div>
      {status !== 'noShow' && (
        <Textarea
          label={t(`answers.${status}.reason`)}
          description={t('today.reasonHint')}
          {...form.getInputProps('reason')}
        />
      )}
    </FormSheet>
  );
}
