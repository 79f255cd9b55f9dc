import type { Database } from '../../database/query';
import { ApiError } from '../../http/api-error';
import type { SessionUser } from '../sessions/sessions.queries';
import { canManagePlace, isOperator } from './roles.queries';

export type RoleHolder = Pick<SessionUser, 'id' | 'email'>;

// Roles are read on every request, so that a removed role ends at once.

export async function assertOperator(database: Database, user: RoleHolder): Promise<void> {
  if (!(await isOperator(database, user.email))) {
    throw new ApiError('forbidden', `userId=${user.id} is not an operator`);
  }
}

export async function assertPlaceStaff(database: Database, user: RoleHolder, placeId: string): Promise<void> {
  if (!(await canManagePlace(database, user.email, placeId))) {
    throw new ApiError('forbidden', `userId=${user.id} is not staff of placeId=${placeId}`);
  }
}
