import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useFetchUserPosition } from '@/hooks/queries/use-user-location';
import { queryKeys } from '@/lib/query/query-keys';
import { updateCachedUser } from '@/lib/query/update-cached-data';
import { askAssistant } from '@/services/assistant.service';
import { addExchange, getPreviousCriteria, type ChatExchange } from '@/store/conversation-store';

export function useAskAssistant(): UseMutationResult<ChatExchange, Error, string> {
  const queryClient = useQueryClient();
  const fetchUserPosition = useFetchUserPosition();

  return useMutation({
    async mutationFn(text: string) {
      const position = await fetchUserPosition();
      const answer = await askAssistant({ text, previousCriteria: getPreviousCriteria(), ...position });
      return { id: randomUUID(), requestText: text, answer };
    },
    meta: { hasInlineError: true },
    onSuccess(exchange) {
      const { addedDislikedTags } = exchange.answer;
      if (addedDislikedTags.length > 0) {
        updateCachedUser(queryClient, (user) => ({
          dislikedTags: [...new Set([...user.dislikedTags, ...addedDislikedTags])],
        }));
        void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      }
      addExchange(exchange);
    },
  });
}
