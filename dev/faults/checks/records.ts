import { isDeepStrictEqual } from 'node:util';

import { EARNED_POINTS } from '@semt/domain';
import type { Pool } from 'pg';

import type { CheckResult } from '../../bench/harness/bench-context';
import { CODE_COST_POINTS } from '../participants';
import type { Visit } from '../visit';
import { checkCount } from './check-count';

/** Each statement must return exactly the rows that the visits were acknowledged for. */
const RECORD_CHECKS: { name: string; statement: string; listExpectedRows(visit: Visit): unknown[][] }[] = [
  {
    name: 'Each favourite exists once',
    statement: 'select user_id, place_id, relation from user_places',
    listExpectedRows: ({ explorer, venue }) => [[explorer.id, venue.id, 'favourite']],
  },
  {
    name: 'Each reservation exists once, with its answer',
    statement: 'select id, status from reservations',
    listExpectedRows: ({ reservationId }) => [[reservationId, 'completed']],
  },
  {
    name: 'Each review exists once, with its photo',
    statement: 'select reviews.id, photos.id from reviews left join photos on review_id = reviews.id',
    listExpectedRows: ({ reviewId, photo }) => [[reviewId, photo.id]],
  },
  {
    name: 'Each code exists once, with its outcome',
    statement: 'select id, status from codes',
    listExpectedRows: ({ codeId, codeStatus }) => [[codeId, codeStatus]],
  },
  {
    name: 'Each ledger row exists once',
    statement: 'select user_id, source_id, type, amount from point_transactions',
    listExpectedRows: ({ explorer, reservationId, reviewId, codeId, codeStatus }) => [
      [explorer.id, reservationId, 'reservation', EARNED_POINTS.reservation],
      [explorer.id, reviewId, 'review', EARNED_POINTS.review],
      [explorer.id, codeId, codeStatus === 'redeemed' ? 'codeSpend' : 'codeHold', -CODE_COST_POINTS],
      ...(codeStatus === 'cancelled' ? [[explorer.id, codeId, 'codeRelease', CODE_COST_POINTS]] : []),
    ],
  },
];

/** Each statement must return only true values. */
const INVARIANT_STATEMENTS = {
  'Each balance equals its ledger': `
    select available_points = sum(amount)
    from point_balances
    full join point_transactions using (user_id)
    group by user_id, available_points`,
  'Each daily redemption count is exact and within its quota': `
    select count(codes.id) = redemption_count and redemption_count <= daily_quota_per_venue
    from redemption_counts as counts
    join campaigns on campaigns.id = counts.campaign_id
    full join (select * from codes where status = 'redeemed') as codes
      on redeemed_place_id = place_id and (redeemed_at at time zone 'Europe/Istanbul')::date = date
    group by place_id, date, redemption_count, daily_quota_per_venue`,
  'Each rating equals its reviews': `
    select rating_sum = sum(stars) and rating_count = count(stars)
    from places
    join reviews on place_id = places.id
    group by places.id`,
};

async function queryRowTexts(pool: Pool, statement: string): Promise<string[]> {
  const { rows } = await pool.query({ text: statement, rowMode: 'array' });
  return rows.map(String).sort();
}

function checkAcknowledgedWrites(pool: Pool, visits: Visit[]): Promise<CheckResult[]> {
  return Promise.all(
    RECORD_CHECKS.map(async ({ name, statement, listExpectedRows }) => {
      const rows = await queryRowTexts(pool, statement);
      const expectedRows = visits.flatMap(listExpectedRows).map(String).sort();
      const detail = `${rows.length} stored, ${expectedRows.length} acknowledged`;
      return { name, isPassed: isDeepStrictEqual(rows, expectedRows), detail };
    }),
  );
}

function checkInvariants(pool: Pool): Promise<CheckResult[]> {
  return Promise.all(
    Object.entries(INVARIANT_STATEMENTS).map(async ([name, statement]) => {
      const rows = await queryRowTexts(pool, statement);
      return checkCount(name, rows.filter((row) => row === 'true').length, rows.length);
    }),
  );
}

export async function checkRecords(pool: Pool, visits: Visit[]): Promise<CheckResult[]> {
  return [...(await checkAcknowledgedWrites(pool, visits)), ...(await checkInvariants(pool))];
}
