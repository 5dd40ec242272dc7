import { multiLineString } from '@turf/helpers';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { getMapScale } from './map-scale';

/** The grid is rebuilt when the viewport's centre enters another block of this many cells a side. */
const BLOCK_CELL_COUNT = 8;
const RADIUS_CELL_COUNT = 20;

/** Returns the numbers that define the grid around `viewport`. A cell is as long as the scale bar. */
export function getGridBlock(viewport) {
  const [lon, lat] = viewport.center;
  const cellSizeM = getMapScale(viewport).distanceM;
  // Within half a degree of the origin, a cell's width is right to 1.3% in Belarus.
  const [originLat, originLon] = [Math.round(lat), Math.round(lon)];
  const { x, y } = createLocalProjection({ lat: originLat, lon: originLon }).toPoint({ lat, lon });
  const roundToBlock = metres => Math.round(metres / cellSizeM / BLOCK_CELL_COUNT) * BLOCK_CELL_COUNT;
  return { originLat, originLon, cellSizeM, column: roundToBlock(x), row: roundToBlock(y) };
}

/** Returns the lines of a block of `getGridBlock` as one GeoJSON feature. */
export function createGridLines({ originLat, originLon, cellSizeM, column, row }) {
  const { toPosition } = createLocalProjection({ lat: originLat, lon: originLon });
  const getCorner = (columnOffset, rowOffset) =>
    toCoordinates(toPosition({ x: (column + columnOffset) * cellSizeM, y: (row + rowOffset) * cellSizeM }));
  const offsets = Array.from({ length: 2 * RADIUS_CELL_COUNT + 1 }, (_, index) => index - RADIUS_CELL_COUNT);
  return multiLineString(
    offsets.flatMap(offset => [
      [getCorner(offset, -RADIUS_CELL_COUNT), getCorner(offset, RADIUS_CELL_COUNT)],
      [getCorner(-RADIUS_CELL_COUNT, offset), getCorner(RADIUS_CELL_COUNT, offset)]
    ])
  );
}
