import { selectReadyRegion } from 'redux-modules/region';
import { createDatabase } from 'storage/database';
import { runRegionDownload } from '../../dev/demo/run-region-download';
import { createFakeTileSource } from '../fakes/tile-source';
import { createTestDevice } from './test-device';

export const BBOX_A = [26.895, 54.298, 26.905, 54.302];
export const BBOX_B = [27.5, 53.9, 27.51, 53.905];

/** Launches the app with a fake tile source. `relaunchApp()` kills it and resolves to the new process. */
export async function launchWithTileSource(configOverrides) {
  const device = createTestDevice();
  const tileSource = createFakeTileSource(configOverrides);
  const relaunchApp = () => device.launchApp({ platformOverrides: tileSource.platformOverrides });
  return { device, tileSource, relaunchApp, app: await relaunchApp() };
}

/** Like `launchWithTileSource`, with `regionA` ready and the request log empty. */
export async function launchWithRegionA() {
  const context = await launchWithTileSource();
  await runRegionDownload(context.app.store, BBOX_A);
  context.tileSource.requests.length = 0;
  return { ...context, regionA: selectReadyRegion(context.app.store.getState()) };
}

export async function queryArchive({ platform }, { filePath }, sql) {
  const archive = createDatabase(await platform.databaseDriver.openDatabase(filePath));
  const rows = archive.execute(sql);
  await archive.close();
  return rows;
}

export async function listArchivePaths({ platform }) {
  return (await platform.files.listFiles('regions')).map(file => file.path).sort();
}

/** Asserts that the ready region covers `expectedBbox`, that its archives are intact and that no other file remains. */
export async function expectOnlyRegion(app, expectedBbox) {
  const region = selectReadyRegion(app.store.getState());
  const archives = Object.values(region.archives);
  expect(region.bbox).toEqual(expectedBbox);
  expect(await listArchivePaths(app)).toEqual(archives.map(archive => archive.filePath).sort());
  for (const archive of archives) {
    expect(await queryArchive(app, archive, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await queryArchive(app, archive, 'SELECT 1 FROM tiles WHERE zoom_level = 14')).not.toEqual([]);
  }
}
