/** Semt's colours in mail and on the server's web pages. */
export const LIGHT_COLORS = {
  background: '#ffffff',
  card: '#f5f0ea',
  text: '#1c1917',
  mutedText: '#655d57',
  accent: '#e1a566',
  onAccent: '#1c1917',
  accentText: '#8a5416',
  danger: '#b42318',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#0c0a09',
  card: '#1c1917',
  text: '#faf7f2',
  mutedText: '#b0a8a1',
  accentText: '#e1a566',
  danger: '#fda29b',
};

export const FONT_FAMILY = 'Roboto, system-ui, -apple-system, Helvetica, Arial, sans-serif';
