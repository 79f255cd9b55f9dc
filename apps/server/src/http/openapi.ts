import { errorResponseSchema } from '@semt/domain';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { getSuccessStatus, type AccessLevel, type Route } from './route';
import { idempotencyKeySchema } from './route-handler';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, Pick<ZodOpenApiOperationObject, 'description' | 'security'>> = {
  public: { description: 'Needs no session.', security: [] },
  optional: { description: 'A session is optional.', security: [{}, { session: [] }] },
  user: { description: 'Needs a session.', security: [{ session: [] }] },
  staff: { description: 'For staff of this place, and operators.', security: [{ session: [] }] },
  operator: { description: 'For operators.', security: [{ session: [] }] },
};

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const requestContent = {
    ...(route.body && { 'application/json': { schema: route.body } }),
    ...(route.upload && { [route.upload.contentType]: {} }),
  };
  return {
    summary: route.summary,
    ...ACCESS_DESCRIPTIONS[route.access],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
      ...(route.acceptsIdempotencyKey && { header: z.object({ 'Idempotency-Key': idempotencyKeySchema }) }),
    },
    requestBody: route.body || route.upload ? { content: requestContent } : undefined,
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: route.response && { 'application/json': { schema: route.response } },
      },
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Semt API', version: '1.0.0' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
