import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '@/components/assistant/conversation';
import { useChat } from '@/components/assistant/use-chat';
import { Welcome } from '@/components/assistant/welcome';
import { Button, IconButton, Screen, ScrollScreen } from '@/components/ui';
import { clearChat, useConversationStore } from '@/store/conversation-store';
import { useIsSignedIn } from '@/store/session-store';

export default function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const chat = useChat();
  const hasHistory = useConversationStore(({ exchanges }) => exchanges.length > 0);

  if (!useIsSignedIn()) {
    return (
      <ScrollScreen title={t('common.tabs.assistant')}>
        <Welcome message={t('assistant.guest.message')} onSend={chat.sendRequest} />
        <Button label={t('assistant.guest.action')} onPress={() => router.navigate('/sign-in')} />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      title={t('common.tabs.assistant')}
      headerActions={
        hasHistory && <IconButton icon="create-outline" label={t('assistant.newChat')} onPress={clearChat} />
      }
    >
      <Conversation chat={chat} />
    </Screen>
  );
}
