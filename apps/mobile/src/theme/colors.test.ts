import { darkColors, lightColors, TONE_COLORS } from './colors';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'warning', 'error'];
const SURFACES = ['background', 'surface', 'surfaceStrong', 'floatingSurface'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'textMuted', 'accent'].map((text) => [text, background]),
  ),
  ...['primaryLight', 'primary', 'primaryDark'].map((gold) => ['onPrimary', gold]),
  ...['primaryLight', 'primary', 'onImage'].map((text) => [text, 'inkSurface']),
];

/** WCAG 2 relative luminance of `#rrggbb`. */
function calculateLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('has no text below a contrast of 4.5 in %s mode', (_mode, palette) => {
  expect(COLOR_PAIRS.filter((names) => calculateContrast(names.map((name) => palette[name])) < 4.5)).toEqual([]);
});
