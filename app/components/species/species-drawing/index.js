import { memo } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { colors } from 'config/theme';
import { SHAPES } from './shapes';

const OUTLINE_COLOR = 'rgba(58, 38, 18, 0.5)';
const MOSS_COLOR = '#C5D6B3';

const SHARED_COLORS = {
  shade: 'rgba(58, 30, 8, 0.13)',
  highlight: 'rgba(255, 255, 255, 0.25)',
  texture: 'rgba(58, 38, 18, 0.32)',
  wood: '#7C6248',
  cutWood: '#D9BF94'
};

/** Uncoloured, so that it suggests no species. */
const NEUTRAL_DRAWING = {
  shape: 'convex',
  colors: { cap: colors.accentSurface, underside: colors.accentSurface, stem: colors.accentSurface }
};

function getPaintProps({ strokeWidth, isOutlined }, color) {
  return strokeWidth
    ? { fill: 'none', stroke: color, strokeWidth }
    : { fill: color, stroke: isOutlined ? OUTLINE_COLOR : 'none' };
}

/** A decorative square tile with sides of `size` points. Without `species` it shows a neutral mushroom. */
export const SpeciesDrawing = memo(function SpeciesDrawing({ species, size }) {
  const drawing = species?.drawing ?? NEUTRAL_DRAWING;
  const palette = { ...SHARED_COLORS, ...drawing.colors };
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      <Rect width={100} height={100} rx={14} fill={colors.accentSurface} />
      <Ellipse cx={50} cy={87} rx={38} ry={7} fill={MOSS_COLOR} />
      {SHAPES[drawing.shape]
        .filter(part => palette[part.colorKey])
        .map(part => (
          <Path
            key={part.transform + part.d}
            d={part.d}
            transform={part.transform}
            {...getPaintProps(part, palette[part.colorKey])}
          />
        ))}
      <Path d="m29 91-5-9m8 10 1-11m36 11 3-9m0 9 7-6" fill="none" stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
});
