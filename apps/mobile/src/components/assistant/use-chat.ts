import type { UseMutationResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

import { useAskAssistant } from '@/hooks/mutations/use-ask-assistant';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { openPlanner } from '@/lib/route-navigation';
import type { ChatExchange } from '@/store/conversation-store';
import { subscribeToSignOut } from '@/store/session-store';

/** Outside the screen's state, so that a keystroke renders only the toolbar. */
export const useChatInputStore = create(() => ({ inputText: '' }));

export function setInputText(inputText: string): void {
  useChatInputStore.setState({ inputText });
}

subscribeToSignOut(() => setInputText(''));

export interface Chat {
  /** The latest request; its `variables` are the text. */
  request: UseMutationResult<ChatExchange, Error, string>;
  /** A guest signs in first. */
  sendRequest: (text: string) => void;
}

export function useChat(): Chat {
  const navigation = useNavigation();
  const request = useAskAssistant();

  function presentAnswer({ id, answer }: ChatExchange): void {
    AccessibilityInfo.announceForAccessibility(answer.message);
    if (answer.intent === 'plan_route' && navigation.isFocused()) {
      openPlanner({ exchangeId: id, submission: 'immediate' });
    }
  }

  function sendText(text: string): void {
    if (request.isPending || text.trim() === '') {
      return;
    }
    if (text === useChatInputStore.getState().inputText) {
      setInputText('');
    }
    // The cards do not fit above the keyboard.
    Keyboard.dismiss();
    request.mutate(text.trim(), {
      onSuccess: presentAnswer,
      onError: (_error, failedText) => setInputText(useChatInputStore.getState().inputText || failedText),
    });
  }

  const sendRequest = useGuardedAction('ask-assistant', sendText, { isAllowedOffline: true });
  return { request, sendRequest };
}
