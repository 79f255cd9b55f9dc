import { idParamsSchema } from '@semt/domain';
import type { Request } from 'express';

import type { Dependencies } from '../dependencies';
import { assertOperator, assertPlaceStaff } from '../features/roles/role-checks';
import type { SessionUser } from '../features/sessions/sessions.queries';
import { authenticateSession } from '../features/sessions/sessions.service';
import { ApiError } from './api-error';
import type { AccessLevel } from './route';
import { parsePathParams } from './validation';

/** Returns the request's user, or null for a guest. Answers 401 or 403 when the caller lacks `access`. */
export async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  access: AccessLevel,
): Promise<SessionUser | null> {
  const { authorization } = request.headers;
  if (access === 'public' || (access === 'optional' && !authorization)) {
    return null;
  }

  const sessionToken = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken) {
    throw new ApiError('unauthenticated', 'Authorization header must be "Bearer <sessionToken>"');
  }
  const user = await authenticateSession(dependencies, sessionToken);

  if (access === 'operator') {
    await assertOperator(dependencies.pool, user);
  }
  if (access === 'staff') {
    await assertPlaceStaff(dependencies.pool, user, parsePathParams(idParamsSchema, request.params).id);
  }
  return user;
}
