import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { translateError } from '@/i18n/translate-error';

interface SaveOptions<Input, Output> {
  save(input: Input): Promise<Output>;
  successMessage: string;
  onSuccess?(output: Output): void;
  onError?(error: Error): void;
}

export function showErrorToast(error: Error): void {
  showToast({ tone: 'error', message: translateError(error) });
}

/** A write that stays pending until the visible queries show its effect. */
export function useSave<Input = void, Output = unknown>({
  save,
  successMessage,
  onSuccess,
  onError,
}: SaveOptions<Input, Output>): UseMutationResult<Output, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => save(input),
    async onSuccess(output) {
      await queryClient.invalidateQueries();
      showToast({ tone: 'success', message: successMessage });
      onSuccess?.(output);
    },
    onError(error) {
      // A refusal often means that someone else has changed the record.
      void queryClient.invalidateQueries();
      onError?.(error);
    },
  });
}
