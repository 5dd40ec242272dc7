import { createLineStyle } from 'helpers/map/create-line-style';
import { interpolateByZoom, matchKinds } from 'helpers/map/style-expressions';
import { OVERVIEW_COLORS } from './colors';

/** The geometry is off by up to about 2 km, which would mislead a walker, so it has faded out at this zoom. */
export const FADE_OUT_ZOOM = 14;

const FADING_OPACITY = interpolateByZoom(FADE_OUT_ZOOM - 2, 1, FADE_OUT_ZOOM, 0);

function createFillLayer(kind, color) {
  return {
    id: `overview-${kind}`,
    type: 'fill',
    maxzoom: FADE_OUT_ZOOM,
    filter: matchKinds([kind]),
    paint: { 'fill-color': color, 'fill-opacity': FADING_OPACITY }
  };
}

function createLineLayer(kind, { name = kind, minzoom = 0, ...lineOptions }) {
  return {
    id: `overview-${name}`,
    minzoom,
    maxzoom: FADE_OUT_ZOOM,
    filter: matchKinds([kind]),
    ...createLineStyle({ ...lineOptions, opacity: FADING_OPACITY })
  };
}

const { land, urban, water, river, boundary, railway, road, roadCasing } = OVERVIEW_COLORS;

/** Bottom to top. */
export const FEATURE_LAYERS = [
  { id: 'overview-land', type: 'fill', filter: matchKinds(['land']), paint: { 'fill-color': land } },
  createFillLayer('urban', urban),
  createFillLayer('lake', water),
  createLineLayer('river', { color: river, widthStops: [4, 0.8, 6, 1.4, 8, 2.6, 12, 6] }),
  createLineLayer('oblastBoundary', { color: boundary, widthStops: [4, 0.7, 7, 1.1, 10, 1.5], dashes: [4, 2, 1, 2] }),
  createLineLayer('railway', { color: railway, widthStops: [8, 0.6, 9, 1, 10, 2.4, 12, 3.4], minzoom: 8 }),
  createLineLayer('railway', {
    name: 'railwayDashes',
    color: road,
    widthStops: [10, 1.2, 12, 2],
    dashes: [6, 6],
    minzoom: 10
  }),
  createLineLayer('road', {
    name: 'roadCasing',
    color: roadCasing,
    widthStops: [5.5, 0.6, 7, 2.4, 9, 4, 12, 7],
    minzoom: 5.5
  }),
  createLineLayer('highway', {
    name: 'highwayCasing',
    color: roadCasing,
    widthStops: [4.5, 0.6, 7, 3.8, 9, 5.6, 12, 9]
  }),
  createLineLayer('road', { color: road, widthStops: [6, 0, 7, 1.3, 9, 2.4, 12, 5], minzoom: 6 }),
  createLineLayer('highway', { color: road, widthStops: [5, 0, 7, 2.4, 9, 3.8, 12, 7], minzoom: 5 })
];
