import { MAX_DISLIKED_TAGS } from '@semt/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { appendDislikedTag } from './users.queries';

export async function addDislikedTag({ pool }: Dependencies, userId: string, tag: string): Promise<void> {
  if (!(await appendDislikedTag(pool, userId, tag))) {
    throw new ApiError('invalid_value', `tag=${tag} exceeds the limit of ${MAX_DISLIKED_TAGS} dislikedTags`);
  }
}
