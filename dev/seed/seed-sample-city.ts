import { executeStatement, queryOptionalRow } from '@semt/server/database/query';
import { runInTransaction } from '@semt/server/database/transaction';
import type { Dependencies } from '@semt/server/dependencies';
import type { PoolClient } from 'pg';

import { seedAccounts, seedStaffRoles, type SampleAccounts } from './seed-accounts';
import { seedMenus } from './seed-menus';
import { seedPhotos } from './seed-photos';
import { seedOccupancy, seedPlaces } from './seed-places';
import { seedReservations } from './seed-reservations';
import { seedReviews } from './seed-reviews';
import { seedRewards } from './seed-rewards';
import { seedRoutes } from './seed-routes';

async function seedCityIfEmpty(client: PoolClient, now: Date): Promise<SampleAccounts | undefined> {
  // The lock keeps two servers that start together from both finding the database empty.
  await executeStatement(client, `select pg_advisory_xact_lock(hashtext('seed_sample_city'))`);
  if (await queryOptionalRow(client, 'select id from places limit 1')) {
    return undefined;
  }
  await seedPlaces(client);
  await seedMenus(client, now);
  await seedOccupancy(client, now);
  return seedAccounts(client, now);
}

/** Goes through the services, each with its own transaction, so that ratings, points and badges agree. */
async function seedActivity(dependencies: Dependencies, accounts: SampleAccounts): Promise<void> {
  await Promise.all([seedPhotos(dependencies), seedReviews(dependencies, accounts)]);
  await seedReservations(dependencies, accounts);
  await seedRewards(dependencies, accounts);
  await seedRoutes(dependencies, accounts.explorerId);
  // Staff get their roles last, so that the sample reservations send them no mail.
  await seedStaffRoles(dependencies.pool);
}

/** Fills a database that has no places, with dates relative to the clock. Any other database stays unchanged. */
export async function seedSampleCity(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  const accounts = await runInTransaction(pool, (client) => seedCityIfEmpty(client, clock.now()));
  if (accounts) {
    await seedActivity(dependencies, accounts);
  }
}
