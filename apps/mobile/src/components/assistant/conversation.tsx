import { makeStyles } from '@rneui/themed';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useConversationStore } from '@/store/conversation-store';

import { AnswerMessage } from './answer-message';
import { RequestBubble } from './chat-bubble';
import { CHAT_USER, listChatMessages, type ChatMessage } from './chat-messages';
import { ChatToolbar } from './chat-toolbar';
import { FailureBubble } from './failure-bubble';
import { FollowUps } from './follow-ups';
import { TypingBubble } from './typing-bubble';
import type { Chat } from './use-chat';
import { Welcome } from './welcome';

type MessageListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatMessage>>['messagesContainerRef']>;

disableMaintenanceNotice();

/** Must be a direct child of a Screen, whose top edge is the window's. */
export function Conversation({ chat }: { chat: Chat }): ReactNode {
  const { request, sendRequest } = chat;
  const styles = useStyles();
  const { t } = useTranslation();
  const tabBarHeight = useBottomInset();
  const exchanges = useConversationStore((state) => state.exchanges);
  const listRef = useRef(null) as unknown as MessageListRef;
  // The library measures itself within its parent, so it needs its distance from the window's top to meet the keyboard.
  const [topOffset, setTopOffset] = useState(0);

  useEffect(() => {
    if (request.isPending) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [listRef, request.isPending]);

  function renderMessage({
    currentMessage: { system, exchange, text },
  }: {
    currentMessage: ChatMessage;
  }): ReactElement {
    if (system) {
      return <Welcome message={t('assistant.welcome.message')} onSend={sendRequest} />;
    }
    return exchange ? <AnswerMessage exchange={exchange} /> : <RequestBubble text={text} />;
  }

  function renderFooter(): ReactNode {
    if (request.isPending) {
      return <TypingBubble />;
    }
    if (request.isError) {
      return <FailureBubble error={request.error} onRetry={() => sendRequest(request.variables)} />;
    }
    return exchanges[0] && <FollowUps answer={exchanges[0].answer} onSend={sendRequest} />;
  }

  return (
    <View
      style={[styles.container, { marginBottom: tabBarHeight }]}
      onLayout={({ nativeEvent }) => setTopOffset(nativeEvent.layout.y)}
    >
      <GiftedChat<ChatMessage>
        messages={listChatMessages(exchanges, request.isSuccess ? undefined : request.variables)}
        messagesContainerRef={listRef}
        user={CHAT_USER}
        isAlignedTop="auto"
        isDayAnimationEnabled={false}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: topOffset }}
        listProps={{
          contentContainerStyle: styles.messages,
          initialNumToRender: 4,
          // Android ignores the library's default, `interactive`.
          keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'on-drag',
        }}
        renderMessage={renderMessage}
        renderFooter={renderFooter}
        renderInputToolbar={<ChatToolbar chat={chat} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  messages: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
}));
