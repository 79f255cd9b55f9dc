import { html } from '../html';

const SHAPES = {
  houses: 'M0 90V70h14l10-8 10 8h8V64h18v10h40V66l12-8 12 8v10h150V68h16l10-7 10 7v14h170v8Z',
  galataTower: 'M68 80V38h-3v-5h3v-5L78 6l10 22v5h3v5h-3v42Z',
  mosque: 'M156 80V66a13 13 0 0 1 20-9v-5a25 25 0 0 1 23-21l1-11 1 11a25 25 0 0 1 23 21v5a13 13 0 0 1 20 9v14Z',
  minarets: 'M144 80V40h-2v-4h2V20l3-18 3 18v16h2v4h-2v40ZM250 80V40h-2v-4h2V20l3-18 3 18v16h2v4h-2v40Z',
  bridge: 'M310 72h170v3H310ZM346 36h4v48h-4ZM440 36h4v48h-4Z',
  cables: 'M310 70q26-10 38-34 47 56 94 0 12 24 38 34v2q-26-10-38-32-47 54-94 0-12 22-38 32Z',
};

export const SKYLINE = html`<svg class="skyline" aria-hidden="true">
  <pattern id="skyline" width="480" height="90" patternUnits="userSpaceOnUse">
    ${Object.values(SHAPES).map((pathData) => html`<path fill="currentColor" d="${pathData}" />`)}
  </pattern>
  <rect width="100%" height="100%" fill="url(#skyline)" />
</svg>`;
