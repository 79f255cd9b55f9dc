import { createIstanbulInstant, type Code, type Photo, type Reservation, type Review } from '@semt/domain';
import sharp from 'sharp';

import type { BenchUser } from '../bench/harness/bench-context';
import { getFutureDate } from '../bench/harness/bench-venues';
import type { Venue } from './participants';
import type { RetryingClient } from './retrying-client';

const SLOT_MINUTES = 30;
const PHOTO_FILE = await sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export interface VisitPlan {
  explorer: BenchUser;
  venue: Venue;
  /** Unique at the venue, so that each mail to its staff has its own subject. */
  slotIndex: number;
}

/** The records that the server acknowledged for one explorer at one venue. */
export interface Visit extends VisitPlan {
  reservationId: string;
  reviewId: string;
  photo: Photo;
  codeId: string;
  codeStatus: 'redeemed' | 'cancelled';
}

async function completeReservation(client: RetryingClient, { explorer, venue, slotIndex }: VisitPlan): Promise<string> {
  const dateTime = createIstanbulInstant(getFutureDate(2), slotIndex * SLOT_MINUTES);
  const body = { placeId: venue.id, dateTime, partySize: 2 };
  const { id } = await client.sendWrite<Reservation>(explorer, { method: 'POST', path: '/reservations', body });
  for (const status of ['confirmed', 'completed']) {
    await client.sendWrite(venue.staff, {
      method: 'PATCH',
      path: `/staff/reservations/${id}`,
      body: { status },
      // The answer to a repeat whose first attempt committed.
      toleratedCode: 'reservation_status_conflict',
    });
  }
  return id;
}

async function postReview(
  client: RetryingClient,
  { explorer, venue, slotIndex }: VisitPlan,
): Promise<Pick<Visit, 'reviewId' | 'photo'>> {
  const form = new FormData();
  form.set('file', new Blob([PHOTO_FILE]), 'photo.jpg');
  const photo = await client.sendWrite<Photo>(explorer, { method: 'POST', path: '/photos', body: form });
  const body = { stars: 1 + (slotIndex % 5), text: 'Good coffee and a calm garden.', photoIds: [photo.id] };
  const { id } = await client.sendWrite<Review>(explorer, {
    method: 'POST',
    path: `/places/${venue.id}/reviews`,
    body,
  });
  return { reviewId: id, photo };
}

async function redeemOrCancelCode(
  client: RetryingClient,
  { explorer, venue }: VisitPlan,
): Promise<Pick<Visit, 'codeId' | 'codeStatus'>> {
  const body = { campaignId: venue.campaignId };
  const { id, value } = await client.sendWrite<Code>(explorer, { method: 'POST', path: '/codes', body });
  const redeemedCode = await client.sendWrite<Code | undefined>(venue.staff, {
    method: 'POST',
    path: `/staff/places/${venue.id}/redemptions`,
    body: { codeValue: value },
    toleratedCode: 'quota_full',
  });
  if (redeemedCode) {
    return { codeId: id, codeStatus: 'redeemed' };
  }
  await client.sendWrite(explorer, { method: 'POST', path: `/codes/${id}/cancel`, toleratedCode: 'code_cancelled' });
  return { codeId: id, codeStatus: 'cancelled' };
}

export async function performVisit(client: RetryingClient, plan: VisitPlan): Promise<Visit> {
  await client.sendWrite(plan.explorer, { method: 'PUT', path: `/me/favourites/${plan.venue.id}` });
  const reservationId = await completeReservation(client, plan);
  const review = await postReview(client, plan);
  const code = await redeemOrCancelCode(client, plan);
  return { ...plan, reservationId, ...review, ...code };
}
