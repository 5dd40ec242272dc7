import { setImmediate } from 'node:timers/promises';
import { ZOOM_LEVELS } from 'config/map';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { MAX_CONCURRENT_REQUESTS } from 'helpers/tiles/fetch-xyz-tiles';
import { viewportChanged } from 'redux-modules/map';
import {
  acceptPartialDownload,
  deleteRegion,
  dismissRegionNotice,
  downloadRegion,
  selectDisplayedStyle,
  selectDownload,
  selectReadyRegion,
  selectRegionNotice
} from 'redux-modules/region';
import { updateSetting } from 'redux-modules/settings';
import { MAX_BATCH_TILE_COUNT } from 'storage/region/write-archive';
import { installDemoRegion } from '../../dev/demo/install-demo-region';
import { runRegionDownload } from '../../dev/demo/run-region-download';
import { BUILT_IN_WALK } from '../../dev/simulation/built-in-walk';
import { FIXED_TILES } from '../fakes/tile-source';
import {
  BBOX_A,
  BBOX_B,
  expectOnlyRegion,
  launchWithRegionA,
  launchWithTileSource,
  listArchivePaths,
  queryArchive
} from '../support/regions';
import { flushPromises } from '../support/test-device';

it('writes each style to an MBTiles archive in the form that MapLibre Native reads', async () => {
  const { app, tileSource, relaunchApp } = await launchWithTileSource();
  app.store.dispatch(updateSetting('mapStyle', 'satellite'));
  expect(await runRegionDownload(app.store, BBOX_A)).toBeNull();

  const region = selectReadyRegion(app.store.getState());
  const files = await app.platform.files.listFiles('regions');
  expect(region).toMatchObject({
    bbox: BBOX_A,
    style: 'satellite',
    status: 'ready',
    sizeBytes: files[0].sizeBytes + files[1].sizeBytes,
    downloadedAt: app.platform.clock.getWallTimeMs()
  });
  for (const [style, sourceName, expectedMetadata] of [
    ['scheme', 'vector', { format: 'pbf', maxzoom: '14', attribution: 'Test vectors' }],
    ['satellite', 'raster', { format: 'png', maxzoom: '15', attribution: 'Test imagery' }]
  ]) {
    const metadataRows = await queryArchive(app, region.archives[style], 'SELECT * FROM metadata');
    expect(Object.fromEntries(metadataRows.map(Object.values))).toEqual({
      name: style,
      minzoom: '9',
      bounds: '26.895,54.298,26.905,54.302',
      ...expectedMetadata
    });
    const tiles = await queryArchive(app, region.archives[style], 'SELECT * FROM tiles ORDER BY zoom_level');
    expect(tiles).toHaveLength(tileSource.requests.filter(request => request.sourceName === sourceName).length);
    // XYZ tile 9/294/163.
    expect(tiles[0]).toMatchObject({ zoom_level: 9, tile_column: 294, tile_row: 348 });
    expect([...tiles[0].tile_data]).toEqual([...FIXED_TILES[sourceName]]);
  }
  expect(selectReadyRegion((await relaunchApp()).store.getState())).toEqual(region);
});

it('removes the row of a replaced or deleted region at once and its files at the next launch', async () => {
  const { app, relaunchApp } = await launchWithRegionA();
  await runRegionDownload(app.store, BBOX_B);
  expect(app.database.execute('SELECT west, status FROM offline_regions')).toEqual([{ west: 27.5, status: 'ready' }]);
  expect(await listArchivePaths(app)).toHaveLength(4);

  const secondApp = await relaunchApp();
  await expectOnlyRegion(secondApp, BBOX_B);
  secondApp.store.dispatch(deleteRegion());
  expect(selectReadyRegion(secondApp.store.getState())).toBeNull();
  expect(await listArchivePaths(secondApp)).toHaveLength(2);
  expect(await listArchivePaths(await relaunchApp())).toEqual([]);
});

