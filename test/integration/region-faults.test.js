import { rmSync, statSync, truncateSync } from 'node:fs';
import { MAX_CONCURRENT_REQUESTS } from 'helpers/tiles/fetch-xyz-tiles';
import {
  acceptPartialDownload,
  discardDownload,
  dismissRegionNotice,
  downloadRegion,
  selectDownload,
  selectReadyRegion,
  selectRegionNotice
} from 'redux-modules/region';
import { runRegionDownload } from '../../dev/demo/run-region-download';
import { FIXED_TILES } from '../fakes/tile-source';
import { BBOX_A, BBOX_B, expectOnlyRegion, launchWithRegionA, listArchivePaths } from '../support/regions';
import { flushPromises } from '../support/test-device';

afterEach(() => jest.useRealTimers());

/** Asserts the failure and that region A is intact, before and after a relaunch. Resolves to the new process. */
async function expectFailure({ app, relaunchApp }, failureReason) {
  expect(selectDownload(app.store.getState())).toMatchObject({ status: 'failed', failureReason });
  await expectOnlyRegion(app, BBOX_A);
  const nextApp = await relaunchApp();
  expect(selectDownload(nextApp.store.getState())).toMatchObject({ status: 'failed', failureReason });
  await expectOnlyRegion(nextApp, BBOX_A);
  return nextApp;
}

it.each([
  ['status403', 'refused'],
  ['overloaded', 'serverBusy'],
  ['stalled', 'unreachable'],
  ['offline', 'unreachable'],
  ['captivePortal', 'invalidTile'],
  ['truncated', 'damagedTile']
])('keeps the old region when the server is %s at any stage, and succeeds on retry', async (fault, failureReason) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const context = await launchWithRegionA();
  for (const failingZoom of [9, 14]) {
    context.tileSource.setInterceptor(({ z }) => z >= failingZoom && fault);
    const download = runRegionDownload(context.app.store, BBOX_B);
    await jest.advanceTimersByTimeAsync(20000);
    await download;
    context.app = await expectFailure(context, failureReason);
  }
  expect(context.tileSource.requests.every(request => request.signal.aborted)).toBe(true);

  const { store } = context.app;
  context.tileSource.setInterceptor(() => null);
  expect(await runRegionDownload(store, selectDownload(store.getState()).bbox)).toBeNull();
  await expectOnlyRegion(await context.relaunchApp(), BBOX_B);
});

describe.each([
  [
    'the server answers 404 after 12 of the 15 scheme tiles',
    ({ index }) => index >= 12 && new Response(null, { status: 404 }),
    'incomplete',
    [
      { style: 'scheme', percent: 75 },
      { style: 'satellite', percent: 100 }
    ]
  ],
  ['only the imagery fails', ({ z }) => z === 15 && 'status403', 'refused', []]
])('when %s', (description, interceptor, failureReason, gaps) => {
  async function downloadPartialResult() {
    const context = await launchWithRegionA();
    context.tileSource.setInterceptor(interceptor);
    expect(await runRegionDownload(context.app.store, BBOX_B)).toBe(failureReason);
    const state = context.app.store.getState();
    expect(selectDownload(state).partialResult).toEqual({ gaps, isSchemeOnly: true });
    expect(selectReadyRegion(state)).toEqual(context.regionA);
    return context;
  }

  it('replaces the old region only once the user accepts the result', async () => {
    const { app, relaunchApp } = await downloadPartialResult();
    app.store.dispatch(dismissRegionNotice());
    app.store.dispatch(acceptPartialDownload());
    await flushPromises();
    expect(Object.keys(selectReadyRegion(app.store.getState()).archives)).toEqual(['scheme']);
    await expectOnlyRegion(await relaunchApp(), BBOX_B);
  });

  it('keeps the old region when the user declines', async () => {
    const { app } = await downloadPartialResult();
    app.store.dispatch(discardDownload());
    await flushPromises();
    await expectOnlyRegion(app, BBOX_A);
  });

  it('keeps the old region and reports the cause after a kill', async () => {
    const app = await (await downloadPartialResult()).relaunchApp();
    expect(selectDownload(app.store.getState())).toMatchObject({ status: 'failed', failureReason });
    await expectOnlyRegion(app, BBOX_A);
  });
});

