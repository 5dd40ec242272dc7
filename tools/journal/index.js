import path from 'node:path';
import { parseArgs } from 'node:util';
import { NewerFormatError } from 'helpers/encryption/errors';
import { RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';
import { selectJournalDamageDetails } from 'redux-modules/journal';
import { unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { JournalDamagedError } from 'storage/errors';
import { quarantineJournal } from 'storage/transfer/quarantine-journal';
import { checkBackupFile, FILE_COMMANDS } from './commands';
import { createCommandPlatform, launchCore, runWithWriteAheadLog } from './launch-core';
import { listJournal } from './list-journal';

const USAGE = `Usage: npm run -s journal -- DIRECTORY COMMAND [--recovery-code CODE]
  list           Prints the finds, tracks and waypoints as JSON
  backup FILE    Saves a backup
  restore FILE   Merges a backup; --backup-code CODE opens one whose code differs from the journal's
  import FILE    Adds the points and tracks of a GPX, KML or KMZ file
  export FILE    Saves the ordinary finds and tracks as GPX`;

const OPTIONS = {
  'recovery-code': { type: 'string' },
  'backup-code': { type: 'string' },
  help: { type: 'boolean', short: 'h' }
};

// npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
const resolvePath = argument => path.resolve(process.env.INIT_CWD ?? '', argument);

function assertJournalIntact({ journal, store }) {
  const damageDetails = selectJournalDamageDetails(store.getState());
  if (journal.openError || damageDetails) {
    throw journal.openError ?? new JournalDamagedError(damageDetails);
  }
}

async function unlockJournal({ store }, recoveryCode) {
  const result = await store.dispatch(unlockWithRecoveryCode(recoveryCode));
  if (result !== 'unlocked') {
    const cause =
      result === 'wrongRecoveryLength' ? `must have ${RECOVERY_CODE_LENGTH} digits` : 'does not open this journal';
    throw new Error(`wrong recovery code: it ${cause}`);
  }
}

/** Resolves to the result of `runFileCommand`, or to the journal's records when that is undefined. */
async function runOnJournal(platform, { runFileCommand, filePath, options }) {
  const core = await launchCore(platform);
  try {
    assertJournalIntact(core);
    if (core.journal.isLocked() && options['recovery-code'] !== undefined) {
      await unlockJournal(core, options['recovery-code']);
    }
    if (runFileCommand && core.journal.isLocked()) {
      throw new Error('the journal is locked: this command needs --recovery-code');
    }
    const result = runFileCommand
      ? await runWithWriteAheadLog(core, () => runFileCommand(core, filePath, options))
      : await listJournal(core);
    assertJournalIntact(core);
    return result;
  } finally {
    core.stopListeners();
    await core.journal.close();
  }
}

async function runCommand() {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [directory, commandName, filePath] = positionals;
  const runFileCommand = FILE_COMMANDS.get(commandName);
  if (options.help) {
    return USAGE;
  }
  if (!(runFileCommand || commandName === 'list') || positionals.length !== (runFileCommand ? 3 : 2)) {
    throw new Error(USAGE);
  }
  const platform = createCommandPlatform(resolvePath(directory));
  const command = { runFileCommand, filePath: filePath && resolvePath(filePath), options };
  const result = await runOnJournal(platform, command).catch(async error => {
    if (!(commandName === 'restore' && error instanceof JournalDamagedError)) {
      throw error;
    }
    await checkBackupFile(platform, command.filePath, options['backup-code'] ?? options['recovery-code']);
    await quarantineJournal(platform);
    console.error(`${error.message}; its files are now in damaged/`);
    return runOnJournal(platform, command);
  });
  return JSON.stringify(result);
}

runCommand().then(console.log, error => {
  console.error(
    error instanceof NewerFormatError ? `a newer release wrote this data: ${error.message}` : error.message
  );
  process.exitCode = 1;
});
