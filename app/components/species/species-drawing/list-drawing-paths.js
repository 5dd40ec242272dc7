import { colors } from 'config/theme';
import { SHAPES } from './shapes';

const OUTLINE_COLOR = 'rgba(58, 38, 18, 0.5)';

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

/** Returns the props of each SVG path of `species` in a 100×100 view box, or of a neutral mushroom without one. */
export function listDrawingPaths(species) {
  const drawing = species?.drawing ?? NEUTRAL_DRAWING;
  const palette = { ...SHARED_COLORS, ...drawing.colors };
  return SHAPES[drawing.shape]
    .filter(part => palette[part.colorKey])
    .map(part => ({ d: part.d, transform: part.transform, ...getPaintProps(part, palette[part.colorKey]) }));
}
