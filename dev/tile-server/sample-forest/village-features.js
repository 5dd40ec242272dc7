import { isNearExtent, mapCells, mapRotatedCells, rotatePoint, sampleCurve } from './geometry';
import { getNameAttributes } from './names';
import { hashCell, interpolateNumber, sampleNoise } from './noise';
import { getVillageCenter, sampleTerrain, VILLAGE_SPACING_M } from './terrain';

const FIELD_BLOCK_SIZE_M = 420;
const HOUSE_SPACING_M = 36;

/** Returns the point at `fraction` of a winding road between two villages, `offsetM` to its side. */
function getRoadPoint(from, to, fraction, offsetM = 0) {
  const x = interpolateNumber(from.x, to.x, fraction);
  const y = interpolateNumber(from.y, to.y, fraction);
  const bendM = 210 * Math.sin(Math.PI * fraction);
  const offset = offsetM / Math.hypot(to.x - from.x, to.y - from.y);
  return {
    x: x + bendM * sampleNoise(x / 1000, y / 1000, 20) - (to.y - from.y) * offset,
    y: y + bendM * sampleNoise(x / 1000, y / 1000, 21) + (to.x - from.x) * offset
  };
}

function createRoad(from, to, kind) {
  return { layer: 'streets', kind, widthM: 8, points: sampleCurve(90, fraction => getRoadPoint(from, to, fraction)) };
}

/** Returns the yards and houses along the start of the road from `center` to `neighbour`. */
function createStreetFeatures(center, neighbour) {
  const getRandom = (index, seed) => hashCell(Math.round(center.x + neighbour.y), index, seed);
  const getPoint = (alongM, offsetM) => getRoadPoint(center, neighbour, alongM / VILLAGE_SPACING_M, offsetM);
  const getAxis = (startM, lengthM, offsetM) => [getPoint(startM, offsetM), getPoint(startM + lengthM, offsetM)];
  return Array.from({ length: 10 + Math.floor(14 * getRandom(0, 22)) }, (_, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    const startM = Math.floor(index / 2) * HOUSE_SPACING_M;
    const yardDepthM = 70 + 35 * getRandom(index, 23);
    const tone = getRandom(index, 24);
    return [
      {
        layer: 'land',
        kind: 'residential',
        tone,
        widthM: yardDepthM,
        axis: getAxis(startM, 38, (side * yardDepthM) / 2)
      },
      { layer: 'buildings', tone, widthM: 9 + 5 * tone, axis: getAxis(startM + 14, 15 - 6 * tone, side * 19) },
      { layer: 'buildings', tone: 0.3, widthM: 7, axis: getAxis(startM + 12 + 14 * tone, 9, side * (36 + 9 * tone)) }
    ];
  })
    .flat()
    .filter(({ axis: [{ x, y }] }) => sampleTerrain(x, y).meadow < 0);
}

const hasSouthRoad = (column, row) => hashCell(column, row, 25) < 0.55;

export function createVillageFeatures(extent, hasDetails) {
  return mapCells(extent, { cellSize: VILLAGE_SPACING_M, margin: 1.7 * VILLAGE_SPACING_M }, (column, row) => {
    const center = getVillageCenter(column, row);
    const east = getVillageCenter(column + 1, row);
    const south = hasSouthRoad(column, row) && getVillageCenter(column, row + 1);
    const neighbours = [east, south, getVillageCenter(column - 1, row)].filter(Boolean);
    const isRoadNear = end => isNearExtent(getRoadPoint(center, end, 0.5), extent, 0.8 * VILLAGE_SPACING_M);
    return [
      { layer: 'place_labels', kind: 'village', attributes: getNameAttributes('village', column, row), point: center },
      isRoadNear(east) && createRoad(center, east, row % 2 === 0 ? 'tertiary' : 'unclassified'),
      south && isRoadNear(south) && createRoad(center, south, 'unclassified'),
      ...(hasDetails && isNearExtent(center, extent, 700)
        ? neighbours.flatMap(end => createStreetFeatures(center, end))
        : [])
    ].filter(Boolean);
  });
}

/** Each block is split into strips. The forest is drawn over the part of a strip that reaches it. */
export function createFieldFeatures(extent) {
  return mapRotatedCells(extent, FIELD_BLOCK_SIZE_M, (column, row) => {
    const isHorizontal = hashCell(column, row, 26) < 0.5;
    const getPoint = (along, across) =>
      rotatePoint({
        x: (column + (isHorizontal ? along : across)) * FIELD_BLOCK_SIZE_M,
        y: (row + (isHorizontal ? across : along)) * FIELD_BLOCK_SIZE_M
      });
    const center = getPoint(0.5, 0.5);
    const stripCount =
      sampleTerrain(center.x, center.y).farmland > -200 ? 1 + Math.floor(4 * hashCell(column, row, 27)) : 0;
    return Array.from({ length: stripCount }, (_, index) => ({
      layer: 'land',
      kind: 'farmland',
      tone: hashCell(column, row, 28 + index),
      widthM: FIELD_BLOCK_SIZE_M / stripCount - 6,
      axis: [0.01, 0.99].map(along => getPoint(along, (index + 0.5) / stripCount))
    }));
  });
}
