import Svg, { Path } from 'react-native-svg';
import { colors } from 'config/theme';

const HEIGHT = 48;
const BAR_PITCH = 8;
const BAR_WIDTH = 4;

/** Draws recent microphone `levels`, each 0..1, as bars with the newest on the right. */
export function LevelMeter({ levels }) {
  const barPaths = levels.map((level, index) => {
    const barLength = Math.max(1, level * (HEIGHT - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - barLength) / 2}v${barLength}`;
  });
  return (
    <Svg width={levels.length * BAR_PITCH} height={HEIGHT} aria-hidden>
      <Path d={barPaths.join('')} stroke={colors.accent} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
}
