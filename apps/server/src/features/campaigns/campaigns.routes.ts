import {
  campaignListQuerySchema,
  campaignSchema,
  createCampaignBodySchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  positionQuerySchema,
  resolvePosition,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import {
  createCampaign,
  endCampaign,
  getActiveCampaignPage,
  getCampaign,
  getOperatorCampaignPage,
} from './campaigns.service';

export const campaignRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/campaigns',
    summary: 'List active campaigns, nearest first',
    access: 'public',
    query: campaignListQuerySchema,
    response: createPageSchema(campaignSchema),
    handle: ({ dependencies, query }) => getActiveCampaignPage(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/campaigns/:id',
    summary: 'Get a campaign with its venues',
    access: 'public',
    params: idParamsSchema,
    query: positionQuerySchema,
    response: campaignSchema,
    handle: ({ dependencies: { pool, clock }, params, query }) =>
      getCampaign(pool, params.id, resolvePosition(query), clock.now()),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/campaigns',
    summary: 'List scheduled, active and ended campaigns',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(campaignSchema),
    handle: ({ dependencies, query }) => getOperatorCampaignPage(dependencies, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/campaigns',
    summary: 'Create a campaign',
    access: 'operator',
    body: createCampaignBodySchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: campaignSchema,
    handle: ({ dependencies, user, body, idempotencyKey }) =>
      createCampaign(dependencies, user.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/campaigns/:id/end',
    summary: 'End a campaign now',
    access: 'operator',
    params: idParamsSchema,
    response: campaignSchema,
    handle: ({ dependencies, user, params }) => endCampaign(dependencies, user.id, params.id),
  }),
];
