import { useTheme } from '@rneui/themed';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Gulls } from './parts/gulls';
import { GALATA_TOWER, GALATA_WINDOWS, MOSQUE, MOSQUE_WINDOWS, ROOFTOPS } from './parts/silhouettes';
import { drawEllipse } from './path-data';

/** Fills the bottom right of a gold surface. It uses only the gradient's colours, so text on it keeps its contrast. */
export const SkylineWatermark = memo(function SkylineWatermark(): ReactElement {
  const { primaryLight, primaryDark } = useTheme().theme.colors;
  return (
    <Svg width={400} height={130} viewBox="0 0 400 130" style={styles.watermark} aria-hidden>
      <Path d={drawEllipse(340, 92, 62)} fill={primaryLight} opacity={0.3} />
      <Path d={drawEllipse(340, 92, 42)} fill={primaryLight} opacity={0.75} />
      <G transform="translate(272 130) scale(0.66)">
        <Path d={MOSQUE} fill={primaryDark} />
        <Path d={MOSQUE_WINDOWS} fill={primaryLight} />
      </G>
      <G transform="translate(362 130) scale(0.6)">
        <Path d={GALATA_TOWER} fill={primaryDark} />
        <Path d={GALATA_WINDOWS} fill={primaryLight} />
      </G>
      <Path d={ROOFTOPS} transform="translate(310 130) scale(0.6)" fill={primaryDark} />
      <Gulls color={primaryDark} transform="translate(250 42) scale(0.4)" />
    </Svg>
  );
});

const styles = StyleSheet.create({ watermark: { position: 'absolute', right: 0, bottom: 0 } });
