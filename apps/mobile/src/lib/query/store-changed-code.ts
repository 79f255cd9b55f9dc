import type { Code } from '@semt/domain';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Updates the offline list of active codes at once, because the connection may end before it is refetched. */
export function storeChangedCode(queryClient: QueryClient, code: Code): void {
  queryClient.setQueryData(queryKeys.rewards.code(code.id), code);
  queryClient.setQueryData<Code[]>(queryKeys.rewards.activeCodes, (activeCodes = []) => {
    const otherCodes = activeCodes.filter(({ id }) => id !== code.id);
    return code.status === 'active' ? [code, ...otherCodes] : otherCodes;
  });
}
