import { makeStyles, Overlay } from '@rneui/themed';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** It covers toasts: close it when its mutation settles, or show the error among its children. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onCancel } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  return (
    <Overlay
      isVisible={isVisible && isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}
      pressableProps={{ 'aria-hidden': true }}
      onBackdropPress={isLoading ? undefined : onCancel}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant={isLargeText ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {props.children}
        <Column>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: 0,
    borderRadius: radius.cover,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
