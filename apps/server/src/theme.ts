/** Semt's colours in mail and on the server's web pages. */
export const LIGHT_COLORS = {
  background: '#ffffff',
  card: '#f5f0ea',
  text: '#1c1410',
  mutedText: '#675a4e',
  accent: '#e1a566',
  onAccent: '#1f1408',
  accentText: '#8a5216',
  danger: '#b0271f',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#0c0a09',
  card: '#1c1917',
  text: '#faf7f2',
  mutedText: '#b0a89f',
  accentText: '#e8b378',
  danger: '#f79a90',
};

export const FONT_FAMILY = 'Roboto, system-ui, -apple-system, Helvetica, Arial, sans-serif';
