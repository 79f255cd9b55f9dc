import {
  assistantAnswerSchema,
  plannedRouteSchema,
  type AssistantAnswer,
  type AssistantBody,
  type PlannedRoute,
  type PlanRouteBody,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

export async function askAssistant(body: AssistantBody): Promise<AssistantAnswer> {
  const { data } = await httpClient.post('/assistant', body);
  return assistantAnswerSchema.parse(data);
}

export async function planRoute(body: PlanRouteBody): Promise<PlannedRoute> {
  const { data } = await httpClient.post('/assistant/route', body);
  return plannedRouteSchema.parse(data);
}
