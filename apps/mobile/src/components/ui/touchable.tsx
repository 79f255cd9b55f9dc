import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Returns a Pressable's `style`: a press dims it and, unless motion is reduced, scales it to 0.98. */
export function usePressStyle(
  style?: StyleProp<ViewStyle>,
): (state: PressableStateCallbackType) => StyleProp<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  return ({ pressed }) => [style, pressed && styles.dimmed, pressed && !isMotionReduced && styles.scaled];
}

export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return <Pressable role="button" style={usePressStyle(style)} onPress={() => onPress()} {...pressableProps} />;
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
