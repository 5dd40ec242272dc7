// A shape is an array of parts in a 100×100 view box, back to front. Each part names a key of the species'
// `drawing.colors` and is drawn only when the species defines that key, so one shape serves many species.

/** An outlined area. */
export const createSolid = (colorKey, d) => ({ colorKey, d, isOutlined: true });

/** An area without an outline. */
export const createPatch = (colorKey, d) => ({ colorKey, d });

/** Round-capped strokes; `h.1` draws a dot. */
export const createLines = (colorKey, strokeWidth, d) => ({ colorKey, d, strokeWidth });

/** Applies the SVG `transform` after each part's own. */
export function transformParts(transform, parts) {
  return parts.map(part => ({ ...part, transform: `${transform} ${part.transform ?? ''}`.trim() }));
}

export function createEllipsePath(centerX, centerY, radiusX, radiusY) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}
