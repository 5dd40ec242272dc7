import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

it('carries a journal of format 1 to a damaged directory, with paths relative to the caller', () => {
  const { directory } = createTestDevice();
  const runCommand = commandLine =>
    spawnSync(process.execPath, ['-r', '@babel/register', 'tools/journal', ...commandLine.split(' ')], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8'
    });
  const runUnlocked = commandLine => JSON.parse(runCommand(`${commandLine} --recovery-code ${RECOVERY_CODE}`).stdout);
  fs.cpSync(path.join(__dirname, '../fixtures/journal-format-1/data'), path.join(directory, 'old'), {
    recursive: true
  });

  expect(runCommand('old backup backup.zip')).toMatchObject({ status: 1, stderr: expect.stringContaining('locked') });
  expect(runUnlocked('old backup backup.zip')).toMatchObject({ findCount: 4 });
  fs.mkdirSync(path.join(directory, 'new'));
  fs.writeFileSync(path.join(directory, 'new/journal.db'), 'not a database');
  expect(runCommand('new list')).toMatchObject({ status: 1, stderr: expect.stringContaining('is damaged') });
  expect(runUnlocked('new restore backup.zip')).toMatchObject({ findCount: 4, omittedSecretCount: 0 });
  expect(runUnlocked('new list')).toEqual(runUnlocked('old list'));
  expect(fs.readdirSync(path.join(directory, 'new/damaged'))).toHaveLength(1);
}, 180000);
