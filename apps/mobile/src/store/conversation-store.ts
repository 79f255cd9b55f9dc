import { assistantAnswerSchema, type Criteria } from '@semt/domain';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { createPersistedStore } from './persisted-store';
import { showToast } from './toast-store';

const MAX_EXCHANGE_COUNT = 20;

const exchangeSchema = z.object({ id: z.string(), requestText: z.string(), answer: assistantAnswerSchema });
export type ChatExchange = z.infer<typeof exchangeSchema>;

/** `exchanges` is ordered newest first. */
export const useConversationStore = createPersistedStore({
  name: 'chat',
  version: 1,
  scope: 'account',
  schema: z.object({ exchanges: z.array(exchangeSchema) }),
  initialState: { exchanges: [] },
});

function updateExchanges(update: (exchanges: ChatExchange[]) => ChatExchange[]): void {
  useConversationStore.setState(({ exchanges }) => ({ exchanges: update(exchanges).slice(0, MAX_EXCHANGE_COUNT) }));
}

export function addExchange(exchange: ChatExchange): void {
  updateExchanges((exchanges) => [exchange, ...exchanges]);
}

export function clearChat(): void {
  const clearedExchanges = useConversationStore.getState().exchanges;
  const restoreChat = (): void => updateExchanges((exchanges) => [...exchanges, ...clearedExchanges]);
  updateExchanges(() => []);
  showToast({ message: i18n.t('assistant.cleared'), action: { label: i18n.t('common.undo'), onPress: restoreChat } });
}

/** Returns the criteria that a follow-up adjusts. A dislike or an out-of-scope text in between leaves them as they are. */
export function getPreviousCriteria(): Criteria | undefined {
  const { exchanges } = useConversationStore.getState();
  return exchanges.find(({ answer }) => ['recommend', 'plan_route'].includes(answer.intent))?.answer.criteria;
}
