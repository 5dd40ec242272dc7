import { interpolateByZoom } from './style-expressions';

/** Returns the `type`, `layout` and `paint` of a line layer. `widthStops` alternates zooms and widths in points. */
export function createLineStyle({ color, widthStops, dashes, opacity = 1 }) {
  return {
    type: 'line',
    layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(...widthStops),
      'line-opacity': opacity,
      ...(dashes && { 'line-dasharray': dashes })
    }
  };
}