it('bounds the requests in flight and the tiles in memory, and reports progress', async () => {
  const { app, tileSource } = await launchWithTileSource({ vectorTileUrl: '' });
  const counts = { inFlight: 0, maxInFlight: 0, written: 0, maxUnwritten: 0 };
  let lastDownload;
  app.store.subscribe(() => {
    lastDownload = selectDownload(app.store.getState()) ?? lastDownload;
  });
  app.platform.faults.setFaultSelector(kind => {
    counts.written += kind === 'INSERT INTO tiles' ? 1 : 0;
    return null;
  });
  tileSource.setInterceptor(async ({ index }) => {
    counts.inFlight += 1;
    counts.maxInFlight = Math.max(counts.maxInFlight, counts.inFlight);
    counts.maxUnwritten = Math.max(counts.maxUnwritten, index + 1 - counts.written);
    await setImmediate();
    counts.inFlight -= 1;
  });
  await runRegionDownload(app.store, [26.8, 54.25, 26.96, 54.35]);

  expect(counts.written).toBeGreaterThan(3 * MAX_BATCH_TILE_COUNT);
  expect(counts.maxInFlight).toBe(MAX_CONCURRENT_REQUESTS);
  expect(counts.maxUnwritten).toBeLessThanOrEqual(MAX_BATCH_TILE_COUNT + MAX_CONCURRENT_REQUESTS);
  expect(lastDownload).toMatchObject({ progress: 1, receivedBytes: counts.written * FIXED_TILES.raster.length });
});

it.each([204, 404])('treats status %i as an empty tile and records the highest zoom received', async status => {
  const { app, tileSource } = await launchWithTileSource();
  tileSource.setInterceptor(({ z }) => z > 13 && new Response(null, { status }));
  expect(await runRegionDownload(app.store, BBOX_A)).toBe('incomplete');
  app.store.dispatch(acceptPartialDownload());
  await flushPromises();
  const { satellite } = selectReadyRegion(app.store.getState()).archives;
  expect(await queryArchive(app, satellite, "SELECT value FROM metadata WHERE name = 'maxzoom'")).toEqual([
    { value: '13' }
  ]);
});

it('keeps no archive for a style without tiles and displays the other style', async () => {
  const { app, tileSource } = await launchWithTileSource();
  tileSource.setInterceptor(({ sourceName }) => sourceName === 'vector' && 'empty');
  await runRegionDownload(app.store, BBOX_A);
  app.store.dispatch(acceptPartialDownload());
  await flushPromises();
  await expectOnlyRegion(app, BBOX_A);
  expect(selectDisplayedStyle(app.store.getState())).toBe('satellite');
});

it('ignores a second request while a download is running', async () => {
  const { app } = await launchWithTileSource();
  const download = runRegionDownload(app.store, BBOX_A);
  app.store.dispatch(downloadRegion(BBOX_B));
  await download;
  await expectOnlyRegion(app, BBOX_A);
});

it('shows the notice outside the region, and again after a dismissal once the map has been inside', async () => {
  const { store } = (await launchWithTileSource()).app;
  function getNoticeAt(center) {
    store.dispatch(viewportChanged({ center, zoom: ZOOM_LEVELS.district, bounds: [...center, ...center] }));
    return selectRegionNotice(store.getState());
  }
  expect(getNoticeAt([26.9, 54.3])).toBe('missing');
  store.dispatch(dismissRegionNotice());
  await runRegionDownload(store, BBOX_A);
  expect(getNoticeAt([27, 54.3])).toBe('outside');
  expect(getNoticeAt([26.9, 54.3])).toBeNull();
  expect(getNoticeAt([27, 54.3])).toBe('outside');
  store.dispatch(dismissRegionNotice());
  expect(getNoticeAt([27.1, 54.3])).toBeNull();
  expect(getNoticeAt([26.9, 54.3])).toBeNull();
  expect(getNoticeAt([27, 54.3])).toBe('outside');
});

it('installs a demo region that contains the built-in walk', async () => {
  const { app, tileSource } = await launchWithTileSource();
  await installDemoRegion({ app });
  const { bbox } = selectReadyRegion(app.store.getState());
  expect(BUILT_IN_WALK.filter(fix => !isWithinBounds(fix, bbox))).toEqual([]);
  tileSource.setInterceptor(() => 'status403');
  await expect(installDemoRegion({ app })).rejects.toThrow('refused');
});
