import type { ClientBase, Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

/** Each outside service has its own queue, so that an outage of one does not delay the others. */
export const DELIVERY_QUEUES = ['push-ios', 'push-android', 'mail', 'apple-revocation'] as const;
export type DeliveryQueue = (typeof DELIVERY_QUEUES)[number];

export const MAINTENANCE_QUEUE = 'maintenance';

/** A job that is active for longer belongs to a terminated instance, and becomes available again. */
const JOB_TIMEOUT_SECONDS = 60;
const JOB_TIMEOUT_RETRY_LIMIT = 10;

export type JobQueue = PgBoss;

/** Lets pg-boss run its statements on our pool, or inside our transaction. */
export function createJobDatabase(database: Pool | ClientBase): PgBoss.Db {
  return { executeSql: (text, values) => database.query(text, values) };
}

export function createJobQueue(pool: Pool, logger: Logger): JobQueue {
  const jobQueue = new PgBoss({
    db: createJobDatabase(pool),
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 120,
    deleteAfterSeconds: 1,
  });
  jobQueue.on('error', (error) => logger.warn({ error }, 'Job queue supervision failed'));
  return jobQueue;
}

/** Creates or upgrades pg-boss's schema, and creates the queues that are missing. */
export async function installJobQueue(client: ClientBase): Promise<void> {
  // A concurrent installation would leave `client` in a failed transaction. Disconnecting unlocks.
  await client.query(`select pg_advisory_lock(hashtext('install_job_queue'))`);
  const jobQueue = new PgBoss({ db: createJobDatabase(client), schedule: false, supervise: false });
  await jobQueue.start();
  for (const name of [...DELIVERY_QUEUES, MAINTENANCE_QUEUE]) {
    await jobQueue.createQueue(name, {
      name,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      retryLimit: JOB_TIMEOUT_RETRY_LIMIT,
    });
  }
  await jobQueue.stop();
}
