import { mapCells, mapRotatedCells, rotatePoint, sampleCurve, splitLine } from './geometry';
import { getNameAttributes } from './names';
import { hashCell, interpolateNumber, sampleNoise } from './noise';
import { sampleTerrain } from './terrain';

const COMPARTMENT_SIZE_M = 1060;
const PATH_SPACING_M = 370;
const LOCALITY_SPACING_M = 1400;

const isInForest = ({ x, y }) => sampleTerrain(x, y).forest > 45;

function isWalkable({ x, y }) {
  const { water, marsh, farmland, meadow } = sampleTerrain(x, y);
  return water < -12 && marsh < 0 && farmland < 10 && meadow < 70;
}

/** Returns the track and the cutline on two sides of a forest compartment, its number and its clear cuts. */
function createCompartmentFeatures(column, row) {
  const getPoint = (u, v) => rotatePoint({ x: (column + u) * COMPARTMENT_SIZE_M, y: (row + v) * COMPARTMENT_SIZE_M });
  const lines = [
    { layer: 'streets', kind: 'track', points: sampleCurve(50, fraction => getPoint(fraction, 0)) },
    { layer: 'cutlines', points: sampleCurve(50, fraction => getPoint(0, fraction)) }
  ].flatMap(line => splitLine({ ...line, widthM: 4 }, isWalkable));
  const attributes = { ref: String(1 + (column & 7) + 8 * (row & 15)) };
  const label = { layer: 'forest_compartment_labels', attributes, point: getPoint(0.5, 0.5) };
  const clearCuts = [0.08, 0.38, 0.72].map((u, index) => {
    const tone = hashCell(column, row, 40 + index);
    const v = 0.01 + 0.68 * hashCell(column, row, 44 + index);
    const axis = [getPoint(u, v), getPoint(u, v + 0.13 + 0.15 * tone)];
    return { layer: 'land', kind: index === 0 ? 'grass' : 'scrub', tone, widthM: 130 - 60 * tone, axis };
  });
  return [
    ...lines,
    ...(isInForest(label.point) ? [label] : []),
    ...clearCuts.filter(({ tone, axis }) => tone < 0.7 && axis.every(isInForest))
  ];
}

function getPathJunction(column, row) {
  return {
    x: (column + 0.8 * hashCell(column, row, 50)) * PATH_SPACING_M,
    y: (row + 0.8 * hashCell(column, row, 51)) * PATH_SPACING_M
  };
}

function createPaths(column, row) {
  const from = getPathJunction(column, row);
  return [getPathJunction(column + 1, row), getPathJunction(column, row + 1)]
    .filter((to, index) => hashCell(column, row, 52 + index) < 0.62)
    .flatMap(to => {
      const points = sampleCurve(30, fraction => {
        const x = interpolateNumber(from.x, to.x, fraction);
        const y = interpolateNumber(from.y, to.y, fraction);
        const getBendM = seed => 48 * sampleNoise(x / 260, y / 260, seed) + 7 * sampleNoise(x / 70, y / 70, seed);
        return { x: x + getBendM(54), y: y + getBendM(55) };
      });
      return splitLine({ layer: 'streets', kind: 'path', widthM: 1.2, points }, isWalkable);
    });
}

function createLocalityLabels(column, row) {
  const point = {
    x: (column + hashCell(column, row, 56)) * LOCALITY_SPACING_M,
    y: (row + hashCell(column, row, 57)) * LOCALITY_SPACING_M
  };
  const attributes = getNameAttributes('locality', column, row);
  return isInForest(point) ? [{ layer: 'place_labels', kind: 'locality', attributes, point }] : [];
}

export function createForestFeatures(extent) {
  return [
    ...mapRotatedCells(extent, COMPARTMENT_SIZE_M, createCompartmentFeatures),
    ...mapCells(extent, { cellSize: PATH_SPACING_M, margin: PATH_SPACING_M }, createPaths),
    ...mapCells(extent, { cellSize: LOCALITY_SPACING_M, margin: 0 }, createLocalityLabels)
  ];
}
