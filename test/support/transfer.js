import fs from 'node:fs';
import path from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { Database } from 'node-sqlite3-wasm';
import { saveBackup } from 'redux-modules/transfer/backup';
import { commitImport, prepareImport } from 'redux-modules/transfer/geo-files';
import { openBackup, restoreBackup } from 'redux-modules/transfer/restore';
import { STAGING_DIRECTORY } from 'storage/transfer/staging';
import { toExternalFile } from '../fakes/files';
import { createTestDevice } from './test-device';

/** Returns the path of a new file outside any running app's data directory. */
export function createHostFile(content = '') {
  const filePath = path.join(createTestDevice().directory, 'file');
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** Resolves to the path of the file that `thunk` saves. */
export async function saveToHostFile({ deviceState, store }, thunk = saveBackup()) {
  const filePath = createHostFile();
  deviceState.set('saveTargetPath', filePath);
  await store.dispatch(thunk);
  return filePath;
}

export async function restoreFile({ store }, filePath, credentials) {
  return store.dispatch(restoreBackup(await store.dispatch(openBackup(toExternalFile(filePath))), credentials));
}

export async function importContent({ store }, content, options) {
  const plan = await store.dispatch(prepareImport(toExternalFile(createHostFile(content))));
  return store.dispatch(commitImport(plan, options));
}

export const readEntries = archivePath => unzipSync(fs.readFileSync(archivePath));

export const createZip = contentsByPath =>
  zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([name, value]) => [name, new Uint8Array(Buffer.from(value))])
    ),
    { level: 0 }
  );

/** Returns the path of a copy of a backup, after `sql` has run on its journal and `editEntries` on its entries. */
export function editBackup(archivePath, { sql = '', manifest, editEntries }) {
  const entries = readEntries(archivePath);
  const snapshotPath = createHostFile(entries['journal.db']);
  const snapshot = new Database(snapshotPath);
  snapshot.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`);
  snapshot.close();
  entries['journal.db'] = fs.readFileSync(snapshotPath);
  const json = { ...JSON.parse(Buffer.from(entries['manifest.json'])), ...manifest };
  json.fileSizes['journal.db'] = entries['journal.db'].length;
  entries['manifest.json'] = JSON.stringify(json);
  editEntries?.(entries);
  return createHostFile(createZip(entries));
}

export function listStagedFiles({ platform }) {
  const directory = platform.files.getAbsolutePath(STAGING_DIRECTORY);
  return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
}
