import { addDaysToDate, getIstanbulDate, type Reservation, type ReservationStatus } from '@semt/domain';

import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import type { Scene, SceneContext, SceneServer } from '../scene';

const { email } = TEST_LOGINS.explorer;
const FORM_PATH = `/place/${getSamplePlaceId('mavna-meyhanesi')}/reserve`;

function createStatusScene(status: ReservationStatus): Scene {
  return {
    name: `reservation-${status}`,
    email,
    async path(server) {
      const explorer = await server.signIn(email);
      const { data } = await explorer.get<{ items: Reservation[] }>('/reservations', { params: { status } });
      return `/reservations/${data.items[0]?.id}`;
    },
  };
}

/** Requests the earliest slot of a venue that is open late, which in the evening is too near to cancel. */
async function requestEarliestSlot(server: SceneServer): Promise<string> {
  const user = await server.signIn(TEST_LOGINS.cafeStaff.email);
  const { data: pending } = await user.get('/reservations', { params: { status: 'pending' } });
  // An earlier run on the same server has made the request.
  if (pending.items[0]) {
    return `/reservations/${pending.items[0].id}`;
  }
  const placeId = getSamplePlaceId('son-tramvay-ocakbasi');
  const today = getIstanbulDate(new Date((await user.get('/health')).headers.date));
  const responses = await Promise.all(
    [today, addDaysToDate(today, 1)].map((date) => user.get(`/places/${placeId}/slots`, { params: { date } })),
  );
  const [{ dateTime }] = responses.flatMap(({ data }) => data.items);
  const { data: reservation } = await user.post('/reservations', { placeId, dateTime, partySize: 2 });
  return `/reservations/${reservation.id}`;
}

async function selectFridayNight({ page }: SceneContext): Promise<void> {
  await page
    .getByRole('button', { name: /^Friday|Cuma$/ })
    .first()
    .click();
  await page.getByRole('button', { name: '00:30' }).last().click();
}

export default [
  { name: 'reservation-form', path: FORM_PATH, email, interact: selectFridayNight },
  {
    name: 'reservation-form-near',
    path: FORM_PATH,
    email,
    interact: ({ page }) =>
      page
        .getByRole('button', { name: /^\d\d:\d\d$/ })
        .first()
        .click(),
  },
  {
    name: 'reservation-form-invalid',
    path: FORM_PATH,
    email,
    async interact(context) {
      const { page, texts } = context;
      await selectFridayNight(context);
      await page.getByLabel(texts.reservations.form.phone).fill('0532');
      await page.getByRole('button', { name: texts.reservations.form.submit }).click();
      await page.getByLabel(texts.reservations.form.note).evaluate((field) => field.scrollIntoView());
    },
  },
  {
    name: 'reservation-form-closed',
    path: `/place/${getSamplePlaceId('filiz-ve-nohut')}/reserve`,
    email,
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.common.dates.closed }).first().click(),
  },
  ...(['pending', 'confirmed', 'declined', 'completed'] as const).map(createStatusScene),
  {
    ...createStatusScene('confirmed'),
    name: 'reservation-cancel',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.reservations.cancellation.action }).click(),
  },
  {
    name: 'reservation-near',
    path: requestEarliestSlot,
    email: TEST_LOGINS.cafeStaff.email,
    device: { push: { permission: 'granted' } },
  },
  { name: 'reservations-upcoming', path: '/reservations', email },
  {
    name: 'reservations-past',
    path: '/reservations',
    email,
    interact: ({ page, texts }) => page.getByRole('tab', { name: texts.reservations.list.periods.past }).click(),
  },
  { name: 'reservations-empty', path: '/reservations', email: TEST_LOGINS.newExplorer.email },
  { name: 'notifications-prompt', path: '/profile/notifications', email },
  { name: 'notifications-denied', path: '/profile/notifications', email, device: { push: { permission: 'denied' } } },
] satisfies Scene[];
