import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS, SCENE_PALETTES, SKYLINE_COLORS } from '@/theme/artwork-palettes';

import { Ferry } from './parts/ferry';
import { GradientPath } from './parts/gradient-path';
import { Gulls } from './parts/gulls';
import {
  BRIDGE,
  GALATA_TOWER,
  GALATA_WINDOWS,
  MOSQUE,
  MOSQUE_WINDOWS,
  ROOFTOP_WINDOWS,
  ROOFTOPS,
} from './parts/silhouettes';
import { STARS } from './parts/sky';
import { drawEllipse, drawRectangle } from './path-data';

const palette = { ...SCENE_PALETTES.sunset, isNight: true };
const { lamplight } = MATERIAL_COLORS;

const HILLS = 'M0 311V270Q70 252 150 282T290 288T400 272V311z';
const REFLECTION = 'M214 316h64M226 323h44M218 331h24m9 0h20M234 340h28M228 351h14m8 0h10';

/** Fills its parent. The lower half is near-black in both themes, for light text; `isCropped` leaves it out. */
export const Skyline = memo(function Skyline({ isCropped = false }: { isCropped?: boolean }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isCropped ? '0 135 400 225' : '0 0 400 860'}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <GradientPath d={drawRectangle(0, 0, 400, 312)} colors={SKYLINE_COLORS.sky} />
      <Path d={STARS} fill={palette.sun} opacity={0.55} />
      <Path d={drawEllipse(246, 262, 52)} fill={palette.sun} opacity={0.16} />
      <Path d={drawEllipse(246, 262, 32)} fill={palette.sun} />
      <Path d={HILLS} fill={palette.far} />
      <Path d={BRIDGE} transform="translate(290 308) scale(0.6)" fill={palette.middle} />
      <GradientPath d={drawRectangle(0, 310, 400, 550)} colors={SKYLINE_COLORS.water} />
      <G transform="translate(116 298) scale(0.98)">
        <Path d={MOSQUE + drawRectangle(-120, -1, 218, 13)} fill={palette.near} />
        <Path d={MOSQUE_WINDOWS} fill={lamplight} opacity={0.75} />
      </G>
      <G transform="translate(342 304) scale(1.1)">
        <Path d={GALATA_TOWER} fill={palette.near} />
        <Path d={GALATA_WINDOWS} fill={lamplight} />
      </G>
      <G transform="translate(200 311)">
        <Path d={ROOFTOPS} transform="scale(1 -0.8)" fill={palette.ink} opacity={0.25} />
        <Path d={ROOFTOPS} fill={palette.ink} />
        <Path d={ROOFTOP_WINDOWS} fill={lamplight} />
      </G>
      <Path d={REFLECTION} stroke={lamplight} strokeWidth={2.2} strokeLinecap="round" opacity={0.6} />
      <Ferry palette={palette} transform="translate(124 346) scale(0.4)" />
      <Gulls color={palette.sun} transform="translate(262 166) scale(0.75)" />
    </Svg>
  );
});
