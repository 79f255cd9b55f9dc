import { makeStyles } from '@rneui/themed';
import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/store/toast-store';

import { Banner } from './banner';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 84;
const TONE_ICONS = { neutral: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' } as const;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, tone = 'neutral', action } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
        <Banner
          message={message}
          tone={tone}
          icon={TONE_ICONS[tone]}
          action={action && { ...action, onPress: runAction }}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow }) => ({
  host: { position: 'absolute', left: spacing.md, right: spacing.md },
  toast: {
    borderRadius: radius.card + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadow,
  },
}));
