import { mapCells, sampleCurve } from './geometry';
import { getNameAttributes } from './names';
import { hashCell, sampleFractalNoise } from './noise';
import { getLake, getRiverY, RIVER_SPACING_M, VILLAGE_SPACING_M } from './terrain';

const STREAM_LENGTH_M = 2300;

/** Returns a stream that joins river `riverIndex` at `mouthX`, from the south when `direction` is 1. */
function createStream(riverIndex, mouthX, direction) {
  const mouthY = getRiverY(riverIndex, mouthX);
  const getBendM = y => 260 * sampleFractalNoise(mouthX, y, 800, 60);
  const points = sampleCurve(130, fraction => {
    const y = mouthY + direction * fraction * STREAM_LENGTH_M;
    return { x: mouthX + getBendM(y) - getBendM(mouthY) + 500 * fraction ** 2, y };
  });
  return { layer: 'water_lines', kind: 'stream', widthM: 2.5, points };
}

function createRiverFeatures(column, riverIndex, hasDetails) {
  const points = sampleCurve(hasDetails ? 560 : 110, fraction => {
    const x = (column + fraction) * RIVER_SPACING_M;
    return { x, y: getRiverY(riverIndex, x) };
  });
  const streams = [-1, 1, -1, 1].map((direction, index) => {
    const fraction = 0.04 + (index + 0.2 * hashCell(column, riverIndex, 61 + index)) / 4;
    return createStream(riverIndex, (column + fraction) * RIVER_SPACING_M, direction);
  });
  return [
    { layer: 'water_lines', kind: 'river', widthM: 13, points },
    { layer: 'water_lines_labels', kind: 'river', attributes: getNameAttributes('river', riverIndex, 0), points },
    ...(hasDetails ? streams : [])
  ];
}

/** Returns the label of a cell's lake and the stream that feeds it. */
function createLakeFeatures(column, row) {
  const point = getLake(column, row);
  const points = sampleCurve(110, fraction => ({
    x: point.x - 1000 * fraction + 45 * sampleFractalNoise(fraction, column, 0.12, 65),
    y: point.y - 620 * fraction + 110 * sampleFractalNoise(fraction, row, 0.2, 66)
  }));
  const attributes = getNameAttributes('lake', column, row);
  return point.radius > 0
    ? [
        { layer: 'water_polygons_labels', kind: 'water', attributes, point },
        { layer: 'water_lines', kind: 'stream', widthM: 2.5, points }
      ]
    : [];
}

export function createWaterFeatures(extent, hasDetails) {
  return [
    ...mapCells(extent, { cellSize: RIVER_SPACING_M, margin: 1200 }, (column, row) =>
      createRiverFeatures(column, row, hasDetails)
    ),
    ...(hasDetails ? mapCells(extent, { cellSize: VILLAGE_SPACING_M, margin: 1000 }, createLakeFeatures) : [])
  ];
}
