import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold };

export const typography = {
  figure: { fontFamily: 'Roboto_700Bold', fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  code: { fontFamily: 'Roboto_700Bold', fontSize: 36, letterSpacing: 4 },
  display: { fontFamily: 'Roboto_700Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: 'Roboto_700Bold', fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  heading: { fontFamily: 'Roboto_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Roboto_400Regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'Roboto_500Medium', fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: 'Roboto_400Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Roboto_500Medium', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Roboto_500Medium', fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: 'Roboto_500Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof typography;
