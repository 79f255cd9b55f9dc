import type { PoolClient } from 'pg';

import { executeStatement } from '../../database/query';

export interface AuditEntry {
  actorId: string;
  /** The record's type and what was done to it, such as `place.update`. */
  action: `${string}.${string}`;
  recordId: string;
}

/** Records which staff member or operator made a write. Call it in the write's transaction. */
export async function recordAuditEntry(
  client: PoolClient,
  { actorId, action, recordId }: AuditEntry,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    `insert into audit_entries (actor_id, action, record_id, created_at)
     values ($1, $2, $3, $4)`,
    [actorId, action, recordId, now],
  );
}
