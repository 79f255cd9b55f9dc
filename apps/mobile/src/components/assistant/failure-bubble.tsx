import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translateError } from '@/i18n/translate-error';
import { openExplore } from '@/store/explore-store';

import { AssistantBubble } from './chat-bubble';

export function FailureBubble({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('assistant.unavailable.title'));

  return (
    <AssistantBubble>
      <Text role="alert" variant="bodyStrong">
        {t('assistant.unavailable.title')}
      </Text>
      <Text variant="detail" color="textMuted">
        {translateError(error)}
      </Text>
      <ButtonRow>
        <Button label={t('assistant.unavailable.action')} onPress={openExplore} />
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </ButtonRow>
    </AssistantBubble>
  );
}
