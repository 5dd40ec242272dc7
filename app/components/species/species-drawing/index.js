import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from 'config/theme';

/** A square drawing with sides of `size` points. */
export function SpeciesDrawing({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={16} fill={colors.accentSurface} />
      <Path d="M42 48 38 84q12 6 24 0l-4-36Z" fill={colors.surface} />
      <Path d="M16 50c0-42 68-42 68 0q-34 8-68 0Z" fill={colors.outline} />
    </Svg>
  );
}
