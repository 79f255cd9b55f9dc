import {
  addDaysToDate,
  createIstanbulInstant,
  getIstanbulDate,
  parseTimeOfDay,
  RESERVATION_STATUSES,
} from '@semt/domain';
import type { Dependencies } from '@semt/server/dependencies';
import { createReservation } from '@semt/server/features/reservations/reservation-creation';
import { cancelReservation } from '@semt/server/features/reservations/reservations.service';
import { answerReservation } from '@semt/server/features/reservations/staff-reservations.service';
import { z } from 'zod';

import { getCyclicItem } from './cyclic-item';
import { rewindClock, type SampleEvent } from './past-clock';
import { getSamplePlaceId } from './sample-place-id';
import type { SampleAccounts } from './seed-accounts';
import { optionalCellSchema, readTable } from './table-reader';
import { TEST_LOGINS } from './test-logins';

const reservationRowSchema = z.object({
  guest: z.enum(['explorer', 'resident']),
  placeSlug: z.string(),
  /** Days from today; negative for a past reservation. */
  dayOffset: z.coerce.number(),
  time: z.string(),
  partySize: z.coerce.number(),
  status: z.enum(RESERVATION_STATUSES),
  note: z.string(),
  reason: optionalCellSchema,
});

/** Staff record the outcome on the day after the visit. */
function getCompletionAgeDays(dayOffset: number): number {
  return -dayOffset - 1;
}

async function seedReservation(
  dependencies: Dependencies,
  { userId, operatorId }: { userId: string; operatorId: string },
  { placeSlug, dayOffset, time, partySize, status, note, reason }: z.output<typeof reservationRowSchema>,
): Promise<void> {
  const date = addDaysToDate(getIstanbulDate(dependencies.clock.now()), dayOffset);
  const dateTime = createIstanbulInstant(date, parseTimeOfDay(time)).toISOString();
  const operator = { id: operatorId, email: TEST_LOGINS.operator.email };
  const beforeVisit = rewindClock(dependencies, Math.max(0, 1 - dayOffset));

  const { id } = await createReservation(beforeVisit, userId, {
    placeId: getSamplePlaceId(placeSlug),
    dateTime,
    partySize,
    note,
  });
  if (status === 'cancelled') {
    await cancelReservation(beforeVisit, userId, id);
  } else if (status === 'confirmed' || status === 'declined') {
    await answerReservation(beforeVisit, operator, id, { status, reason });
  } else if (status === 'completed' || status === 'noShow') {
    await answerReservation(beforeVisit, operator, id, { status: 'confirmed' });
    await answerReservation(rewindClock(dependencies, getCompletionAgeDays(dayOffset)), operator, id, { status });
  }
}

export function listReservationEvents(
  dependencies: Dependencies,
  { explorerId, operatorId, residentIds }: SampleAccounts,
): SampleEvent[] {
  return readTable('reservations.csv', reservationRowSchema).map((row, index) => {
    const userId = row.guest === 'explorer' ? explorerId : getCyclicItem(residentIds, index);
    return {
      ageDays: getCompletionAgeDays(row.dayOffset),
      run: () => seedReservation(dependencies, { userId, operatorId }, row),
    };
  });
}
