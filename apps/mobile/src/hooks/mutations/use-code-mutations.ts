import type { Code } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshRewards } from '@/hooks/queries/use-rewards';
import { hasErrorCode } from '@/lib/api/request-error';
import { playSuccessHaptic } from '@/lib/haptics';
import { openCode } from '@/lib/navigation';
import { storeChangedCode } from '@/lib/query/store-changed-code';
import { cancelCode, createCode, listActiveCodes } from '@/services/codes.service';

import { useIdempotentRequest } from './use-idempotent-request';

/** The user may have bought the campaign's code on another device. */
async function createOrFindCode(campaignId: string, idempotencyKey: string): Promise<Code> {
  try {
    return await createCode(campaignId, idempotencyKey);
  } catch (error) {
    const activeCodes = hasErrorCode(error, 'code_already_active') ? await listActiveCodes() : [];
    const heldCode = activeCodes.find((code) => code.campaignId === campaignId);
    if (!heldCode) {
      throw error;
    }
    return heldCode;
  }
}

/** Takes a campaign's id, and opens the code. */
export function useCreateCode(): UseMutationResult<Code, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useIdempotentRequest(createOrFindCode),
    meta: { hasInlineError: true },
    onSuccess(code) {
      storeChangedCode(queryClient, code);
      playSuccessHaptic();
      openCode(code.id);
    },
    // Also after a failure: a request that timed out may have taken effect.
    onSettled: useRefreshRewards(),
  });
}

export function useCancelCode(): UseMutationResult<Code, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancelCode,
    onSuccess: (code) => storeChangedCode(queryClient, code),
    onSettled: useRefreshRewards(),
  });
}
