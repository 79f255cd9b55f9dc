import {
  badgeProgressListSchema,
  createPageSchema,
  pageQuerySchema,
  pointTransactionSchema,
  rewardsSummarySchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { listBadgeProgress } from '../badges/badges.service';
import { getPointTransactionPage, getRewardsSummary, recordDailyVisit } from './rewards.service';

export const rewardRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/rewards',
    summary: 'Get points, level, streak and earned badges',
    access: 'user',
    response: rewardsSummarySchema,
    handle: ({ dependencies, user }) => getRewardsSummary(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/me/daily-visits',
    summary: "Report that the app was opened; the day's first report advances the streak",
    access: 'user',
    response: rewardsSummarySchema,
    handle: ({ dependencies, user }) => recordDailyVisit(dependencies, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/point-transactions',
    summary: 'List the points history, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(pointTransactionSchema),
    handle: ({ dependencies, user, query }) => getPointTransactionPage(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/me/badges',
    summary: 'List every badge with the progress toward it',
    access: 'user',
    response: badgeProgressListSchema,
    handle: async ({ dependencies, user }) => ({ items: await listBadgeProgress(dependencies.pool, user.id) }),
  }),
];
