import { ActionIcon, Badge, Button, Card, Group, Stack, Text } from '@mantine/core';
import type { ReservationStatus, StaffReservation } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCallOutline } from 'react-icons/io5';

import { showErrorToast, useSave } from '@/hooks/use-save';
import { answerReservation } from '@/services/reservations.service';
import type { Tone } from '@/theme/theme';

import { NEGATIVE_STATUSES, type NegativeAnswer } from './answer-sheet';
import { describeReservation } from './reservation-texts';

const POSITIVE_STATUSES = ['confirmed', 'completed'] as const;

const STATUS_TONES: Record<ReservationStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  declined: 'error',
  cancelled: 'error',
  noShow: 'error',
};

interface ReservationCardProps {
  reservation: StaffReservation;
  onNegativeAnswer(answer: NegativeAnswer): void;
}

function PositiveAnswerButton({
  reservationId,
  status,
}: {
  reservationId: string;
  status: (typeof POSITIVE_STATUSES)[number];
}): ReactElement {
  const { t } = useTranslation();
  const answer = useSave({
    save: () => answerReservation(reservationId, { status }),
    successMessage: t(`answers.${status}.done`),
    onError: showErrorToast,
  });
  return (
    <Button flex="3 1 auto" px="sm" loading={answer.isPending} onClick={() => answer.mutate()}>
      {t(`answers.${status}.action`)}
    </Button>
  );
}

function AnswerButtons({ reservation, onNegativeAnswer }: ReservationCardProps): ReactElement {
  const { t } = useTranslation();
  const isAllowed = (status: ReservationStatus): boolean => reservation.allowedStatuses.includes(status);
  return (
    <Group gap="sm" mt="xs">
      {NEGATIVE_STATUSES.filter(isAllowed).map((status) => (
        <Button
          key={status}
          variant="default"
          flex="1 1 auto"
          px="sm"
          onClick={() => onNegativeAnswer({ reservation, status })}
        >
          {t(`answers.${status}.action`)}
        </Button>
      ))}
      {POSITIVE_STATUSES.filter(isAllowed).map((status) => (
        <PositiveAnswerButton key={status} reservationId={reservation.id} status={status} />
      ))}
    </Group>
  );
}

export function ReservationCard(props: ReservationCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, phone, note, reason, allowedStatuses } = props.reservation;
  const texts = describeReservation(props.reservation);

  return (
    <Card component="article" aria-label={texts.guest}>
      <Stack gap="sm">
        <Group justify="space-between" gap="xs">
          <Text fz="h2" fw={700} lh={1.2}>
            {texts.time} · {texts.party}
          </Text>
          <Badge data-tone={STATUS_TONES[status]}>{texts.status}</Badge>
        </Group>
        <Group justify="space-between" wrap="nowrap">
          <div>
            <Text fw={700} c="var(--accent)">
              {texts.day}
            </Text>
            <Text fw={500}>{texts.guest}</Text>
            {phone && (
              <Text size="sm" c="dimmed">
                {phone}
              </Text>
            )}
          </div>
          {phone && (
            <ActionIcon
              component="a"
              href={`tel:${phone.replace(/[^\d+]/g, '')}`}
              aria-label={t('today.call', { phone })}
            >
              <IoCallOutline />
            </ActionIcon>
          )}
        </Group>
        {note && (
          <Text size="sm" p={12} bdrs={12} bg="var(--background)" style={{ whiteSpace: 'pre-line' }}>
            {note}
          </Text>
        )}
        {reason && (
          <Text size="sm" c="dimmed">
            {t('today.reasonGiven', { reason })}
          </Text>
        )}
        {allowedStatuses.length > 0 && <AnswerButtons {...props} />}
        {allowedStatuses.length === 0 && status === 'pending' && (
          <Text size="sm" c="dimmed">
            {t('errors.own_reservation')}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
