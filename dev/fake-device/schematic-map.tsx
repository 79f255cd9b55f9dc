import { useTheme } from '@rneui/themed';
import type { Position } from '@semt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Rough outlines of Europe, Asia and the four inhabited islands, as `lng,lat` pairs. */
const LAND_OUTLINES = [
  `28,41.06 28.5,41 28.6,40.96 28.72,40.972 28.77,40.98 28.82,40.955 28.87,40.973 28.92,40.989 28.935,40.999
   28.975,41.0015 28.984,41.005 28.988,41.011 28.9865,41.0175 28.977,41.017 28.97,41.0185 28.962,41.0235
   28.952,41.031 28.936,41.048 28.946,41.062 28.942,41.049 28.957,41.035 28.965,41.031 28.968,41.025 28.975,41.0215
   28.984,41.026 29.001,41.0382 29.027,41.0468 29.036,41.054 29.039,41.062 29.046,41.067 29.0445,41.077
   29.055,41.081 29.0575,41.087 29.055,41.099 29.062,41.113 29.073,41.122 29.04,41.152 29.075,41.182 29.115,41.236
   29.04,41.255 28.9,41.275 28,41.6`,
  `30,41.14 29.3,41.225 29.16,41.222 29.086,41.177 29.074,41.16 29.08,41.142 29.096,41.13 29.097,41.117
   29.066,41.102 29.0655,41.083 29.057,41.074 29.051,41.05 29.03,41.036 29.0065,41.022 29.011,41.003 29.018,40.996
   29.0225,40.9935 29.0165,40.99 29.02,40.983 29.024,40.978 29.033,40.981 29.038,40.977 29.032,40.967 29.05,40.968
   29.093,40.951 29.12,40.925 29.19,40.885 29.25,40.87 29.27,40.81 30,40.75`,
  '29.112,40.872 29.138,40.877 29.136,40.855 29.12,40.837 29.107,40.845',
  '29.075,40.874 29.096,40.885 29.103,40.876 29.092,40.867',
  '29.051,40.882 29.067,40.887 29.071,40.877 29.058,40.873',
  '29.04,40.911 29.055,40.915 29.057,40.904 29.044,40.902',
].map((outline) =>
  outline.split(/\s+/).map((pair): Position => {
    const [lng = 0, lat = 0] = pair.split(',').map(Number);
    return { lat, lng };
  }),
);

const MAP_COLORS = {
  light: { water: '#bfdbe6', land: '#f1eadf', street: '#ffffff' },
  dark: { water: '#12222b', land: '#221e1b', street: '#312b27' },
};

const STREET_GRID = 'M0 20H150M0 66H95M40 108H150M24 0V150M95 0V108M58 20V66M128 108V150M128 0V20M62 66V150';

interface SchematicMapProps {
  polyline?: Position[];
  projectPosition: (position: Position) => { x: number; y: number };
}

/** Istanbul's shores with a decorative street pattern. */
export function SchematicMap({ polyline = [], projectPosition }: SchematicMapProps): ReactNode {
  const { theme } = useTheme();
  const { water, land, street } = MAP_COLORS[theme.mode];
  const createPathData = (positions: Position[]): string =>
    `M${positions
      .map(projectPosition)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;
  const landPathData = LAND_OUTLINES.map((outline) => `${createPathData(outline)}Z`).join('');

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="streets" width={150} height={150} patternUnits="userSpaceOnUse" patternTransform="rotate(24)">
          <Path d={STREET_GRID} stroke={street} strokeWidth={3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={water} />
      <Path d={landPathData} fill={land} stroke={land} strokeWidth={3} strokeLinejoin="round" />
      <Path d={landPathData} fill="url(#streets)" />
      {polyline.length > 1 && (
        <Path d={createPathData(polyline)} fill="none" stroke={theme.colors.accent} strokeWidth={3} />
      )}
    </Svg>
  );
}
