import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme().theme;
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
