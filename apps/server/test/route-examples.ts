import { requestReservation, TOMORROW_19_00 } from './test-reservations';
import { createTestImage, createTestReview, setReviewStatus, uploadPhoto } from './test-reviews';
import { buildCampaignBody, createRewardFactories, createTestCode } from './test-rewards';
import { createSignInHelpers } from './test-sign-in';

const POSITION = { lat: 40.9868, lng: 29.0262 };
const TOMORROW = '2027-01-08';
const PHOTO_FILE = await createTestImage().jpeg().toBuffer();
const MENU_ITEM = { category: 'Tea', name: 'Çay', description: 'From Rize', priceTRY: 25, allergens: ['milk'] };
const PLACE_BODY = {
  ...POSITION,
  name: 'Moda Parkı',
  aliases: ['Moda Sahili'],
  category: 'park',
  district: 'Kadıköy',
  radiusMeters: 100,
  hours: [{ day: 5, open: '09:00', close: '18:00' }],
  features: { menu: true },
};

function buildCriteria(landmark) {
  return {
    categories: ['cafe'],
    area: null,
    excluded: ['area:Taksim'],
    landmark: { id: landmark.id, name: landmark.name },
    nameKeywords: ['test'],
    pageIndex: 0,
  };
}

/**
 * Returns, by route name, a function that creates the records of a valid request and returns its `params`, `query`,
 * `body`, `form` or `file`. The records belong to `explorer` and `venue`. A route that needs none of these is not listed.
 */
