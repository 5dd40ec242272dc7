import fs from 'node:fs';
import { saveBackup } from 'redux-modules/transfer/backup';
import { commitImport, prepareImport, saveExport } from 'redux-modules/transfer/geo-files';
import { openBackup, openBackupKey, restoreBackup } from 'redux-modules/transfer/restore';
import { stageBackup } from 'storage/transfer/stage-backup';
import { discardStaging } from 'storage/transfer/staging';
import { toExternalFile } from '../../test/fakes/files';

/** Answers the save dialog of `thunk`. An existing file is replaced only by a whole one. */
async function saveToFile({ platform, store }, filePath, thunk) {
  const partialPath = `${filePath}.${process.pid}.partial`;
  platform.deviceState.set('saveTargetPath', partialPath);
  try {
    const result = await store.dispatch(thunk);
    fs.renameSync(partialPath, filePath);
    return result;
  } finally {
    fs.rmSync(partialPath, { force: true });
  }
}

async function importFile({ store }, filePath) {
  return store.dispatch(commitImport(await store.dispatch(prepareImport(toExternalFile(filePath)))));
}

async function restoreFile({ journal, store }, filePath, { 'recovery-code': journalCode, 'backup-code': backupCode }) {
  const backup = await store.dispatch(openBackup(toExternalFile(filePath)));
  // A code that has unlocked the journal is not wrong for failing to open a backup with another key.
  const isJournalCodeUsable = !journal.isProtected() || (await openBackupKey(backup, journalCode).catch(() => null));
  const recoveryCode = backupCode ?? (isJournalCodeUsable ? journalCode : undefined);
  const result = await store.dispatch(restoreBackup(backup, { recoveryCode }));
  if (result.omittedSecretCount > 0) {
    const option = journal.isProtected() ? '--backup-code' : '--recovery-code';
    console.error(`${result.omittedSecretCount} secret records were left out; pass the backup's code as ${option}`);
  }
  return result;
}

/** Rejects unless the file is a whole backup, which `recoveryCode` opens if it is given. Needs no journal. */
export async function checkBackupFile(platform, filePath, recoveryCode) {
  const backup = await stageBackup(platform, toExternalFile(filePath));
  await discardStaging(platform.files, backup.stagingDirectory);
  if (backup.key && recoveryCode !== undefined) {
    await openBackupKey(backup, recoveryCode);
  }
}

/** Each takes the unlocked core, a path and the options, and resolves to the counts that its screen shows. */
export const FILE_COMMANDS = new Map([
  ['backup', (core, filePath) => saveToFile(core, filePath, saveBackup())],
  ['restore', restoreFile],
  ['import', importFile],
  ['export', (core, filePath) => saveToFile(core, filePath, saveExport())]
]);
