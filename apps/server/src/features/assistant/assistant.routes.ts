import { assistantAnswerSchema, assistantBodySchema, plannedRouteSchema, planRouteBodySchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { planRoute } from '../planner/planner.service';
import { answerRequest } from './assistant.service';

export const assistantRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/assistant',
    summary: 'Answer a free-text request with places, or save the dislike that it states',
    access: 'user',
    body: assistantBodySchema,
    response: assistantAnswerSchema,
    handle: ({ dependencies, user, body, locale }) => answerRequest(dependencies, user.id, body, locale),
  }),
  defineRoute({
    method: 'post',
    path: '/assistant/route',
    summary: 'Plan a day of three to six stops, without saving it',
    access: 'user',
    body: planRouteBodySchema,
    response: plannedRouteSchema,
    handle: ({ dependencies, user, body }) => planRoute(dependencies, user.id, body),
  }),
];
