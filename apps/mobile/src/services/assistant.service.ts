import {
  assistantAnswerSchema,
  plannedRouteSchema,
  type AssistantAnswer,
  type AssistantBody,
  type PlannedRoute,
  type PlanRouteBody,
} from '@semt/domain';

import { apiClient } from '@/lib/api/api-client';

export async function askAssistant(body: AssistantBody): Promise<AssistantAnswer> {
  const { data } = await apiClient.post('/assistant', body);
  return assistantAnswerSchema.parse(data);
}

export async function planRoute(body: PlanRouteBody): Promise<PlannedRoute> {
  const { data } = await apiClient.post('/assistant/route', body);
  return plannedRouteSchema.parse(data);
}
