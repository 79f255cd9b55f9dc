import { getIstanbulDate, reservationRequestSchema, type Place, type Slot } from '@semt/domain';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useCreateReservation } from '@/hooks/mutations/use-reservation-mutations';
import { useSlots } from '@/hooks/queries/use-reservations';
import { useNow } from '@/hooks/use-now';
import { findDateWithSlots } from '@/lib/reservation-slots';

const DEFAULT_PARTY_SIZE = 2;

interface FormValues {
  date: string;
  dateTime?: string;
  partySize: number;
  phone: string;
  note: string;
}

export interface ReservationFormState {
  values: FormValues;
  now: Date;
  /** Undefined once the server no longer lists the chosen time. */
  selectedSlot: Slot | undefined;
  /** Empty until the first attempt to submit. */
  invalidFields: ('phone' | 'note')[];
  creation: ReturnType<typeof useCreateReservation>;
  changeValues(changes: Partial<FormValues>): void;
  submitRequest(): void;
}

export function useReservationForm({ id: placeId, hours }: Place): ReservationFormState {
  const now = useNow();
  const today = getIstanbulDate(now);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [enteredValues, setEnteredValues] = useState<FormValues>(() => ({
    date: findDateWithSlots(hours, today, now) ?? today,
    partySize: DEFAULT_PARTY_SIZE,
    phone: '',
    note: '',
  }));
  // Midnight can pass while the form is open.
  const values = enteredValues.date < today ? { ...enteredValues, date: today } : enteredValues;
  const selectedSlot = useSlots(placeId, values.date).data?.find(({ dateTime }) => dateTime === values.dateTime);
  const creation = useCreateReservation();
  const invalidFields = (['phone', 'note'] as const).filter(
    (field) => hasSubmitted && !reservationRequestSchema.shape[field].safeParse(values[field]).success,
  );

  const { isError: isRefused, reset: clearRefusal } = creation;
  const changeValues = useCallback(
    (changes: Partial<FormValues>) => {
      setEnteredValues((previousValues) => ({ ...previousValues, ...changes }));
      if (isRefused) {
        clearRefusal();
      }
    },
    [isRefused, clearRefusal],
  );

  function submitRequest(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const { data: request } = reservationRequestSchema.safeParse({ ...values, placeId });
    if (request) {
      creation.mutate(request);
    }
  }

  return { values, now, selectedSlot, invalidFields, creation, changeValues, submitRequest };
}
