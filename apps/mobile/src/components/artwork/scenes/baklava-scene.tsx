import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Lantern } from '../parts/lantern';
import { Tabletop } from '../parts/tabletop';
import { TeaGlass } from '../parts/tea-glass';
import { drawEllipse, drawPointedArch, drawRectangle, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { crust, gold, pastry, pistachio, porcelain, porcelainShade, rose } = MATERIAL_COLORS;

const NICHE = drawPointedArch(200, 230, 250, 216);
const TILES = drawSeries({ start: 0, step: 40, count: 7 }, (y) =>
  drawSeries({ start: 0, step: 40, count: 11 }, (x) => `M${x} ${y}q4 16 20 20q-16 4-20 20q-4-16-20-20q16-4 20-20z`),
);

/** Repeats a shape, given relative to a slice's left corner, for the slices in one tier. */
function drawTier(sliceCount: number, shape: string): string {
  return drawSeries({ start: -25 * sliceCount, step: 50, count: sliceCount }, (x) => `M${x} 0${shape}`);
}

function BaklavaTier({ sliceCount, transform }: { sliceCount: number; transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={drawTier(sliceCount, 'm1 0h48v19l-24 9l-24-9z')} fill={crust} />
      <Path
        d={drawTier(
          sliceCount,
          'q10-10 25-13q15 3 25 13l-25 9zm1 2l24 9l24-9v2l-24 9l-24-9zm0 4l24 9l24-9v1.5l-24 9l-24-9z',
        )}
        fill={pastry}
      />
      <Path
        d={drawTier(
          sliceCount,
          'm1 12l24 9l24-9v3l-24 9l-24-9zm16-15l4-3l3 3l-4 2zm8-4l4-1l2 3l-4 1zm1 6l5-2l2 3l-5 2z',
        )}
        fill={pistachio}
      />
    </G>
  );
}

export function BaklavaScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Path d={drawRectangle(0, 0, 400, 280)} fill={palette.wall} />
      <Path d={TILES} fill={palette.stone} opacity={0.22} />
      <Path d={NICHE} fill={palette.near} stroke={gold} strokeWidth={4} />
      <Lantern palette={palette} color={palette.accent} transform="translate(200 62) scale(0.8)" />
      <Tabletop palette={palette} />
      <Path d={drawEllipse(180, 238, 62, 8)} fill={palette.ink} opacity={0.2} />
      <Path d="M176 198h20q-4 26 22 36q-32 9-64 0q26-10 22-36z" fill={porcelainShade} />
      <Path d={drawEllipse(186, 190, 92, 15)} fill={porcelain} stroke={gold} strokeWidth={2.5} />
      <BaklavaTier sliceCount={3} transform="translate(186 170)" />
      <BaklavaTier sliceCount={2} transform="translate(186 143)" />
      <BaklavaTier sliceCount={1} transform="translate(186 116)" />
      <TeaGlass palette={palette} transform="translate(298 240) scale(0.75)" />
      <Path d="M78 228h22v20H78zM104 236h22v20h-22z" fill={rose} stroke={rose} strokeWidth={3} strokeLinejoin="round" />
      <Path d="M76 230l5-7h17l4 7zM102 238l5-7h17l4 7z" fill={porcelain} />
    </>
  );
}