it('shows a failure after a closed notice and across launches, until it has been seen', async () => {
  const { app, tileSource, relaunchApp } = await launchWithRegionA();
  app.store.dispatch(dismissRegionNotice());
  tileSource.setInterceptor(() => 'status403');
  await runRegionDownload(app.store, BBOX_B);
  expect(selectRegionNotice(app.store.getState())).toBe('failed');
  const { store } = await relaunchApp();
  expect(selectRegionNotice(store.getState())).toBe('failed');
  store.dispatch(dismissRegionNotice());
  await flushPromises();
  expect(selectRegionNotice(store.getState())).toBeNull();
  expect(selectRegionNotice((await relaunchApp()).store.getState())).toBeNull();
});

it.each([
  ['deleted', rmSync],
  ['emptied', filePath => truncateSync(filePath, 0)],
  ['cut to 30 bytes', filePath => truncateSync(filePath, 30)],
  ['cut by a page', filePath => truncateSync(filePath, statSync(filePath).size - 4096)],
  ['cut by a byte', filePath => truncateSync(filePath, statSync(filePath).size - 1)]
])('drops only the archive that was later %s, and offers the same area again', async (description, damageFile) => {
  const { app, regionA, relaunchApp } = await launchWithRegionA();
  const damageArchive = style => damageFile(app.platform.files.getAbsolutePath(regionA.archives[style].filePath));
  damageArchive('satellite');
  await relaunchApp();
  const secondApp = await relaunchApp();
  await expectOnlyRegion(secondApp, BBOX_A);
  expect(await listArchivePaths(secondApp)).toEqual([regionA.archives.scheme.filePath]);
  expect(selectRegionNotice(secondApp.store.getState())).toBe('damaged');

  damageArchive('scheme');
  const { store } = await relaunchApp();
  expect(selectReadyRegion(store.getState())).toBeNull();
  expect(await runRegionDownload(store, selectDownload(store.getState()).bbox)).toBeNull();
  await expectOnlyRegion(await relaunchApp(), BBOX_A);
});

it('fails when every tile is empty', async () => {
  const context = await launchWithRegionA();
  context.tileSource.setInterceptor(() => 'empty');
  await runRegionDownload(context.app.store, BBOX_B);
  await expectFailure(context, 'noTiles');
});

it.each([
  ['areaLimit', [26, 54, 27, 55], 8e9],
  ['storageFull', BBOX_B, 50e6]
])('fails with %s before any request', async (failureReason, bbox, freeBytes) => {
  const context = await launchWithRegionA();
  context.device.deviceState.set('freeBytes', freeBytes);
  await runRegionDownload(context.app.store, bbox);
  expect(context.tileSource.requests).toEqual([]);
  await expectFailure(context, failureReason);
});

it.each([
  ['sizeLimit', 8e9, 500e6 + 1],
  ['storageFull', 110e6, 4e6]
])('fails with %s when the received bytes exceed a limit that the estimate met', async (reason, freeBytes, length) => {
  const context = await launchWithRegionA();
  const bytes = new Uint8Array(length);
  [0, length - FIXED_TILES.raster.length].forEach(offset => bytes.set(FIXED_TILES.raster, offset));
  context.app.platform.config.vectorTileUrl = '';
  context.device.deviceState.set('freeBytes', freeBytes);
  context.app.platform.http = { fetchBytes: async () => ({ status: 200, bytes }) };
  await runRegionDownload(context.app.store, BBOX_B);
  await expectFailure(context, reason);
});

it('rejects an archive that is corrupt after it was closed', async () => {
  const context = await launchWithRegionA();
  const { platform, store } = context.app;
  const { databaseDriver } = platform;
  platform.databaseDriver = {
    async openDatabase(filePath) {
      const absolutePath = platform.files.getAbsolutePath(filePath);
      const file = statSync(absolutePath, { throwIfNoEntry: false });
      if (file) {
        truncateSync(absolutePath, file.size - 4096);
      }
      return databaseDriver.openDatabase(filePath);
    }
  };
  await runRegionDownload(store, BBOX_B);
  platform.databaseDriver = databaseDriver;
  await expectFailure(context, 'writeFailed');
});

