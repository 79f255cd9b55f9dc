import { executeStatement, queryOptionalRow, type Database } from '@semt/server/database/query';
import { runInTransaction } from '@semt/server/database/transaction';
import type { Dependencies } from '@semt/server/dependencies';
import type { PoolClient } from 'pg';

import { runOldestFirst } from './past-clock';
import { seedAccounts, seedStaffRoles, type SampleAccounts } from './seed-accounts';
import { seedMenus } from './seed-menus';
import { seedPhotos } from './seed-photos';
import { refreshSampleOccupancy, seedPlaces } from './seed-places';
import { listReservationEvents } from './seed-reservations';
import { listExplorerReviewEvents, seedResidentReviews } from './seed-reviews';
import { listRewardEvents, seedCampaigns } from './seed-rewards';
import { seedRoutes } from './seed-routes';

/** Exists from the first commit of the sample until its last. */
const PROGRESS_MARKER_TABLE = 'sample_city_in_progress';

async function seedCityIfEmpty(client: PoolClient, now: Date): Promise<SampleAccounts | undefined> {
  // The lock keeps two servers that start together from both finding the database empty.
  await executeStatement(client, `select pg_advisory_xact_lock(hashtext('seed_sample_city'))`);
  if (await queryOptionalRow(client, 'select id from places limit 1')) {
    return undefined;
  }
  await executeStatement(client, `create table if not exists ${PROGRESS_MARKER_TABLE} ()`);
  await seedPlaces(client);
  await seedMenus(client, now);
  return seedAccounts(client, now);
}

/** Goes through the services, each with its own transaction, so that ratings, points and badges agree. */
async function seedActivity(dependencies: Dependencies, accounts: SampleAccounts): Promise<void> {
  await Promise.all([seedPhotos(dependencies), seedResidentReviews(dependencies, accounts)]);
  const campaigns = await seedCampaigns(dependencies, accounts.operatorId);
  await runOldestFirst([
    ...listExplorerReviewEvents(dependencies, accounts),
    ...listReservationEvents(dependencies, accounts),
    ...listRewardEvents(dependencies, accounts, campaigns),
  ]);
  await seedRoutes(dependencies, accounts.explorerId);
  // Staff get their roles last, so that the sample reservations send them no mail.
  await seedStaffRoles(dependencies.pool);
}

/** Fills a database that has no places, with dates relative to the clock. Later calls only renew the occupancy. */
export async function seedSampleCity(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  const accounts = await runInTransaction(pool, (client) => seedCityIfEmpty(client, clock.now()));
  if (accounts) {
    await seedActivity(dependencies, accounts);
    await executeStatement(pool, `drop table ${PROGRESS_MARKER_TABLE}`);
  }
  await refreshSampleOccupancy(pool, clock.now());
}

export async function isSampleCityIncomplete(database: Database): Promise<boolean> {
  const markerRow = await queryOptionalRow(database, 'select from pg_tables where tablename = $1', [
    PROGRESS_MARKER_TABLE,
  ]);
  return markerRow !== undefined;
}
