import fs from 'node:fs';
import path from 'node:path';
import { DATABASE_PATH } from 'config/constants';
import { createI18n } from 'helpers/i18n/create-i18n';
import { startCore } from '../../app/core';
import { createDeviceState } from '../../dev/device-state';
import { createFakePlatform } from '../../test/fakes';
import { createFakeRouter } from '../../test/fakes/router';

function isProcessRunning(processId) {
  try {
    return processId > 0 && process.kill(processId, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** node-sqlite3-wasm locks by creating a directory, which a killed process leaves behind. */
function acquireDirectory(directory) {
  const processIdPath = path.join(directory, 'command.pid');
  const processId = fs.existsSync(processIdPath) ? Number(fs.readFileSync(processIdPath, 'utf8')) : 0;
  if (processId !== process.pid && isProcessRunning(processId)) {
    throw new Error(`${directory} is in use by process ${processId}`);
  }
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(processIdPath, String(process.pid));
  fs.rmSync(path.join(directory, `${DATABASE_PATH}.lock`), { recursive: true, force: true });
  process.on('exit', () => fs.rmSync(processIdPath, { force: true }));
}

/** Returns the platform of a phone whose data is in `directory`, with an empty keychain and the host's clock and free space. */
export function createCommandPlatform(directory) {
  acquireDirectory(directory);
  const { bavail, bsize } = fs.statfsSync(directory);
  const deviceState = createDeviceState({ wallTimeMs: Date.now(), freeBytes: bavail * bsize });
  const platform = createFakePlatform({ directory, deviceState });
  // A stopped clock keeps a long command from running into the unlock's timeout.
  platform.clock.getMonotonicTimeMs = () => 0;
  return { ...platform, deviceState };
}

export const launchCore = platform => startCore({ platform, i18n: createI18n('en'), router: createFakeRouter() });

/** After a kill in mid-transaction, node-sqlite3-wasm recovers a write-ahead log, but never a rollback journal. */
export async function runWithWriteAheadLog({ database }, operation) {
  database.execute('PRAGMA main.journal_mode = WAL');
  try {
    return await operation();
  } finally {
    database.execute('PRAGMA main.journal_mode = TRUNCATE');
  }
}
