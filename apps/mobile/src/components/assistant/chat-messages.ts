import type { IMessage } from 'react-native-gifted-chat';

import type { ChatExchange } from '@/store/conversation-store';

export const CHAT_USER = { _id: 'user' };
const ASSISTANT_USER = { _id: 'assistant' };

export interface ChatMessage extends IMessage {
  /** Set on an answer. */
  exchange?: ChatExchange;
}

function createMessage(id: string, text: string, fields: Partial<ChatMessage> = {}): ChatMessage {
  // A `createdAt` of 0 renders no day separator.
  return { _id: id, text, createdAt: 0, user: CHAT_USER, ...fields };
}

/** Returns the messages newest first. An empty chat has one system message, the welcome. */
export function listChatMessages(exchanges: ChatExchange[], unansweredText: string | undefined): ChatMessage[] {
  const messages = [
    ...(unansweredText === undefined ? [] : [createMessage('unanswered', unansweredText)]),
    ...exchanges.flatMap((exchange) => [
      createMessage(`${exchange.id}/answer`, exchange.answer.message, { user: ASSISTANT_USER, exchange }),
      createMessage(`${exchange.id}/request`, exchange.requestText),
    ]),
  ];
  return messages.length > 0 ? messages : [createMessage('welcome', '', { user: ASSISTANT_USER, system: true })];
}
