import { randomBytes } from 'node:crypto';

import { addDaysToDate, getIstanbulDate } from '@semt/domain';
import sharp from 'sharp';

import { TEST_START_TIME } from '../../../apps/server/test/test-clock';
import { createDevClient, signInByMail } from '../../../dev/server/dev-client';

export const SERVER_URL = process.env.TEST_SERVER_URL ?? '';
export const OPERATOR_TOKEN = process.env.TEST_OPERATOR_TOKEN ?? '';
export const TODAY = getIstanbulDate(new Date(TEST_START_TIME));

export const operator = createDevClient(SERVER_URL, OPERATOR_TOKEN);

/** Letters only, because moderation reads a run of digits as a phone number. */
function createUniqueWord() {
  return String.fromCharCode(...randomBytes(10).map((byte) => 97 + (byte % 26)));
}

export async function readRecord(path: string, client = operator) {
  return (await client.get(path)).data;
}

export async function createTestUser(displayName?: string) {
  const email = `${createUniqueWord()}@semt.test`;
  const client = await signInByMail(SERVER_URL, email);
  if (displayName) {
    await client.patch('/me', { displayName });
  }
  return Object.assign(client, { email });
}

export async function createTestVenue(fields = {}) {
  const { data } = await operator.post('/admin/places', {
    name: `Lokanta ${createUniqueWord()}`,
    category: 'restaurant',
    lat: 40.9875,
    lng: 29.0265,
    district: 'Kadıköy',
    hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '09:00', close: '02:00' })),
    features: { menu: true, reservation: true, occupancy: true },
    ...fields,
  });
  return data;
}

export async function createTestReservation(
  venue,
  { time = '19:00', dayOffset = 0, guestName = 'Deniz Aydın', isConfirmed = false, ...fields } = {},
) {
  const guest = await createTestUser(guestName);
  const dateTime = `${addDaysToDate(TODAY, dayOffset)}T${time}:00+03:00`;
  const { data } = await guest.post('/reservations', { placeId: venue.id, dateTime, partySize: 4, ...fields });
  if (isConfirmed) {
    await operator.patch(`/staff/reservations/${data.id}`, { status: 'confirmed' });
  }
  return { ...data, guest };
}

export async function createTestCampaign(venue, fields = {}) {
  const { data } = await operator.post('/admin/campaigns', {
    title: 'Kahve molası',
    rewardText: 'Bir fincan Türk kahvesi',
    costPoints: 10,
    startsAt: `${TODAY}T00:00:00+03:00`,
    endsAt: `${addDaysToDate(TODAY, 30)}T00:00:00+03:00`,
    codeTtlHours: 24,
    dailyQuotaPerVenue: 5,
    venueIds: [venue.id],
    ...fields,
  });
  return data;
}

export async function createTestReview(venue, text = 'Mezeler taze, servis güler yüzlüydü.') {
  const author = await createTestUser();
  const { data } = await author.post(`/places/${venue.id}/reviews`, { stars: 4, text });
  return { ...data, author };
}

/** The guest pays with the 20 points of one review. */
export async function createTestCode(campaign) {
  const { author: guest } = await createTestReview(campaign.venues[0]);
  const { data } = await guest.post('/codes', { campaignId: campaign.id });
  return { ...data, guest };
}

export async function createRedeemedCode(campaign) {
  const code = await createTestCode(campaign);
  await operator.post(`/staff/places/${campaign.venueIds[0]}/redemptions`, { codeValue: code.value });
  return code;
}

export async function createPhotoFile() {
  const buffer = await sharp({ create: { width: 320, height: 240, channels: 3, background: '#27777f' } })
    .jpeg()
    .toBuffer();
  return { name: 'terrace.jpg', mimeType: 'image/jpeg', buffer };
}
