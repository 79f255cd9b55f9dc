import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, pageQuerySchema, queryListSchema, TEXT_LIMITS } from '../common-schemas';
import { placeSchema } from '../places/place-schemas';
import { createOptionalTextSchema, optionalPhoneSchema } from '../venues/optional-text-schemas';

export const MAX_PARTY_SIZE = 20;

export const RESERVATION_STATUSES = ['pending', 'confirmed', 'declined', 'cancelled', 'completed', 'noShow'] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

const statusSchema = z.enum(RESERVATION_STATUSES);
const statusListSchema = queryListSchema.pipe(z.array(statusSchema));

const slotSchema = z.object({
  dateTime: instantSchema,
  date: dateSchema.describe('The date on which the opening period began: after midnight, the evening before.'),
});
export type Slot = z.infer<typeof slotSchema>;

export const slotListSchema = z.object({ items: z.array(slotSchema) });

export const dateQuerySchema = z.object({ date: dateSchema });

export const reservationRequestSchema = z.object({
  placeId: idSchema,
  dateTime: instantSchema,
  partySize: z.int().min(1).max(MAX_PARTY_SIZE),
  note: createOptionalTextSchema(TEXT_LIMITS.note).optional(),
  phone: optionalPhoneSchema.optional(),
});
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;

export const reservationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    placeId: idSchema,
    ...slotSchema.shape,
    partySize: z.int(),
    guestName: z.string().describe('Empty when the guest has no display name.'),
    note: z.string(),
    phone: z.string().nullable().describe("The guest's contact phone."),
    status: statusSchema,
    statusChangedBy: z.enum(['guest', 'staff', 'system']).describe('`system` declines an unanswered request.'),
    reason: z.string().nullable().describe("The venue's reason for the current status."),
    createdAt: instantSchema,
    place: placeSchema.pick({
      id: true,
      name: true,
      englishName: true,
      category: true,
      district: true,
      neighbourhood: true,
      address: true,
      lat: true,
      lng: true,
      phone: true,
      coverPhoto: true,
    }),
  })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservationSchema>;

export const reservationListQuerySchema = pageQuerySchema.extend({
  status: statusListSchema.optional(),
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('`upcoming` lists open reservations, soonest first. Every other list is latest first.'),
});
export type ReservationListQuery = z.infer<typeof reservationListQuerySchema>;

export const staffReservationSchema = reservationSchema
  .extend({
    allowedStatuses: z.array(statusSchema).describe('The statuses that the caller can set now.'),
  })
  .meta({ id: 'StaffReservation' });
export type StaffReservation = z.infer<typeof staffReservationSchema>;

export const staffReservationListQuerySchema = pageQuerySchema.extend({
  status: statusListSchema.optional(),
  date: dateSchema.optional().describe("Today also includes the part of yesterday's period after midnight."),
});
export type StaffReservationListQuery = z.infer<typeof staffReservationListQuerySchema>;

export const reservationAnswerSchema = z.object({
  status: statusSchema,
  reason: createOptionalTextSchema(TEXT_LIMITS.note).optional().describe('Required for `cancelled`.'),
});
export type ReservationAnswer = z.infer<typeof reservationAnswerSchema>;

const guestTotalSchema = z.object({ reservationCount: z.int(), guestCount: z.int() });
export type GuestTotal = z.infer<typeof guestTotalSchema>;

export const reservationTotalsSchema = z.object({
  accepted: guestTotalSchema.describe("The date's confirmed and completed reservations."),
  pending: guestTotalSchema.describe('The pending requests of every date.'),
});
export type ReservationTotals = z.infer<typeof reservationTotalsSchema>;
