import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Lantern } from '../parts/lantern';
import { drawEllipse, drawPair, drawPointedArch, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { cobalt, copperShade, gold, lamplight, pastry, pistachio, teaLight, tomato, turquoise } = MATERIAL_COLORS;

const OUTER_ARCH = drawPointedArch(200, 290, 290, 290);
const MIDDLE_ARCH = drawPointedArch(200, 250, 180, 190);
const CARPETS = drawPair(200, 178, (x) => drawRectangle(x - 22, 70, 44, 124));
const CARPET_MOTIFS = drawSeries({ start: 80, step: 36, count: 3 }, (y) =>
  drawPair(200, 178, (x) => `M${x} ${y}l13 16l-13 16l-13-16z`),
);
const SHOPPERS =
  drawEllipse(190, 184, 4.5) +
  drawRoundArch(190, 222, 14, 33) +
  drawEllipse(209, 189, 4) +
  drawRoundArch(209, 222, 12, 28);

function drawSpiceMound(centerX: number, baseY: number): string {
  return `M${centerX - 27} ${baseY}l23-34q4-5 8 0l23 34z`;
}

function drawBowl(centerX: number, rimY: number): string {
  return `M${centerX - 30} ${rimY}h60q-2 20-14 22h-32q-12-2-14-22z`;
}

const BOWLS = drawPair(200, 80, (x) => drawBowl(x, 226)) + drawPair(200, 142, (x) => drawBowl(x, 238));

export function BazaarScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Path d={drawRectangle(0, 0, 400, 280)} fill={palette.near} />
      <Path d={OUTER_ARCH} fill={palette.wallShade} stroke={palette.stone} strokeWidth={14} />
      <Path d={OUTER_ARCH} fill="none" stroke={palette.accent} strokeWidth={14} strokeDasharray="16 16" />
      <Path d={MIDDLE_ARCH} fill={palette.wall} stroke={palette.stone} strokeWidth={9} />
      <Path d={MIDDLE_ARCH} fill="none" stroke={palette.accent} strokeWidth={9} strokeDasharray="11 11" />
      <Path d={drawPointedArch(200, 222, 108, 114)} fill={gold} />
      <Path d={drawPointedArch(200, 222, 64, 80)} fill={lamplight} />
      <Path d={drawRectangle(0, 220, 400, 60) + SHOPPERS} fill={palette.ink} />
      <Path d="M168 220h64l40 60H128z" fill={gold} opacity={0.7} />
      <Path d={CARPETS} fill={palette.accent} stroke={gold} strokeWidth={3} />
      <Path d={CARPET_MOTIFS} fill={palette.ink} stroke={palette.stone} strokeWidth={2.5} />
      <Path d={drawSpiceMound(120, 226)} fill={pastry} />
      <Path d={drawSpiceMound(280, 226) + drawSpiceMound(58, 238)} fill={teaLight} />
      <Path d={drawSpiceMound(342, 238)} fill={pistachio} />
      <Path d={BOWLS} fill={copperShade} stroke={gold} strokeWidth={2} />
      <Lantern palette={palette} color={turquoise} transform="translate(134 108)" />
      <Lantern palette={palette} color={tomato} transform="translate(200 74) scale(1.2)" />
      <Lantern palette={palette} color={cobalt} transform="translate(266 118)" />
    </>
  );
}
