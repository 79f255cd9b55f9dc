import { makeStyles, useTheme } from '@rneui/themed';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { TitleBar } from './title-bar';

interface ScreenProps extends PropsWithChildren {
  /** Without a title the screen has no header. */
  title?: string;
  headerActions?: ReactNode;
}

/** The frame of a screen whose content scrolls by itself, such as a PagedList. It adds no side padding. */
export function Screen({ title, headerActions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && <TitleBar title={title} actions={headerActions} />}
      {children}
    </View>
  );
}

/** The last child of a Screen. It stays above the home indicator, the tab bar and the keyboard. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerContent} {...viewProps} />
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Pinned under the content, typically the main button. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen of padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollScreen({ footer, onRefresh, children, ...screenProps }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</ScreenFooter>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
}));