it('aborts the requests and removes the partial files and the row on cancel', async () => {
  const { app, tileSource, relaunchApp } = await launchWithRegionA();
  tileSource.setInterceptor(({ sourceName }) => sourceName === 'raster' && 'stalled');
  app.store.dispatch(downloadRegion(BBOX_B));
  await flushPromises();
  const pendingRequests = tileSource.requests.filter(request => !request.signal.aborted);
  expect(pendingRequests).toHaveLength(MAX_CONCURRENT_REQUESTS);
  expect(await listArchivePaths(app)).toHaveLength(4);

  app.store.dispatch(discardDownload());
  await flushPromises();
  expect(pendingRequests.every(request => request.signal.aborted)).toBe(true);
  expect(tileSource.requests.at(-1)).toBe(pendingRequests.at(-1));
  await expectOnlyRegion(app, BBOX_A);
  expect(selectDownload((await relaunchApp()).store.getState())).toBeNull();
});

it('completes a download that starts while a cancelled one is being removed', async () => {
  const { app, tileSource, relaunchApp } = await launchWithRegionA();
  tileSource.setInterceptor(() => 'stalled');
  app.store.dispatch(downloadRegion([25, 53, 25.1, 53.1]));
  await flushPromises();
  tileSource.setInterceptor(() => null);
  app.store.dispatch(discardDownload());
  expect(await runRegionDownload(app.store, BBOX_B)).toBeNull();
  await expectOnlyRegion(await relaunchApp(), BBOX_B);
});

it.each([
  ['kill', 'interrupted'],
  ['diskFull', 'storageFull']
])('keeps the old region after a %s at each step', async (fault, failureReason) => {
  const { app: firstApp, regionA, relaunchApp } = await launchWithRegionA();
  const failedWriteKinds = new Set();
  let app = firstApp;

  for (let faultStep = 1; selectReadyRegion(app.store.getState()).id === regionA.id; faultStep += 1) {
    // A step is a run of writes of one kind. Writes after the download has ended belong to other areas.
    const steps = [];
    app.platform.faults.setFaultSelector(kind =>
      selectDownload(app.store.getState()) && kind !== steps.at(-1) && steps.push(kind) === faultStep ? fault : null
    );
    await runRegionDownload(app.store, BBOX_B);
    app = await relaunchApp();
    if (steps.length >= faultStep) {
      failedWriteKinds.add(steps[faultStep - 1]);
      const isRowCommitted = steps.slice(0, faultStep - 1).includes('COMMIT');
      expect(app.database.execute("SELECT status, failureReason FROM offline_regions WHERE status != 'ready'")).toEqual(
        isRowCommitted ? [{ status: 'failed', failureReason }] : []
      );
      await expectOnlyRegion(app, BBOX_A);
    }
  }

  await expectOnlyRegion(app, BBOX_B);
  expect([...failedWriteKinds].sort()).toEqual([
    'COMMIT',
    'DELETE FROM offline_regions',
    'INSERT INTO metadata',
    'INSERT INTO offline_regions',
    'INSERT INTO region_archives',
    'INSERT INTO tiles',
    'UPDATE offline_regions'
  ]);
});

it('reports the failure and cleans up at the next launch when the disk stays full', async () => {
  const { app, relaunchApp } = await launchWithRegionA();
  let isDiskFull = false;
  app.platform.faults.setFaultSelector(kind => {
    isDiskFull ||= kind === 'INSERT INTO tiles';
    return isDiskFull ? 'diskFull' : null;
  });
  expect(await runRegionDownload(app.store, BBOX_B)).toBe('storageFull');
  const nextApp = await relaunchApp();
  expect(selectDownload(nextApp.store.getState())).toMatchObject({ status: 'failed', bbox: BBOX_B });
  await expectOnlyRegion(nextApp, BBOX_A);
});
