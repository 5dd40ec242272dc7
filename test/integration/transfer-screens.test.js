import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { journalDamageDetected } from 'redux-modules/journal';
import { sendToApp } from '../../dev/stand-ins/incoming';
import { listJournal } from '../../tools/journal/list-journal';
import { toExternalFile } from '../fakes/files';
import { createFind } from '../support/finds';
import { createAttachment } from '../support/records';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, installProtection, readDiskBytes, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { createHostFile, saveToHostFile } from '../support/transfer';

const GPX = '<gpx><wpt lat="53.9" lon="26.5"><name>Spot</name></wpt></gpx>';

const waitForText = text => screen.findAllByText(text, {}, { timeout: 20000 });

async function pressWhenShown(text) {
  await waitForText(text);
  await pressText(text);
}

/** Resolves to a device whose one photo is in the backup that its file dialog will offer. */
async function createBackedUpDevice() {
  const device = createTestDevice();
  const app = await device.launchApp();
  await app.journal.saveFind(createFind({ attachments: [createAttachment('photo', 'old photo')] }));
  device.deviceState.set('pickedFilePath', await saveToHostFile(app));
  return device;
}

async function expectReplacedJournal(device, findCount) {
  expect((await listJournal(await device.launchApp())).finds).toHaveLength(findCount);
  expect(readDiskBytes({ directory: path.join(device.directory, 'damaged') }).includes('old photo')).toBe(true);
}

describe('a damaged journal', () => {
  async function renderDamagedApp() {
    const device = await createBackedUpDevice();
    device.killApp();
    fs.writeFileSync(path.join(device.directory, 'journal.db'), '');
    await renderApp(device);
    return device;
  }

  it('is set aside only once the backup has passed its check', async () => {
    const device = await renderDamagedApp();
    const archivePath = device.deviceState.get('pickedFilePath');
    device.deviceState.set('pickedFilePath', createHostFile(GPX));
    await pressWhenShown('Restore from a backup');
    await waitForText(/not a Baravik backup/);
    expect(fs.existsSync(path.join(device.directory, 'damaged'))).toBe(false);
    device.deviceState.set('pickedFilePath', archivePath);
    await pressText('Restore from a backup');
    await waitForText(/Backup of/);
    await pressText('Restore');
    await waitForText(/now in your journal/);
    await expectReplacedJournal(device, 1);
  });

  it('is replaced by an empty one after a confirmation, also while the core runs', async () => {
    const device = await createBackedUpDevice();
    const { store } = await renderApp(device);
    await runStep(() => store.dispatch(journalDamageDetected('details')));
    await pressWhenShown('I have no backup');
    await pressText('Start a new journal');
    await waitForText('Settings');
    expect(screen.queryByText('Start a new journal?')).toBeNull();
    await expectReplacedJournal(device, 0);
  });
});

describe('with protection on', () => {
  let app;

  beforeEach(async () => {
    const device = createTestDevice();
    await installProtection(await device.launchApp());
    app = await renderApp(device);
  });

  it('imports an opened file as secret across a lock', async () => {
    await runStep(() => sendToApp(app.deviceState, 'file', toExternalFile(createHostFile(GPX))));
    await pressWhenShown('Secret');
    await runStep(() => backgroundAndReturn(app));
    await pressText('Add to the journal');
    await waitForText('Of which secret');
    expect((await listJournal(app)).finds).toMatchObject([{ customSpeciesName: 'Spot', isSecret: true }]);
  });

  it('checks the recovery code before the first backup, which survives the lock of the save dialog', async () => {
    const archivePath = createHostFile();
    app.deviceState.set('saveTargetPath', {
      then(resolve) {
        backgroundAndReturn(app);
        resolve(archivePath);
      }
    });
    await runStep(() => void app.router.pushScreen(SCREENS.backup));
    await pressWhenShown('Save a backup');
    await runStep(() => fireEvent.changeText(screen.getByDisplayValue(''), RECOVERY_CODE));
    await pressText('Continue');
    await waitForText('Backup saved');
    expect([app.journal.isLocked(), fs.statSync(archivePath).size > 0]).toEqual([true, true]);
  });
});
