/** Colours that are the same in both modes, because they lie on gold or on a picture. */
const sharedColors = {
  primary: '#e1a566',
  primaryLight: '#f3cf9b',
  primaryDark: '#cd8a42',
  onPrimary: '#1f1408',
  /** The dark band of a gold card, and a progress track on it. */
  inkSurface: '#2a1c0e',
  inkTrack: '#55412a',
  qrForeground: '#000000',
  qrBackground: '#ffffff',
  onImage: '#ffffff',
  imageScrim: '#0c0a09b8',
  photoBackground: '#000000',
  transparent: '#0c0a0900',
  backdrop: '#0c0a0999',
};

export const lightColors = {
  ...sharedColors,
  background: '#ffffff',
  surface: '#f5f0ea',
  surfaceStrong: '#ebe2d6',
  floatingSurface: '#fffdfa',
  divider: '#e6ddd1',
  outline: '#94867a',
  text: '#1c1410',
  textMuted: '#675a4e',
  accent: '#8a5216',
  accentSurface: '#fbeedc',
  success: '#1d6b3c',
  successSurface: '#e3f2e7',
  warning: '#805200',
  warningSurface: '#fcf0d2',
  error: '#b0271f',
  errorSurface: '#fbe8e5',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  ...sharedColors,
  background: '#0c0a09',
  surface: '#1c1917',
  surfaceStrong: '#2c2724',
  floatingSurface: '#24201d',
  divider: '#2f2a26',
  outline: '#786f68',
  text: '#faf7f2',
  textMuted: '#b0a89f',
  accent: '#e8b378',
  accentSurface: '#2e2113',
  success: '#7ad19a',
  successSurface: '#13271b',
  warning: '#f0c35e',
  warningSurface: '#2d240e',
  error: '#f79a90',
  errorSurface: '#341715',
};

/** The text and background colours of a badge or banner. */
export const TONE_COLORS = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
