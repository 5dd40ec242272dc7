import {
  area,
  bboxPolygon,
  booleanPointInPolygon,
  centroid,
  feature,
  featureCollection,
  getCoords,
  multiLineString,
  multiPolygon,
  polygon,
  polygonSmooth,
  truncate
} from '@turf/turf';
import { BELARUS_BOUNDS } from 'config/map';
import { simplifyGeometry } from '../geodata/geometry-operations';
import { extractRuns } from '../geodata/extract-runs';
import { RIVER_NAMES } from './place-names';

const MIN_LAKE_AREA_M2 = 1e6;
const TOLERANCE_KM = 0.1;

function createFeature(shape, properties) {
  return truncate(feature(simplifyGeometry(shape, TOLERANCE_KM).geometry, properties), { precision: 3 });
}

/** Keeps the segments with an end inside `border`. The map's mask hides the parts that extend beyond it. */
function clipLines(lines, border) {
  return multiLineString(
    lines.map(getCoords).flatMap(vertices => {
      const isInside = vertices.map(vertex => booleanPointInPolygon(vertex, border));
      return extractRuns(vertices, (vertex, index) => isInside[index - 1] || isInside[index] || isInside[index + 1]);
    })
  );
}

function smoothPolygons(polygons) {
  return multiPolygon(polygonSmooth(featureCollection(polygons), { iterations: 2 }).features.map(getCoords));
}

function buildLakes(waterRings) {
  const lakes = waterRings.map(ring => polygon([ring])).filter(lake => area(lake) >= MIN_LAKE_AREA_M2);
  return smoothPolygons(lakes);
}

/** Returns the areas and lines of the overview map; `kind` selects a feature's layer. */
export function buildFeatures({ border, waterRings, oblastBoundaries, urbanAreas, rivers, roads, railways }) {
  const isHighway = road => road.properties.type === 'Major Highway';
  const domesticUrbanAreas = urbanAreas.filter(urbanArea => booleanPointInPolygon(centroid(urbanArea), border));
  return featureCollection([
    createFeature(bboxPolygon(BELARUS_BOUNDS), { kind: 'land' }),
    createFeature(smoothPolygons(domesticUrbanAreas), { kind: 'urban' }),
    createFeature(buildLakes(waterRings), { kind: 'lake' }),
    ...Object.entries(RIVER_NAMES).map(([sourceName, names]) => {
      const riverParts = rivers.filter(river => river.properties.name === sourceName);
      return createFeature(clipLines(riverParts, border), { kind: 'river', ...names });
    }),
    createFeature(oblastBoundaries, { kind: 'oblastBoundary' }),
    createFeature(clipLines(railways, border), { kind: 'railway' }),
    createFeature(
      clipLines(
        roads.filter(road => !isHighway(road)),
        border
      ),
      { kind: 'road' }
    ),
    createFeature(clipLines(roads.filter(isHighway), border), { kind: 'highway' })
  ]);
}
