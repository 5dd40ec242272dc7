import { createLineStyle } from './create-line-style';
import { SCHEME_COLORS } from './scheme-colors';
import { matchKinds } from './style-expressions';

const MAJOR_ROAD_KINDS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const MINOR_ROAD_KINDS = ['unclassified', 'residential', 'living_street', 'service', 'pedestrian'];
const PATH_KINDS = ['path', 'footway', 'bridleway', 'cycleway', 'steps'];
const SETTLEMENT_KINDS = [
  'residential',
  'farmyard',
  'industrial',
  'commercial',
  'retail',
  'garages',
  'railway',
  'cemetery'
];
const MARSH_KINDS = ['marsh', 'swamp', 'bog', 'string_bog', 'wet_meadow'];

/** Planetiler's Shortbread profile writes `wood` where the schema says `forest`. */
const FOREST_KINDS = ['forest', 'wood'];

const matchForest = leafType => ['all', matchKinds(FOREST_KINDS), ['==', ['get', 'leaf_type'], leafType]];

/** Filters of the `land` layer by colour name, bottom to top: a stand or a clearing is often mapped over its forest. */
const LAND_FILTERS = {
  farmland: matchKinds(['farmland', 'orchard', 'vineyard', 'allotments', 'plant_nursery']),
  settlement: matchKinds(SETTLEMENT_KINDS),
  forest: matchKinds(FOREST_KINDS),
  needleleaved: matchForest('needleleaved'),
  broadleaved: matchForest('broadleaved'),
  scrub: matchKinds(['scrub', 'heath']),
  clearing: matchKinds(['grass', 'grassland', 'meadow', 'park', 'garden', 'village_green']),
  bareGround: matchKinds(['sand', 'beach', 'quarry', 'bare_rock', 'scree', 'shingle', 'landfill']),
  marsh: matchKinds(MARSH_KINDS)
};

function createFillLayer(id, sourceLayer, filter) {
  return {
    id,
    type: 'fill',
    'source-layer': sourceLayer,
    ...(filter && { filter }),
    paint: { 'fill-color': SCHEME_COLORS[id] }
  };
}

function createLineLayer(id, sourceLayer, { kinds, ...lineOptions }) {
  return {
    id,
    'source-layer': sourceLayer,
    ...(kinds && { filter: matchKinds(kinds) }),
    ...createLineStyle({ color: SCHEME_COLORS[id], ...lineOptions })
  };
}

const createStreetLayer = (id, options) => createLineLayer(id, 'streets', options);

/**
 * The scheme over Shortbread tiles, with the additions of tools/tiles/profile.lua where the tiles have them, bottom to
 * top. Tracks and paths have the highest contrast.
 */
export const SCHEME_LAYERS = [
  ...Object.entries(LAND_FILTERS).map(([id, filter]) => createFillLayer(id, 'land', filter)),
  { ...createLineLayer('forestEdge', 'land', { kinds: FOREST_KINDS, widthStops: [12, 0.4, 16, 1.4] }), minzoom: 12 },
  {
    ...createLineLayer('marshEdge', 'land', { kinds: MARSH_KINDS, widthStops: [12, 0.6, 16, 1.4], dashes: [3, 3] }),
    minzoom: 12
  },
  createLineLayer('compartment', 'forest_compartments', { color: SCHEME_COLORS.cutline, widthStops: [12, 0.4, 17, 1] }),
  createLineLayer('cutlineCasing', 'cutlines', { color: SCHEME_COLORS.trailCasing, widthStops: [12, 2.6, 17, 10] }),
  createLineLayer('cutline', 'cutlines', { widthStops: [12, 0.9, 17, 2], dashes: [9, 3] }),
  createLineLayer('stream', 'water_lines', { color: SCHEME_COLORS.waterEdge, widthStops: [11, 0.6, 17, 3] }),
  createLineLayer('river', 'water_lines', {
    kinds: ['river', 'canal'],
    color: SCHEME_COLORS.waterEdge,
    widthStops: [9, 1, 17, 12]
  }),
  createLineLayer('waterEdge', 'water_polygons', { widthStops: [10, 0.8, 16, 2.6] }),
  createFillLayer('water', 'water_polygons'),
  createFillLayer('building', 'buildings'),
  createStreetLayer('trailCasing', { kinds: ['track', ...PATH_KINDS], widthStops: [13, 2.2, 17, 6], opacity: 0.6 }),
  createStreetLayer('path', { kinds: PATH_KINDS, widthStops: [13, 0.9, 17, 2.2], dashes: [2, 1.6] }),
  createStreetLayer('track', { kinds: ['track'], widthStops: [13, 1.1, 17, 3], dashes: [6, 2] }),
  createStreetLayer('minorRoadCasing', {
    kinds: MINOR_ROAD_KINDS,
    color: SCHEME_COLORS.roadCasing,
    widthStops: [11, 1.6, 17, 11]
  }),
  createStreetLayer('roadCasing', { kinds: MAJOR_ROAD_KINDS, widthStops: [9, 2, 17, 15] }),
  createStreetLayer('minorRoad', { kinds: MINOR_ROAD_KINDS, widthStops: [11, 0.8, 17, 8.5] }),
  createStreetLayer('majorRoad', { kinds: MAJOR_ROAD_KINDS, widthStops: [9, 1.1, 17, 12.5] }),
  createStreetLayer('railway', { kinds: ['rail', 'narrow_gauge'], widthStops: [9, 1.2, 17, 5] }),
  createStreetLayer('railwayDashes', {
    kinds: ['rail', 'narrow_gauge'],
    color: SCHEME_COLORS.minorRoad,
    widthStops: [9, 0.5, 17, 3],
    dashes: [5, 5]
  })
];

/** Drawn over the imagery, where the canopy hides tracks and paths. */
export const SATELLITE_TRAIL_LAYER = createStreetLayer('satelliteTrail', {
  kinds: ['track', ...PATH_KINDS],
  color: SCHEME_COLORS.trailCasing,
  widthStops: [13, 0.8, 17, 2],
  dashes: [3, 2.5],
  opacity: 0.7
});
