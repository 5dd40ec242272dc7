import path from 'node:path';
import { parseArgs } from 'node:util';
import { NewerFormatError } from 'helpers/encryption/errors';
import { RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';
import { selectJournalDamageDetails } from 'redux-modules/journal';
import { unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { FILE_COMMANDS } from './commands';
import { launchCore, runWithWriteAheadLog } from './launch-core';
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
  const details = journal.openError?.message ?? selectJournalDamageDetails(store.getState());
  if (details) {
    throw new Error(details);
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
  const core = await launchCore(resolvePath(directory));
  try {
    assertJournalIntact(core);
    if (core.journal.isLocked() && options['recovery-code'] !== undefined) {
      await unlockJournal(core, options['recovery-code']);
    }
    if (runFileCommand && core.journal.isLocked()) {
      throw new Error(`the journal is locked: ${commandName} needs --recovery-code`);
    }
    const result = runFileCommand
      ? await runWithWriteAheadLog(core, () => runFileCommand(core, resolvePath(filePath), options))
      : await listJournal(core);
    assertJournalIntact(core);
    return JSON.stringify(result);
  } finally {
    core.stopListeners();
    await core.journal.close();
  }
}

runCommand().then(console.log, error => {
  console.error(
    error instanceof NewerFormatError ? `a newer release wrote this data: ${error.message}` : error.message
  );
  process.exitCode = 1;
});
