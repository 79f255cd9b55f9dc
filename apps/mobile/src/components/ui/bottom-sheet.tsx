import { makeStyles } from '@rneui/themed';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
}

/** It covers toasts, so its content shows its own errors. */
export function BottomSheet({ isVisible, title, footer, onClose, children }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // On iOS a Modal would stay on top of a screen that a push or a link opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable aria-hidden style={styles.dismissArea} onPress={onClose} />
        <Animated.View
          entering={FadeInDown}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: spacing.md },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.cover,
    borderTopRightRadius: radius.cover,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  header: { padding: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
