import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { drawRectangle, drawSeries } from '../path-data';
import type { PartProps } from '../scene-props';

const { lamplight, pastry, porcelain } = MATERIAL_COLORS;

const BODY =
  'M-104-24Q0-16 112-28L98 0H-94zM-88-42H80l8 24H-88zM-72-60H58l6 20H-72zM26-75H50l4 16H26zM-22-92H0l3 33H-22z';
const DECKS =
  'M-98-7H102L98 1H-94zM-94-44H86v3H-94zM-80-62H64v3H-80zM22-77H55v3H22zM-23-96H0l1 8H-23zM68-90h1.5v48H68zM-62-84h1.5v24H-62z';
const STRIPES = 'M-22-82H1l1 9H-22zM-103-22Q0-14 111-26l-2 4Q0-10-101-18z';
const WINDOWS =
  drawSeries({ start: -80, step: 13, count: 12 }, (x) => drawRectangle(x, -37, 9, 10)) +
  drawSeries({ start: -65, step: 13, count: 9 }, (x) => drawRectangle(x, -56, 9, 8)) +
  drawRectangle(31, -71, 17, 6);

export function Ferry({ palette, transform }: PartProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-94 0H98l-14 9H-80zM-66 13H70v3H-66zM-40 21H36v2H-40z" fill={palette.ink} opacity={0.25} />
      <Path d={BODY} fill={porcelain} />
      <Path d={STRIPES} fill={pastry} />
      <Path d={DECKS} fill={palette.ink} />
      <Path d={WINDOWS} fill={palette.isNight ? lamplight : palette.middle} stroke={palette.near} strokeWidth={0.8} />
      <Path d="M-150 2h70M-132 8h34M84 2h32" stroke={porcelain} strokeWidth={2.5} strokeLinecap="round" opacity={0.8} />
    </G>
  );
}
