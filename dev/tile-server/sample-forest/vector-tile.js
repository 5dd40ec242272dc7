import { contours } from 'd3-contour';
import { fromGeojsonVt } from 'vt-pbf';
import { listFeatures } from './features';
import { getTileExtent } from './geometry';
import { sampleTerrain } from './terrain';

const TILE_EXTENT = 4096;
const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

/** The terrain is sampled beyond the tile, so that no outline is drawn along its edge. */
const CELL_COUNT = 112;
const MARGIN_CELL_COUNT = 2;
const SAMPLE_COUNT = CELL_COUNT + 2 * MARGIN_CELL_COUNT;

const LAND_COVERS = [
  { name: 'forest', layer: 'land' },
  ...['needleleaved', 'broadleaved'].map(name => ({ name, layer: 'land', tags: { kind: 'forest', leaf_type: name } })),
  { name: 'heath', layer: 'land' },
  { name: 'meadow', layer: 'land' },
  { name: 'marsh', layer: 'land' },
  { name: 'water', layer: 'water_polygons' }
];

function traceLandCovers({ left, top, size }) {
  const getOffsetM = index => ((index + 0.5 - MARGIN_CELL_COUNT) * size) / CELL_COUNT;
  const toTileUnits = cells => Math.round(((cells - MARGIN_CELL_COUNT) * TILE_EXTENT) / CELL_COUNT);
  const samples = Array.from({ length: SAMPLE_COUNT ** 2 }, (_, index) =>
    sampleTerrain(left + getOffsetM(index % SAMPLE_COUNT), top + getOffsetM(Math.floor(index / SAMPLE_COUNT)))
  );
  const tracer = contours().size([SAMPLE_COUNT, SAMPLE_COUNT]);
  return LAND_COVERS.flatMap(({ name, layer, tags = { kind: name } }) => {
    const values = samples.map(sample => sample[name]);
    return tracer.contour(values, 0).coordinates.map(rings => ({
      layer,
      tags,
      type: GEOMETRY_TYPES.polygon,
      geometry: rings.map(ring => ring.map(point => point.map(toTileUnits)).reverse())
    }));
  });
}

function getRectangleRing([from, to], widthM) {
  const scale = widthM / 2 / Math.hypot(to.x - from.x, to.y - from.y);
  const getCorner = ({ x, y }, side) => ({
    x: x + side * scale * (to.y - from.y),
    y: y - side * scale * (to.x - from.x)
  });
  return [getCorner(from, 1), getCorner(to, 1), getCorner(to, -1), getCorner(from, -1), getCorner(from, 1)];
}

function toTileFeature({ layer, kind, attributes, point, points, axis, widthM }, { left, top, size }) {
  const projectPoint = ({ x, y }) => [x - left, y - top].map(offsetM => Math.round((offsetM * TILE_EXTENT) / size));
  const tags = { ...(kind && { kind }), ...attributes };
  if (point) {
    return { layer, tags, type: GEOMETRY_TYPES.point, geometry: [projectPoint(point)] };
  }
  return points
    ? { layer, tags, type: GEOMETRY_TYPES.line, geometry: [points.map(projectPoint)] }
    : { layer, tags, type: GEOMETRY_TYPES.polygon, geometry: [getRectangleRing(axis, widthM).map(projectPoint)] };
}

/** Returns the Shortbread vector tile `{ z, x, y }` of the sample forest. */
export function encodeVectorTile(tile) {
  const extent = getTileExtent(tile);
  const features = [...traceLandCovers(extent), ...listFeatures(extent).map(feature => toTileFeature(feature, extent))];
  const layers = {};
  for (const feature of features) {
    layers[feature.layer] ??= { features: [] };
    layers[feature.layer].features.push(feature);
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
