import { memo } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { colors } from 'config/theme';
import { listDrawingPaths } from './list-drawing-paths';

const MOSS_COLOR = '#C5D6B3';

/** A decorative square tile with sides of `size` points. Without `species` it shows a neutral mushroom. */
export const SpeciesDrawing = memo(function SpeciesDrawing({ species, size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      <Rect width={100} height={100} rx={14} fill={colors.accentSurface} />
      <Ellipse cx={50} cy={87} rx={38} ry={7} fill={MOSS_COLOR} />
      {listDrawingPaths(species).map(pathProps => (
        <Path key={pathProps.transform + pathProps.d} {...pathProps} />
      ))}
      <Path d="m29 91-5-9m8 10 1-11m36 11 3-9m0 9 7-6" fill="none" stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
});
