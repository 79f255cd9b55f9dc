import { makeStyles } from '@rneui/themed';
import { TEXT_LIMITS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftChip } from '@/components/routes/draft-chip';
import { Chip, ChipStrip, Column, IconButton, Row, TextField } from '@/components/ui';
import { openPlanner } from '@/lib/route-navigation';

import { setInputText, useChatInputStore, type Chat } from './use-chat';

export function ChatToolbar({ chat: { sendRequest, request } }: { chat: Chat }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { inputText } = useChatInputStore();
  const sendInput = (): void => sendRequest(inputText);

  return (
    <Column gap="xs" style={styles.toolbar}>
      <ChipStrip>
        <Chip icon="sparkles" label={t('routes.plan.title')} onPress={openPlanner} />
        <DraftChip />
      </ChipStrip>
      <Row>
        <Column flex={1}>
          <TextField
            label={t('assistant.input.label')}
            isLabelHidden
            placeholder={t('assistant.input.placeholder')}
            value={inputText}
            maxLength={TEXT_LIMITS.assistant}
            enterKeyHint="send"
            onChangeText={setInputText}
            onSubmitEditing={sendInput}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label={t('assistant.input.send')}
          color="onPrimary"
          background="primary"
          isDisabled={request.isPending || inputText.trim() === ''}
          onPress={sendInput}
        />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  toolbar: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
