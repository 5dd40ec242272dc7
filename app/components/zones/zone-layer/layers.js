import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { ZONE_LEVELS } from 'helpers/zones/zone-levels';

/** No road, path or track has this colour. */
const BORDER_COLOR = colors.zones.prohibited;

const BORDER_MIN_ZOOM = 9;
const LABEL_MIN_ZOOM = 12;

/** `opacities` apply at zooms 9 and 14. Imagery is dark, so it needs more tint, and a lighter one for 'prohibited'. */
const FILLS = {
  scheme: { levelColors: colors.zones, opacities: [0.34, 0.16] },
  satellite: { levelColors: { ...colors.zones, prohibited: '#E02BB0' }, opacities: [0.4, 0.32] }
};

const interpolateLinearly = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

const matchLevel = getValue => [
  'match',
  ['get', 'level'],
  ...ZONE_LEVELS.flatMap(level => [level, getValue(level)]),
  getValue(ZONE_LEVELS.at(-1))
];

export function createFillLayer(mapStyle) {
  const { levelColors, opacities } = FILLS[mapStyle];
  return {
    id: 'zones-fill',
    type: 'fill',
    beforeId: LAYER_ANCHORS.zones,
    paint: {
      'fill-color': matchLevel(level => levelColors[level]),
      'fill-opacity': interpolateLinearly(5, 0.68, 7, 0.5, 9, opacities[0], 14, opacities[1]),
      // Antialiasing would draw a hairline between neighbouring zones of one level.
      'fill-antialias': false
    }
  };
}

/** `width` applies from zoom 14. With `isInside` the line lies on the outline's left, which is the higher level. */
function createLineLayer(name, { color, width, isInside, dashes }) {
  const scaleByZoom = size => interpolateLinearly(BORDER_MIN_ZOOM, 0.4 * size, 14, size);
  return {
    id: `zone-outlines-${name}`,
    type: 'line',
    minzoom: BORDER_MIN_ZOOM,
    beforeId: LAYER_ANCHORS.zones,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': scaleByZoom(width),
      'line-offset': isInside ? scaleByZoom(-width / 2) : 0,
      ...(dashes && { 'line-dasharray': dashes })
    }
  };
}

/** Returns the layers of a border: a dark line with ticks and `getLevelName(level)` on the worse side. */
export function createBorderLayers(getLevelName) {
  return [
    createLineLayer('casing', { color: colors.surface, width: 6 }),
    createLineLayer('tickCasing', { color: colors.surface, width: 15, isInside: true, dashes: [0.44, 0.96] }),
    createLineLayer('ticks', { color: BORDER_COLOR, width: 15, isInside: true, dashes: [0, 0.1, 0.24, 1.06] }),
    createLineLayer('line', { color: BORDER_COLOR, width: 3 }),
    {
      id: 'zone-outlines-label',
      type: 'symbol',
      minzoom: LABEL_MIN_ZOOM,
      beforeId: LAYER_ANCHORS.labels,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-field': matchLevel(getLevelName),
        'text-font': MAP_FONT,
        'text-size': 14,
        'text-offset': [0, -1.9]
      },
      paint: { 'text-color': BORDER_COLOR, 'text-halo-color': colors.surface, 'text-halo-width': 2 }
    }
  ];
}
