import type { UseMutationResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAskAssistant } from '@/hooks/mutations/use-ask-assistant';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { openPlanner } from '@/lib/route-navigation';
import type { ChatExchange } from '@/store/chat-store';

export interface Chat {
  inputText: string;
  /** The latest request; its `variables` are the text. */
  request: UseMutationResult<ChatExchange, Error, string>;
  setInputText: (text: string) => void;
  /** A guest signs in first. */
  sendRequest: (text: string) => void;
}

export function useChat(): Chat {
  const navigation = useNavigation();
  const request = useAskAssistant();
  const [inputText, setInputText] = useState('');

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
    if (text === inputText) {
      setInputText('');
    }
    // The cards do not fit above the keyboard.
    Keyboard.dismiss();
    request.mutate(text.trim(), {
      onSuccess: presentAnswer,
      onError: (_error, failedText) => setInputText((currentText) => currentText || failedText),
    });
  }

  const sendRequest = useGuardedAction('ask-assistant', sendText, { isAllowedOffline: true });
  return { inputText, request, setInputText, sendRequest };
}
