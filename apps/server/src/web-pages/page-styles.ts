import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../theme';

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; min-height: 100dvh; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.6 ${FONT_FAMILY}; overflow-wrap: anywhere; }
header, main, nav { width: 100%; max-width: 40rem; margin: 0 auto; padding: 16px 24px; }
header { display: flex; align-items: center; justify-content: space-between; }
main { flex: 1; padding-bottom: 32px; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; font-size: 0.875rem; }
header a, nav a { display: flex; align-items: center; min-height: 48px; text-decoration: none; }
footer { background: var(--card); }
h1 { margin: 0 0 8px; font-size: 1.75rem; line-height: 1.25; }
h2 { margin: 32px 0 8px; font-size: 1.125rem; line-height: 1.4; }
p, ul { margin: 0 0 16px; }
ul { padding-left: 20px; }
li + li { margin-top: 8px; }
a, li::marker { color: var(--accentText); }
:focus-visible { outline: 2px solid var(--accentText); outline-offset: 2px; }
label { display: block; margin-bottom: 4px; font-weight: 500; }
input, .button { display: block; width: 100%; min-height: 52px; padding: 12px 16px; font: inherit; }
input { border: 1px solid var(--mutedText); border-radius: 16px; background: none; color: inherit; }
figure { margin: 0 0 16px; }
img { display: block; width: 100%; aspect-ratio: 3 / 2; margin-bottom: 4px; border-radius: 20px; object-fit: cover; }
.wordmark { font-size: 1.75rem; font-weight: 700; }
.skyline { display: block; width: 100%; height: 90px; color: var(--card); }
.muted { color: var(--mutedText); font-size: 0.875rem; }
.error { margin: 8px 0 0; color: var(--danger); }
.card { margin: 24px 0; padding: 16px 16px 1px; border-radius: 16px; background: var(--card); }
.card h2 { margin-top: 0; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips:empty { display: none; }
.chips span { padding: 4px 16px; border-radius: 999px; background: var(--card); font-size: 0.875rem; }
.button { margin: 24px 0 16px; border: 0; border-radius: 999px; font-weight: 700; text-align: center; cursor: pointer; }
.button { background: var(--accent); color: var(--onAccent); text-decoration: none; }
.button:active { transform: scale(0.98); }
.button.danger { background: var(--danger); color: var(--background); }
`;
