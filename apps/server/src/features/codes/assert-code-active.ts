import type { Code } from '@semt/domain';

import { ApiError } from '../../http/api-error';

export function assertCodeActive({ id, status }: Code): void {
  if (status !== 'active') {
    const errorCodes = { redeemed: 'code_used', expired: 'code_expired', cancelled: 'code_cancelled' } as const;
    throw new ApiError(errorCodes[status], `codeId=${id} has status=${status}, expected active`);
  }
}
