import pg, { type Pool, type PoolClient } from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

type Operation<Result> = (client: PoolClient) => Promise<Result>;

async function attemptTransaction<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await operation(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Resolves after the commit. `operation` must use only `client`: a second connection could exhaust the pool.
 * It runs again after a deadlock, which the implicit locks of foreign keys can cause during an account deletion,
 * so it must have no effect outside the transaction.
 */
export async function runInTransaction<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, operation);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
