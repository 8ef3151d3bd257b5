import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

export const LEAF_PATH = 'M27.5 20.5C26.5 10.5 33 4 44 4C44.5 14.5 38 21.5 27.5 20.5Z';
const RING_PATH = 'M20 12.6A14.5 14.5 0 1 0 35.9 28.5';

/** The logo's paths in a 48 × 48 coordinate system, for use inside an `Svg`. */
export function LogoPaths({ transform }: { transform?: string }) {
  const { colors } = useUnistyles().theme;
  return (
    <G transform={transform}>
      <Path
        d={RING_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d={LEAF_PATH} fill={colors.leaf} stroke="none" />
    </G>
  );
}

export function Logo({ size = 34 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <LogoPaths />
      </Svg>
    </View>
  );
}
