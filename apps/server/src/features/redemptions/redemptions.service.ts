import { getIstanbulDate, type Code, type RedemptionCount } from '@semt/domain';
import type { PoolClient } from 'pg';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/api-error';
import { recordAuditEntry } from '../audit/audit.queries';
import { getCampaign } from '../campaigns/campaigns.service';
import { assertCodeActive } from '../codes/assert-code-active';
import { lockUserAndExpireCodes } from '../codes/code-expiry.service';
import { findCodeById, findCodeOwner, markCodeRedeemed } from '../codes/codes.queries';
import { getUserCode } from '../codes/codes.service';
import { createRecordOnce } from '../idempotency/idempotency.service';
import { spendCodePoints } from '../ledger/ledger.service';
import { incrementRedemptionCount, listRedemptionCounts } from './redemptions.queries';

interface Redemption {
  staffId: string;
  placeId: string;
  codeValue: string;
}

function createQuotaError({ campaign }: Code, placeId: string): ApiError {
  return new ApiError('quota_full', `placeId=${placeId} has reached dailyQuotaPerVenue=${campaign.dailyQuotaPerVenue}`);
}

/** Returns the code if it is active and valid at this venue. The caller checks the quota. */
async function lockRedeemableCode(
  client: PoolClient,
  { staffId, placeId, codeValue }: Redemption,
  now: Date,
): Promise<Code> {
  const owner = await findCodeOwner(client, codeValue);
  if (!owner) {
    throw new ApiError('code_unknown', `codeValue=${codeValue} was not found`);
  }
  // The owner's lock serialises this with a concurrent cancellation or redemption of the code.
  await lockUserAndExpireCodes(client, owner.userId, now);

  const code = await getUserCode(client, owner.userId, owner.id, now);
  if (code.userId === staffId) {
    throw new ApiError('own_code', `codeId=${code.id} belongs to the redeeming userId=${staffId}`);
  }
  assertCodeActive(code);
  if (!code.campaign.venueIds.includes(placeId)) {
    throw new ApiError('code_wrong_venue', `campaignId=${code.campaignId} is not valid at placeId=${placeId}`);
  }
  return code;
}

async function spendCode(client: PoolClient, redemption: Redemption, now: Date): Promise<string> {
  const { staffId, placeId } = redemption;
  const code = await lockRedeemableCode(client, redemption, now);
  const isWithinQuota = await incrementRedemptionCount(client, code.campaign, placeId, getIstanbulDate(now));
  if (!isWithinQuota) {
    throw createQuotaError(code, placeId);
  }
  await markCodeRedeemed(client, code.id, placeId, now);
  await spendCodePoints(client, code);
  await recordAuditEntry(client, { actorId: staffId, action: 'code.redeem', recordId: code.id }, now);
  return code.id;
}

/** Answers as `redeemCode` would, without redeeming, so that staff see the reward before they confirm. */
export function checkRedemption({ pool, clock }: Dependencies, redemption: Redemption): Promise<Code> {
  return runInTransaction(pool, async (client) => {
    const code = await lockRedeemableCode(client, redemption, clock.now());
    if (code.campaign.venues.some(({ id, isQuotaFull }) => id === redemption.placeId && isQuotaFull)) {
      throw createQuotaError(code, redemption.placeId);
    }
    return code;
  });
}

export function redeemCode(
  { pool, clock }: Dependencies,
  redemption: Redemption,
  idempotencyKey?: string,
): Promise<Code> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const scope = { userId: redemption.staffId, operation: 'redemption', idempotencyKey } as const;
    const codeId = await createRecordOnce(client, scope, () => spendCode(client, redemption, now));
    return requireRecord(await findCodeById(client, codeId, now), 'codeId', codeId);
  });
}

export async function getRedemptionReport(
  { pool, clock }: Dependencies,
  campaignId: string,
): Promise<{ items: RedemptionCount[] }> {
  const campaign = await getCampaign(pool, campaignId, null, clock.now());
  return { items: await listRedemptionCounts(pool, campaign.id) };
}
