import { makeStyles, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

/** `label` is what a screen reader says. */
export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, color = 'text', background = 'surface', isDisabled = false } = props;
  const styles = useStyles();
  const { colors } = useTheme().theme;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.45 },
}));
