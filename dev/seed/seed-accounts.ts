import type { UpdateUserBody } from '@semt/domain';
import type { Database } from '@semt/server/database/query';
import { grantOperator } from '@semt/server/features/roles/roles.queries';
import { insertPlaceStaff } from '@semt/server/features/roles/staff.queries';
import { insertUserPlace } from '@semt/server/features/user-places/user-places.queries';
import { updateUser, upsertUser } from '@semt/server/features/users/users.queries';
import { subDays } from 'date-fns/subDays';
import type { PoolClient } from 'pg';

import { getSamplePlaceId } from './sample-place-id';
import { SAMPLE_SIGHTS } from './sample-sights';
import { TEST_LOGINS } from './test-logins';

export interface SampleAccounts {
  explorerId: string;
  operatorId: string;
  /** Fictional explorers, who write the reviews and fill the venues' reservation lists. */
  residentIds: string[];
}

const ACCOUNT_AGE_DAYS = 90;
const RESIDENT_NAMES = ['Elif K.', 'Mert', 'Zeynep A.', 'Can Ö.', 'Selin', 'Burak T.', 'Defne', 'Emre Ş.'];
const FAVOURITE_SLUGS = ['limonluk-kahve-evi', 'tekir-pencere', 'istanbul-modern', 'moda-iskelesi', 'istavrit-vakti'];
const POPULAR_SIGHT_COUNT = 6;

async function createAccount(client: PoolClient, email: string, profile: UpdateUserBody, now: Date): Promise<string> {
  const userId = await upsertUser(client, email, 'tr', subDays(now, ACCOUNT_AGE_DAYS));
  await updateUser(client, userId, profile);
  return userId;
}

async function seedExplorer(client: PoolClient, now: Date): Promise<string> {
  const profile: UpdateUserBody = { displayName: 'Deniz', tasteTags: ['quiet', 'view', 'artsy', 'work_friendly'] };
  const userId = await createAccount(client, TEST_LOGINS.explorer.email, profile, now);
  for (const [index, placeId] of FAVOURITE_SLUGS.map(getSamplePlaceId).entries()) {
    await insertUserPlace(client, { userId, relation: 'favourite', placeId }, subDays(now, index));
  }
  return userId;
}

/** Each resident has visited the best-known sights, which keeps those ahead of reviewed venues in popularity. */
async function seedResidents(client: PoolClient, now: Date): Promise<string[]> {
  const userIds: string[] = [];
  for (const [index, displayName] of RESIDENT_NAMES.entries()) {
    const userId = await createAccount(client, `resident${index + 1}@semt.test`, { displayName }, now);
    for (const sight of SAMPLE_SIGHTS.slice(0, POPULAR_SIGHT_COUNT)) {
      await insertUserPlace(client, { userId, relation: 'visited', placeId: sight.id }, now);
    }
    userIds.push(userId);
  }
  return userIds;
}

export async function seedAccounts(client: PoolClient, now: Date): Promise<SampleAccounts> {
  await grantOperator(client, TEST_LOGINS.operator.email);
  return {
    explorerId: await seedExplorer(client, now),
    operatorId: await createAccount(client, TEST_LOGINS.operator.email, { displayName: 'Semt Ekibi' }, now),
    residentIds: await seedResidents(client, now),
  };
}

export async function seedStaffRoles(database: Database): Promise<void> {
  for (const { email, placeSlug } of [TEST_LOGINS.cafeStaff, TEST_LOGINS.restaurantStaff]) {
    await insertPlaceStaff(database, getSamplePlaceId(placeSlug), email);
  }
}
