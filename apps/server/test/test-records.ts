import { randomUUID } from 'node:crypto';

import { NEW_PLACE_DEFAULTS } from '../src/features/places/place-defaults';
import { savePlaces } from '../src/features/places/place-records.queries';
import { createSession } from '../src/features/sessions/sessions.service';
import { createTestClient } from './test-client';

export function createDailyHours(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

/** Returns a café in Kadıköy about which nothing else is known. */
export function buildPlaceRecord({ features = {}, ...overrides } = {}) {
  const { district = 'Kadıköy', neighbourhood = null } = overrides;
  return {
    ...NEW_PLACE_DEFAULTS,
    id: randomUUID(),
    category: 'cafe',
    name: 'Test Place',
    lat: 40.9868,
    lng: 29.0262,
    district,
    neighbourhood,
    areaNames: [district, neighbourhood].filter(Boolean),
    landmass: 'Asia',
    features: { ...NEW_PLACE_DEFAULTS.features, ...features },
    ...overrides,
  };
}

export function createRecordFactories({ pool, clock }, server) {
  async function createTestPlace(overrides = {}) {
    const place = buildPlaceRecord(overrides);
    await savePlaces(pool, [place]);
    return place;
  }

  /** Returns a signed-in HTTP client that also has the user's `id`, `email` and `sessionToken`. */
  async function createTestUser({
    email = `${randomUUID()}@semt.test`,
    displayName = 'Deniz',
    locale = 'en',
    tasteTags = [],
  } = {}) {
    const id = randomUUID();
    await pool.query(
      `insert into users (id, email, display_name, locale, taste_tags, created_at)
       values ($1, $2, $3, $4, $5, $6)`,
      [id, email, displayName, locale, tasteTags, clock.now()],
    );
    const sessionToken = await createSession(pool, id, clock.now());
    return Object.assign(createTestClient(server, sessionToken), { id, email, sessionToken });
  }

  async function createTestStaff(place) {
    const staff = await createTestUser();
    await pool.query('insert into place_staff (place_id, email) values ($1, $2)', [place.id, staff.email]);
    return staff;
  }

  async function createTestOperator() {
    const operator = await createTestUser();
    await pool.query('insert into operators (email) values ($1)', [operator.email]);
    return operator;
  }

  return { createTestPlace, createTestUser, createTestStaff, createTestOperator };
}