export function createRouteExamples(testServer, appleServer) {
  const { guest, createTestPlace, createTestUser } = testServer;
  const { awardTestPoints } = createRewardFactories(testServer);
  const { requestSignInMail } = createSignInHelpers(testServer);

  async function createCampaign({ operator, venue }) {
    const body = buildCampaignBody({ venueIds: [venue.id], costPoints: 50 });
    return (await operator.post('/admin/campaigns').send(body).expect(201)).body;
  }

  async function createAffordableCampaign(records) {
    await awardTestPoints(records.explorer, 50);
    return createCampaign(records);
  }

  async function buildRouteBody({ venue }) {
    const park = await createTestPlace({ category: 'park', name: 'Moda Parkı' });
    const stops = [
      { placeId: park.id, start: '14:00', minutes: 60 },
      { placeId: venue.id, start: '15:30', minutes: 45 },
    ];
    return { date: TOMORROW, stops };
  }

  async function createRoute(records) {
    const body = await buildRouteBody(records);
    return (await records.explorer.post('/routes').send(body).expect(201)).body;
  }

  const createCode = async (records) => createTestCode(records.explorer, await createAffordableCampaign(records));
  const createReservation = async ({ explorer, venue }) => (await requestReservation(explorer, venue).expect(201)).body;
  const createReview = ({ explorer, venue }) => createTestReview(explorer, venue);
  const createHiddenReview = async (records) =>
    (await setReviewStatus(records.operator, await createReview(records), 'hidden')).body;
  const createRedemptionExample = async (records) => ({ body: { codeValue: (await createCode(records)).value } });
  const defineRecordExample = (createRecord, body?) => async (records) => ({
    params: { id: (await createRecord(records)).id },
    body,
  });

  return {
    'GET /home': () => ({ query: POSITION }),
    'GET /places': () => ({ query: { ...POSITION, q: 'test', maxDistanceMeters: 1000 } }),
    'GET /places/:id/slots': () => ({ query: { date: TOMORROW } }),

    'POST /auth/magic-link': ({ explorer }) => ({ body: { email: explorer.email } }),
    'POST /auth/verify': async ({ explorer: { email } }) => ({
      body: { token: undefined, email, verificationCode: (await requestSignInMail(email)).code },
    }),
    'POST /auth/apple': async () => ({ body: await appleServer.authorizeUser(guest) }),
    'PATCH /me': () => ({ body: { tasteTags: ['quiet'], notificationSettings: { codeReminders: false } } }),
    'PUT /me/push-tokens/:token': () => ({ body: { platform: 'ios' } }),
    'PUT /me/blocked-users/:userId': async () => ({ params: { userId: (await createTestUser()).id } }),

    'POST /reservations': ({ venue }) => ({ body: { placeId: venue.id, dateTime: TOMORROW_19_00, partySize: 4 } }),
    'GET /reservations/:id': defineRecordExample(createReservation),
    'POST /reservations/:id/cancel': defineRecordExample(createReservation),
    'PATCH /staff/reservations/:id': defineRecordExample(createReservation, { status: 'declined' }),
    'GET /staff/places/:id/reservations': () => ({ query: { date: TOMORROW } }),
    'GET /staff/places/:id/reservation-totals': () => ({ query: { date: TOMORROW } }),

    'POST /places/:id/verifications': () => ({ body: { ...POSITION, accuracyMeters: 40 } }),
    'POST /photos': () => ({ file: PHOTO_FILE }),
    'POST /places/:id/reviews': async ({ explorer }) => {
      const { body: photo } = await uploadPhoto(explorer, PHOTO_FILE);
      return { body: { stars: 5, text: 'Good coffee and a calm garden.', photoIds: [photo.id], tags: ['quiet'] } };
    },
    'DELETE /reviews/:id': defineRecordExample(createReview),
    'POST /reviews/:id/reports': defineRecordExample(createReview, { reason: 'Advertising' }),
    'PATCH /admin/reviews/:id': defineRecordExample(createReview, { status: 'hidden' }),
    'DELETE /admin/reviews/:id/author': defineRecordExample(createHiddenReview),

    'GET /campaigns': (records) => createCampaign(records).then(() => ({ query: POSITION })),
    'GET /campaigns/:id': (records) => createCampaign(records).then(({ id }) => ({ params: { id }, query: POSITION })),
    'POST /admin/campaigns': ({ venue }) => ({ body: buildCampaignBody({ venueIds: [venue.id] }) }),
    'POST /admin/campaigns/:id/end': defineRecordExample(createCampaign),
    'GET /admin/campaigns/:id/redemptions': defineRecordExample(createCampaign),
    'POST /codes': async (records) => ({ body: { campaignId: (await createAffordableCampaign(records)).id } }),
    'GET /codes/:id': defineRecordExample(createCode),
    'POST /codes/:id/cancel': defineRecordExample(createCode),
    'POST /staff/places/:id/redemption-checks': createRedemptionExample,
    'POST /staff/places/:id/redemptions': createRedemptionExample,

    'POST /assistant': ({ venue }) => ({
      body: { ...POSITION, text: 'more nearby', dislikedTags: ['area:Fatih'], previousCriteria: buildCriteria(venue) },
    }),
    'POST /assistant/route': async ({ venue }) => {
      const park = await createTestPlace({ category: 'park', name: 'Moda Parkı' });
      await createTestPlace({ category: 'viewpoint', name: 'Moda Burnu' });
      const criteria = buildCriteria(park);
      return { body: { ...POSITION, date: TOMORROW, start: '15:00', placeIds: [park.id, venue.id], criteria } };
    },
    'POST /routes': async (records) => ({ body: await buildRouteBody(records) }),
    'GET /routes/:id': defineRecordExample(createRoute),
    'PUT /routes/:id': async (records) => defineRecordExample(createRoute, await buildRouteBody(records))(records),
    'DELETE /routes/:id': defineRecordExample(createRoute),

    'POST /admin/places': () => ({ body: PLACE_BODY }),
    'PATCH /staff/places/:id': () => ({ body: PLACE_BODY }),
    'PUT /staff/places/:id/occupancy': () => ({ body: { level: 'low' } }),
    'PUT /staff/places/:id/menu': () => ({ body: { items: [MENU_ITEM] } }),
    'POST /staff/places/:id/photos': () => ({ file: PHOTO_FILE }),
    'DELETE /staff/places/:id/photos/:photoId': async ({ operator, venue }) => {
      const { body: photo } = await uploadPhoto(operator, PHOTO_FILE, `/staff/places/${venue.id}/photos`);
      return { params: { photoId: photo.id } };
    },

    'GET /auth/link': () => ({ query: { token: 'token', lang: 'tr' } }),
    'GET /photos/:fileName': ({ venue }) => ({ params: { fileName: `${venue.id}.jpg` } }),
    'GET /panel/assets/:fileName': () => ({ params: { fileName: 'index.js' } }),
    'POST /delete-account': ({ explorer }) => ({ form: { email: explorer.email, verificationCode: undefined } }),
  };
}
