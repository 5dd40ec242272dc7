import { MAX_REGION_BYTES, planDownload } from 'helpers/tiles/plan-download';
import { listTileSources } from 'helpers/tiles/tile-sources';
import { countTiles, getRangeBbox, iterateTiles, listTileRanges } from 'helpers/tiles/tile-ranges';
import { offsetPosition } from '../../support/routes';

const CONFIG = { vectorTileUrl: 'https://tiles.test/v/{z}/{x}/{y}', rasterTileUrl: 'https://tiles.test/r/{z}/{y}/{x}' };

function createPlan({ widthKm, heightKm = widthKm, freeBytes = 8e9, config = CONFIG }) {
  const { lat, lon } = offsetPosition({ lat: 54, lon: 26 }, { eastM: widthKm * 1000, northM: heightKm * 1000 });
  return planDownload({ bbox: [26, 54, lon, lat], config, freeBytes });
}

it.each([
  [{ widthKm: 10 }, 17],
  [{ widthKm: 30 }, 16],
  [{ widthKm: 49 }, 15],
  [{ widthKm: 30, freeBytes: 200e6 }, 15],
  [{ widthKm: 10, config: { ...CONFIG, rasterMaxZoom: '13' } }, 13],
  [{ widthKm: 10, config: { ...CONFIG, rasterMaxZoom: '' } }, 17]
])('takes the highest satellite zoom that fits: case %#', (options, expectedZoom) => {
  const plan = createPlan(options);
  expect(plan.sources.map(source => source.ranges.at(-1).zoom)).toEqual([14, expectedZoom]);
  expect(plan.estimatedBytes).toBeLessThanOrEqual(MAX_REGION_BYTES);
  expect(plan.exceededLimit).toBeNull();
});

it.each([
  [{ widthKm: 50 }, null],
  [{ widthKm: 50.2 }, 'areaLimit'],
  [{ widthKm: 3000 }, 'areaLimit'],
  [{ widthKm: 9900, heightKm: 0.2 }, 'sizeLimit'],
  [{ widthKm: 49, freeBytes: 120e6 }, 'storageFull']
])('reports for %j the exceeded limit %s', (options, expectedLimit) => {
  expect(createPlan(options).exceededLimit).toBe(expectedLimit);
});

it('lists only the styles whose URL has all three placeholders or names a PMTiles file', () => {
  const listStyles = config => listTileSources(config).map(source => source.style);
  expect(listStyles(CONFIG)).toEqual(['scheme', 'satellite']);
  expect(listStyles({ ...CONFIG, vectorTileUrl: '' })).toEqual(['satellite']);
  expect(listStyles({ vectorTileUrl: 'https://tiles.test/belarus.pmtiles' })).toEqual(['scheme']);
  expect(listStyles({ vectorTileUrl: 'https://tiles.test/{z}/{x}.pmtiles.zip' })).toEqual([]);
});

it('iterates once over each tile of ranges that cover the bbox', () => {
  const ranges = listTileRanges([26.85, 54.27, 26.95, 54.33], 9, 15);
  const keys = [...iterateTiles(ranges)].map(({ z, x, y }) => `${z}/${x}/${y}`);
  expect(keys).toHaveLength(countTiles(ranges));
  expect(new Set(keys).size).toBe(keys.length);
  for (const [west, south, east, north] of ranges.map(getRangeBbox)) {
    expect(Math.min(26.85 - west, 54.27 - south, east - 26.95, north - 54.33)).toBeGreaterThanOrEqual(0);
  }
});
