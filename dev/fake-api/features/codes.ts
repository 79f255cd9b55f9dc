import { randomUUID } from 'node:crypto';

import { codeListQuerySchema, createCodeBodySchema, type Campaign, type Code } from '@semt/domain';
import { assertCodeActive } from '@semt/server/features/codes/assert-code-active';
import { ApiError, requireRecord } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { createShortCode } from '@semt/server/short-code';
import { addHours } from 'date-fns/addHours';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { createIdempotentHandler, requireSession, selectPage } from '../requests';
import { getCampaign, listActiveCampaigns } from './campaigns';
import { addPointTransaction, expireCodes, getRewardsSummary, releaseCode } from './rewards';

/** Adds the user's active code, and holds its points. */
export function addCode(data: FakeData, campaign: Campaign, fields: Partial<Code> = {}): Code {
  const { id: campaignId, title: campaignTitle, costPoints, codeTtlHours } = campaign;
  const code: Code = {
    id: randomUUID(),
    userId: data.user.id,
    campaignId,
    campaign,
    value: createShortCode(),
    heldPoints: costPoints,
    status: 'active',
    createdAt: data.clock.now().toISOString(),
    expiresAt: addHours(data.clock.now(), codeTtlHours).toISOString(),
    redeemedAt: null,
    redeemedPlaceId: null,
    ...fields,
  };
  data.codes.unshift(code);
  addPointTransaction(data, { type: 'codeHold', amount: -costPoints, campaignId, campaignTitle });
  return code;
}

function createCode(data: FakeData, campaignId: string): Code {
  const campaign = getCampaign(data, campaignId);
  if (!listActiveCampaigns(data).includes(campaign)) {
    throw new ApiError('campaign_not_active', `campaignId=${campaignId} is not active`);
  }
  if (data.codes.some((code) => code.campaignId === campaignId && code.status === 'active')) {
    throw new ApiError('code_already_active', `campaignId=${campaignId} has an active code`);
  }
  if (getRewardsSummary(data).availablePoints < campaign.costPoints) {
    throw new ApiError('insufficient_points', `availablePoints is below costPoints=${campaign.costPoints}`);
  }
  return addCode(data, campaign);
}

function getCode(data: FakeData, codeId: string): Code {
  const code = data.codes.find(({ id }) => id === codeId);
  return requireRecord(code, 'codeId', codeId);
}

export function createCodesRouter(data: FakeData): Router {
  const router = Router();

  router.use('/codes', requireSession, (_request, _response, next) => {
    expireCodes(data);
    next();
  });
  router.post(
    '/codes',
    createIdempotentHandler((request) => {
      const { campaignId } = parseInput(createCodeBodySchema, request.body, 'body');
      return createCode(data, campaignId);
    }),
  );
  router.get('/codes', (request, response) => {
    const { status } = parseInput(codeListQuerySchema, request.query, 'query');
    const codes = data.codes.filter((code) => !status || status.includes(code.status));
    response.json(selectPage(codes, request));
  });
  router.get('/codes/:id', (request, response) => response.json(getCode(data, request.params.id)));
  router.post('/codes/:id/cancel', (request, response) => {
    const code = getCode(data, request.params.id);
    assertCodeActive(code);
    releaseCode(data, code, 'cancelled');
    response.json(code);
  });
  return router;
}
