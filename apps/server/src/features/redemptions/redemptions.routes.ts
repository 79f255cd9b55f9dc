import { codeSchema, idParamsSchema, redemptionBodySchema, redemptionReportSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { checkRedemption, getRedemptionReport, redeemCode } from './redemptions.service';

export const redemptionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/staff/places/:id/redemption-checks',
    summary: 'Check a code without redeeming it',
    access: 'staff',
    params: idParamsSchema,
    body: redemptionBodySchema,
    response: codeSchema,
    handle: ({ dependencies, user, params, body }) =>
      checkRedemption(dependencies, { staffId: user.id, placeId: params.id, codeValue: body.codeValue }),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/places/:id/redemptions',
    summary: 'Redeem a code',
    access: 'staff',
    params: idParamsSchema,
    body: redemptionBodySchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: codeSchema,
    handle: ({ dependencies, user, params, body, idempotencyKey }) =>
      redeemCode(dependencies, { staffId: user.id, placeId: params.id, codeValue: body.codeValue }, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/campaigns/:id/redemptions',
    summary: "Count a campaign's redemptions per venue and day",
    access: 'operator',
    params: idParamsSchema,
    response: redemptionReportSchema,
    handle: ({ dependencies, params }) => getRedemptionReport(dependencies, params.id),
  }),
];
