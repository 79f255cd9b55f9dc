import { makeStyles } from '@rneui/themed';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { Row } from '@/components/ui';

import { AssistantBubble } from './chat-bubble';

const DOT_DELAYS_MS = [0, 160, 320];

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.25, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[useStyles().dot, fadeStyle]} />;
}

/** Replaces the library's indicator, whose black dots cannot be seen in dark mode. */
export function TypingBubble(): ReactNode {
  const { t } = useTranslation();
  return (
    <AssistantBubble accessible aria-label={t('assistant.typing')}>
      <Row gap="xs">
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </AssistantBubble>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
