import { createTheme, type CreateThemeOptions, type ThemeMode } from '@rneui/themed';

import { darkColors, lightColors, type Palette } from './colors';
import { typography } from './typography';

export const MIN_TOUCH_SIZE = 48;

const spacing = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 };
const radius = { small: 8, card: 16, cover: 20, full: 999 };
/** The `boxShadow` of whatever floats over content. */
const shadow = '0 6px 24px #0c0a0929';

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges into the library's.
  export interface Colors extends Palette {}

  export interface ThemeSpacing {
    xxs: number;
    xxl: number;
  }

  export interface Theme {
    radius: typeof radius;
    shadow: string;
    typography: typeof typography;
  }
}

export function createAppTheme(mode: ThemeMode): CreateThemeOptions {
  return createTheme({ mode, lightColors, darkColors, spacing, radius, shadow, typography });
}
