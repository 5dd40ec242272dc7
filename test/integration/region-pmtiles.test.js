import { TileType } from 'pmtiles';
import { MAX_RANGE_BYTES } from 'helpers/tiles/fetch-pmtiles';
import { countTiles, listTileRanges } from 'helpers/tiles/tile-ranges';
import { selectDownload, selectReadyRegion } from 'redux-modules/region';
import { runRegionDownload } from '../../dev/demo/run-region-download';
import { createPmtilesFile, createVectorTile, FIXED_TILES } from '../fakes/tile-source';
import { BBOX_A, expectOnlyRegion, launchWithTileSource, queryArchive } from '../support/regions';

const FILE_URL = 'https://static.test/belarus.PMTiles?version=2';
const FILE_BOUNDS = [26.7, 54.2, 27.1, 54.4];
const BBOX = [26.8, 54.25, 27, 54.35];

const createNamedTile = ({ z, x, y }) => createVectorTile(`${z}/${x}/${y}`.padEnd(600));
const FILE = { bytes: createPmtilesFile({ bounds: FILE_BOUNDS }, createNamedTile), etag: '"first"' };
const IMAGERY_BYTES = createPmtilesFile({ bounds: FILE_BOUNDS, tileType: TileType.Png }, () => FIXED_TILES.raster);

afterEach(() => jest.useRealTimers());

async function launchWithFile(file, configOverrides = { vectorTileUrl: FILE_URL, rasterTileUrl: '' }) {
  const context = await launchWithTileSource(configOverrides);
  context.tileSource.setFile(FILE_URL, file);
  return context;
}

const listTiles = (app, style) =>
  queryArchive(app, selectReadyRegion(app.store.getState()).archives[style], 'SELECT * FROM tiles');

it('stores each tile of a 50 km square, from several leaf directories, with few requests of bounded size', async () => {
  const bbox = [26.5, 54, 27.26, 54.45];
  const bytes = createPmtilesFile({ bounds: [26, 53.8, 27.8, 54.6] }, createNamedTile);
  const { app, tileSource } = await launchWithFile({ bytes });
  expect(await runRegionDownload(app.store, bbox)).toBeNull();

  const tiles = await listTiles(app, 'scheme');
  const isMisplaced = ({ zoom_level: z, tile_column: x, tile_row: row, tile_data: data }) =>
    Buffer.compare(data, createNamedTile({ z, x, y: 2 ** z - 1 - row })) !== 0;
  expect(tiles).toHaveLength(countTiles(listTileRanges(bbox, 9, 14)));
  expect(tiles.filter(isMisplaced)).toEqual([]);
  const ranges = tileSource.requests.map(({ headers }) => headers.Range.match(/\d+/g));
  expect(ranges.length).toBeLessThan(tiles.length / 15);
  expect(Math.max(...ranges.map(([start, end]) => end - start))).toBeLessThan(MAX_RANGE_BYTES);
});

it('accepts imagery with repeated tiles that ends below RASTER_MAX_ZOOM, beside a scheme of single tiles', async () => {
  const { app } = await launchWithFile({ bytes: IMAGERY_BYTES }, { rasterTileUrl: FILE_URL, rasterMaxZoom: '17' });
  expect(await runRegionDownload(app.store, BBOX)).toBeNull();
  expect(await listTiles(app, 'satellite')).toHaveLength((await listTiles(app, 'scheme')).length);
});

it('asks about an area that is half outside the file, and refuses one that is wholly outside', async () => {
  const { store } = (await launchWithFile(FILE)).app;
  expect(await runRegionDownload(store, [26.9, 54.25, 27.3, 54.35])).toBe('incomplete');
  expect(selectDownload(store.getState()).partialResult.gaps).toEqual([
    { style: 'scheme', percent: expect.closeTo(50, -1) }
  ]);
  expect(await runRegionDownload(store, [30, 52, 30.1, 52.1])).toBe('noTiles');
});

const replaceFile = file => tileSource => void tileSource.setFile(FILE_URL, file);

it.each([
  ['ignores Range', 0, () => 'rangeIgnored', 'rangeIgnored'],
  ['sends a login page', 0, () => 'captivePortal', 'invalidTile'],
  ['sends a short header', 0, () => 'truncated', 'truncated'],
  ['sends short tile data', 2, () => 'truncated', 'truncated'],
  ['holds half of the file', 0, replaceFile({ bytes: FILE.bytes.subarray(0, 100000) }), 'truncated'],
  ['gets a file of the same size', 2, replaceFile({ ...FILE, etag: '"second"' }), 'fileChanged'],
  ['gets a smaller file', 1, replaceFile({ ...FILE, bytes: IMAGERY_BYTES }), 'fileChanged'],
  ['has no file', 0, replaceFile(null), 'fileMissing'],
  ['holds imagery', 0, replaceFile({ bytes: IMAGERY_BYTES }), 'unsupportedFile'],
  ['holds another format', 0, replaceFile({ bytes: Buffer.from('SQLite format 3') }), 'unsupportedFile']
])('keeps the old region when the host %s from request %i', async (description, firstIndex, applyFault, reason) => {
  const { app, tileSource } = await launchWithFile(FILE);
  await runRegionDownload(app.store, BBOX_A);
  tileSource.requests.length = 0;
  tileSource.setInterceptor(({ index }) => index >= firstIndex && applyFault(tileSource));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const download = runRegionDownload(app.store, BBOX);
  await jest.advanceTimersByTimeAsync(20000);
  expect(await download).toBe(reason);
  await expectOnlyRegion(app, BBOX_A);
});

it('aborts a response that ignores Range before its body ends', async () => {
  const { app, tileSource } = await launchWithFile(FILE);
  tileSource.setInterceptor(() => new Response(new ReadableStream()));
  expect(await runRegionDownload(app.store, BBOX)).toBe('rangeIgnored');
  expect(tileSource.requests.map(request => request.signal.aborted)).toEqual([true]);
});
