import { hashCell, sampleFractalNoise, sampleNoise } from './noise';

/** Villages stand near the nodes of this grid, roads follow its edges and lakes lie inside its cells. */
export const VILLAGE_SPACING_M = 3800;
export const RIVER_SPACING_M = 2 * VILLAGE_SPACING_M;

const VILLAGE_GRID_OFFSET = { x: -750, y: 950 };
const RIVER_OFFSET_M = 1650;

/** In view from the built-in walk. */
const DEMO_LAKE = { x: 520, y: 230, radius: 105 };

const getJitter = (column, row, seed, rangeM) => (hashCell(column, row, seed) - 0.5) * rangeM;
const computeLength = (x, y) => Math.sqrt(x * x + y * y);

export function getVillageCenter(column, row) {
  return {
    x: VILLAGE_GRID_OFFSET.x + column * VILLAGE_SPACING_M + getJitter(column, row, 1, 1700) - getJitter(0, 0, 1, 1700),
    y: VILLAGE_GRID_OFFSET.y + row * VILLAGE_SPACING_M + getJitter(column, row, 2, row % 2 === 0 ? 400 : 1700)
  };
}

const getValleyY = (riverIndex, x) =>
  RIVER_OFFSET_M +
  riverIndex * RIVER_SPACING_M -
  1500 * Math.sin(x / 4600 + 2.1 * riverIndex) +
  330 * sampleNoise(x / 1500, riverIndex, 3);

export function getRiverY(riverIndex, x) {
  const meanderPhase = x / 65 + 3 * sampleNoise(x / 420, riverIndex, 4);
  return getValleyY(riverIndex, x) + (50 + 35 * sampleNoise(x / 300, riverIndex, 5)) * Math.sin(meanderPhase);
}

function computeVillageDistance(x, y, column, row) {
  let distance = Infinity;
  for (let corner = 0; corner < 4; corner += 1) {
    const center = getVillageCenter(column + (corner & 1), row + (corner >> 1));
    distance = Math.min(distance, computeLength(0.7 * (x - center.x), y - center.y));
  }
  return distance;
}

/** Returns `{ x, y, radius }` for a cell of the village grid; a negative `radius` means that it has no lake. */
export function getLake(column, row) {
  if (column === 0 && row === -1) {
    return DEMO_LAKE;
  }
  return {
    x: VILLAGE_GRID_OFFSET.x + (column + 0.5) * VILLAGE_SPACING_M + getJitter(column, row, 6, 900),
    y: VILLAGE_GRID_OFFSET.y + (row + 0.5) * VILLAGE_SPACING_M + getJitter(column, row, 7, 900),
    radius: hashCell(column, row, 8) < 0.45 ? 170 + 200 * hashCell(column, row, 9) : -1000
  };
}

/** Returns the approximate distance in metres to the edge of each land cover, positive inside it. */
export function sampleTerrain(x, y) {
  const column = Math.floor((x - VILLAGE_GRID_OFFSET.x) / VILLAGE_SPACING_M);
  const row = Math.floor((y - VILLAGE_GRID_OFFSET.y) / VILLAGE_SPACING_M);
  const edgeNoise = sampleFractalNoise(x, y, 520, 10);
  const patchNoise = sampleFractalNoise(x, y, 210, 13);
  const wetness = sampleFractalNoise(x, y, 1100, 11);
  const villageDistance = computeVillageDistance(x, y, column, row);
  const valleyDistance = Math.abs(y - getValleyY(Math.round((y - RIVER_OFFSET_M) / RIVER_SPACING_M), x));
  const lake = getLake(column, row);

  const water = lake.radius + 170 * edgeNoise - computeLength(x - lake.x + 0.3 * (y - lake.y), 0.8 * (y - lake.y));
  const valley = 170 + 110 * edgeNoise - valleyDistance;
  const fieldRadius = 520 + 330 * edgeNoise + 500 * Math.max(0, sampleNoise(x / 5000, y / 5000, 12));
  const farmland = fieldRadius - villageDistance;
  const glade = 120 * (-patchNoise - 0.2 * edgeNoise - 0.55);
  const marsh = Math.min(
    Math.max(600 * (wetness - 0.42), water + 50 + 300 * wetness) + 50 * patchNoise,
    -farmland - 100
  );
  const forest = -Math.max(water, marsh, farmland, valley, glade);
  const coniferShare = sampleNoise(x / 640, y / 640, 14) + 0.25 * patchNoise;
  return {
    needleleaved: Math.min(400 * (coniferShare - 0.15), forest),
    broadleaved: Math.min(400 * (-coniferShare - 0.3), forest),
    water,
    marsh,
    farmland,
    heath: Math.min(120 * (patchNoise - 0.36), forest),
    meadow: Math.max(valley, Math.min(glade, -farmland)),
    forest
  };
}
