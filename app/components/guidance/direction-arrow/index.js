import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from 'config/theme';

/** An arrow turned `rotationDeg` clockwise from the top of the screen. `color` is a key of the theme's `colors`. */
export function DirectionArrow({ rotationDeg, size, color, testID }) {
  return (
    <View aria-hidden testID={testID} style={{ transform: [{ rotate: `${Math.round(rotationDeg)}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M24 3 40 23H29V44H19V23H8Z"
          fill={colors[color]}
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
