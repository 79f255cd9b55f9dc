import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { drawEllipse, drawPair, drawRectangle, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { cobalt, coffee, copper, copperShade, crust, pastry, pistachio, porcelain, tomato } = MATERIAL_COLORS;

const CLOTH_COLUMNS = drawSeries({ start: 10, step: 40, count: 10 }, (x) => drawRectangle(x, 0, 20, 280));
const CLOTH_ROWS = drawSeries({ start: 10, step: 40, count: 7 }, (y) => drawRectangle(0, y, 400, 20));

function drawPlates(inset: number): string {
  return (
    drawEllipse(88, 66, 44 - inset) +
    drawEllipse(316, 212, 46 - inset) +
    drawEllipse(312, 62, 38 - inset) +
    drawEllipse(4, 150, 34 - inset)
  );
}

/** Draws `count` dots, evenly spaced on a circle. */
function drawDotRing(centerX: number, centerY: number, ringRadius: number, count: number, dotRadius: number): string {
  return drawSeries({ start: 0.5, step: (2 * Math.PI) / count, count }, (angle) =>
    drawEllipse(centerX + ringRadius * Math.cos(angle), centerY + ringRadius * Math.sin(angle), dotRadius),
  );
}

const PLATES = drawPlates(0);
const PLATE_RIMS = drawPlates(7);
const PAN = drawEllipse(200, 142, 72);
const EGG_WHITES = drawDotRing(200, 142, 26, 3, 20);
const YOLKS_AND_HUMMUS = drawDotRing(201, 141, 27, 3, 9) + drawEllipse(88, 66, 27);
const GREENS =
  drawDotRing(200, 142, 49, 9, 3.5) +
  drawDotRing(200, 142, 5, 3, 3) +
  drawDotRing(316, 212, 17, 7, 12) +
  drawEllipse(316, 212, 12);
const GARNISH = drawDotRing(316, 212, 16, 5, 5.5) + drawDotRing(88, 66, 5, 4, 2.6) + drawDotRing(4, 150, 11, 4, 7);
const OLIVES = drawDotRing(312, 62, 14, 6, 6) + drawEllipse(312, 62, 6);

export function MezeTableScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Path d={drawRectangle(0, 0, 400, 280)} fill={palette.wall} />
      <Path d={CLOTH_COLUMNS} fill={palette.stone} opacity={0.13} />
      <Path d={CLOTH_ROWS} fill={palette.stone} opacity={0.13} />
      <Path d={PLATES + PAN} transform="translate(-5 7)" fill={palette.ink} opacity={0.3} />
      <Path d={PLATES} fill={porcelain} />
      <Path
        d={PLATE_RIMS}
        fill="none"
        stroke={cobalt}
        strokeWidth={5}
        strokeDasharray="0.1 8.5"
        strokeLinecap="round"
      />
      <Path d={drawPair(200, 76, (x) => drawEllipse(x, 142, 14, 18))} fill="none" stroke={pastry} strokeWidth={5} />
      <Path d={PAN} fill={copper} stroke={pastry} strokeWidth={2} />
      <Path d={drawEllipse(200, 142, 61)} fill={tomato} stroke={copperShade} strokeWidth={5} />
      <Path d={EGG_WHITES} fill={porcelain} />
      <Path d={YOLKS_AND_HUMMUS} fill={pastry} />
      <Path
        d="M88 48a18 18 0 1 1-17 13M88 78a12 12 0 0 1-9-20"
        fill="none"
        stroke={crust}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d={GREENS} fill={pistachio} />
      <Path d={GARNISH} fill={tomato} />
      <Path d={OLIVES} fill={coffee} />
      <G transform="translate(92 226) rotate(32)">
        <Path d={drawEllipse(0, 8, 60, 30)} fill={palette.ink} opacity={0.3} />
        <Path d={drawEllipse(0, 0, 56, 27)} fill={pastry} stroke={crust} strokeWidth={7} />
        <Path
          d="M-38-6l20 22M-20-15l30 32M4-17l26 28M-38 6l20-22M-20 15l30-32M4 17l26-28"
          stroke={crust}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </G>
      <Path
        d="M374 100v18q0 7 6 7t6-7v-18M380 100v72"
        fill="none"
        stroke={palette.stone}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}
