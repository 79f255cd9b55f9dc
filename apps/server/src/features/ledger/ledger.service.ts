// The only code that changes points. Each function runs in the caller's transaction, after `lockUser`.

import {
  affectsLifetimePoints,
  calculateStreakPoints,
  EARNED_POINTS,
  type Code,
  type EarningType,
  type Review,
  type Streak,
} from '@semt/domain';
import type { PoolClient } from 'pg';

import { ApiError } from '../../http/api-error';
import {
  adjustBalance,
  convertHoldToSpend,
  deleteReviewReversal,
  getAvailablePoints,
  insertLedgerEntry,
  sumPointsOfSource,
  type LedgerEntry,
} from './ledger.queries';

interface Earning {
  userId: string;
  type: EarningType;
  /** The reservation's id, or the review's id for both `review` and `verifiedBonus`. */
  sourceId: string;
  placeId: string;
}

type CodeHold = Pick<Code, 'id' | 'userId' | 'campaignId' | 'heldPoints'>;

async function recordEntry(client: PoolClient, entry: LedgerEntry, now: Date): Promise<void> {
  const isNewEntry = await insertLedgerEntry(client, entry, now);
  if (isNewEntry) {
    await adjustBalance(client, entry.userId, entry.amount, affectsLifetimePoints(entry.type) ? entry.amount : 0);
  }
}

/** A second call for the same type and source awards nothing. */
export async function awardPoints(client: PoolClient, earning: Earning, now: Date): Promise<void> {
  await recordEntry(client, { ...earning, amount: EARNED_POINTS[earning.type] }, now);
}

export async function awardStreakPoints(client: PoolClient, userId: string, streak: Streak, now: Date): Promise<void> {
  await recordEntry(
    client,
    { userId, type: 'streak', amount: calculateStreakPoints(streak), sourceId: streak.lastDay },
    now,
  );
}

/** Takes back everything that the review has earned, its verified bonus included. */
export async function reverseReviewPoints(
  client: PoolClient,
  { id, userId, placeId }: Pick<Review, 'id' | 'userId' | 'placeId'>,
  now: Date,
): Promise<void> {
  const earnedPoints = await sumPointsOfSource(client, userId, id);
  if (earnedPoints > 0) {
    await recordEntry(client, { userId, type: 'reviewReversal', amount: -earnedPoints, sourceId: id, placeId }, now);
  }
}

export async function restoreReviewPoints(client: PoolClient, userId: string, reviewId: string): Promise<void> {
  const reversal = await deleteReviewReversal(client, userId, reviewId);
  if (reversal) {
    await adjustBalance(client, userId, -reversal.amount, -reversal.amount);
  }
}

export async function holdCodePoints(
  client: PoolClient,
  { id, userId, campaignId, heldPoints }: CodeHold,
  now: Date,
): Promise<void> {
  const availablePoints = await getAvailablePoints(client, userId);
  if (availablePoints < heldPoints) {
    throw new ApiError('insufficient_points', `availablePoints=${availablePoints} is below costPoints=${heldPoints}`);
  }
  await recordEntry(client, { userId, type: 'codeHold', amount: -heldPoints, sourceId: id, campaignId }, now);
}

export async function releaseCodePoints(
  client: PoolClient,
  { id, userId, campaignId, heldPoints }: CodeHold,
  now: Date,
): Promise<void> {
  await recordEntry(client, { userId, type: 'codeRelease', amount: heldPoints, sourceId: id, campaignId }, now);
}

/** The hold has already lowered the balance, so spending only changes the row's type. */
export async function spendCodePoints(client: PoolClient, { id, userId }: CodeHold): Promise<void> {
  await convertHoldToSpend(client, userId, id);
}
