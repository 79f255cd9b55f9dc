import { Button as ElementsButton, makeStyles, useTheme } from '@rneui/themed';
import { Children, type Component, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { GoldGradient } from './gold-gradient';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { usePressStyle } from './touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceStrong' },
  destructive: { foreground: 'error', background: 'errorSurface' },
  plain: { foreground: 'accent', background: 'transparent' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];
  const backgroundStyle = { backgroundColor: colors[background] };

  return (
    <ElementsButton
      aria-label={accessibilityLabel}
      loading={isLoading}
      loadingProps={{ color: colors[foreground] }}
      disabled={isDisabled}
      // The library types this prop as a class, but renders any component.
      ViewComponent={variant === 'primary' ? (GoldGradient as unknown as typeof Component) : undefined}
      style={usePressStyle()}
      containerStyle={[styles.container, style]}
      buttonStyle={[styles.button, backgroundStyle]}
      disabledStyle={[styles.disabled, backgroundStyle]}
      onPress={() => onPress()}
    >
      {icon && !isLargeText && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </ElementsButton>
  );
}

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <Row wrap>{Children.map(children, (button) => button && <View style={styles.rowItem}>{button}</View>)}</Row>;
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  container: { borderRadius: radius.card, maxWidth: '100%' },
  button: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
}));
