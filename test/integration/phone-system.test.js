import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { SCREENS } from 'config/screens';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectDraft } from 'redux-modules/find-editor';
import { pickPhotos } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
import { selectLocationStatus } from 'redux-modules/location';
import { selectMessage } from 'redux-modules/messages';
import { selectIsLocked } from 'redux-modules/secrets';
import { unlockWithBiometrics, unlockWithPasscode } from 'redux-modules/secrets/unlock';
import { selectSpeciesList, shareDailySpecies } from 'redux-modules/species';
import { ProcessKilledError } from '../fakes/fault-injector';
import { createFakeLibraries } from '../fakes/libraries';
import { provideFile } from '../fakes/libraries/document-picker';
import { createFind, openNewFind } from '../support/finds';
import { renderPhoneApp } from '../support/phone-app';
import { pressText, runStep } from '../support/rendered-app';
import { PASSCODE, protectSecrets } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const [CONFIRMATION_PULSES, INTERRUPTION_PULSES] = [1, 4];
const WAIT_OPTIONS = { timeout: 20000 };

describe.each(['android', 'ios'])('the app on the %s adapters', os => {
  let app;
  let errorSpy;

  const setDeviceValues = values => Object.entries(values).forEach(entry => app.deviceState.set(...entry));
  const dispatchStep = action => runStep(() => app.store.dispatch(action));
  const selectState = selector => selector(app.store.getState());
  const openScreen = name => runStep(() => void app.router.pushScreen(name));
  const pressKey = key => pressText(app.i18n.t(key));
  const findKey = key => screen.findByText(app.i18n.t(key), {}, WAIT_OPTIONS);
  const countRows = table => app.database.queryRow(`SELECT count(*) AS rowCount FROM ${table}`).rowCount;

  /** `getDeviceValues(libraries)` returns the device's state before the launch. */
  async function launchApp(getDeviceValues) {
    const device = createTestDevice();
    const libraries = { ...createFakeLibraries(device, os), getLocales: () => [{ languageCode: 'en' }] };
    const values = { 'flags:disclaimerAccepted': 'true', permissionStatus: 'denied', ...getDeviceValues?.(libraries) };
    Object.entries(values).forEach(entry => device.deviceState.set(...entry));
    app = await renderPhoneApp(device, libraries);
  }

  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error');
  });

  afterEach(() => {
    // The timers of an earlier test's killed process may still fire.
    const errors = errorSpy.mock.calls.filter(([error]) => !(error instanceof ProcessKilledError));
    errorSpy.mockRestore();
    expect(errors).toEqual([]);
  });

  describe('during a recording', () => {
    beforeEach(async () => {
      await launchApp(() => ({ 'pendingRequest.shortcut': 'startTrack' }));
      await app.walkNorth(40);
    });

    const expectNoInterruption = () => expect(app.deviceState.get('pulseCounts')).toEqual([CONFIRMATION_PULSES]);

    it('signals a locked screen, and runs the other shortcuts from there', async () => {
      await app.setAppState('background');
      expect(app.deviceState.get('pulseCounts')).toEqual([CONFIRMATION_PULSES, INTERRUPTION_PULSES]);
      expect(app.deviceState.get('widgetSummary').recording).toMatchObject({
        status: 'Recording interrupted',
        timerStartMs: null
      });
      await app.sendRequest('shortcut', 'markFind');
      await app.walkNorth(10);
      await app.sendRequest('shortcut', 'stopTrack');
      expect(app.deviceState.get('widgetSummary')).toMatchObject({ seasonCount: 'Autumn: 1 find', recording: null });
      expect(app.deviceState.get('isKeptAwake')).toBe(false);
    });

    it('sends an SMS to a contact after a refusal and a missing composer', async () => {
      const contact = { recordID: '1', givenName: 'Ivan', phoneNumbers: [{ label: '', number: '8 029 123-45-67' }] };
      setDeviceValues({ contacts: [contact], hasSmsApp: false });
      await openScreen(SCREENS.sms);
      await pressKey('sms.allowContacts');
      await findKey('sms.contactStatuses.denied');
      expect(app.deviceState.get('settingsPage')).toBeNull();

      setDeviceValues({ isPromptAccepted: true, 'ios.permission.CONTACTS': 'limited' });
      await pressKey('sms.allowContacts');
      await app.walkNorth(10);
      await pressText('Ivan');
      await findKey('sms.composerUnavailable');
      setDeviceValues({ hasSmsApp: true });
      await pressText('Ivan');
      expect(app.deviceState.get('openedUrl')).toMatch(/^sms:\+375291234567[?&]body=.*55\.200/);
      expect(app.deviceState.get('appState')).toBe('background');
      expectNoInterruption();

      await app.setAppState('active');
      await app.setAppState('background');
      expect(app.deviceState.get('pulseCounts').at(-1)).toBe(INTERRUPTION_PULSES);
    });

    it('shares a card, and reports nothing when the sheet is dismissed', async () => {
      const [species] = selectState(selectSpeciesList);
      for (const isShareConfirmed of [false, true]) {
        setDeviceValues({ isShareConfirmed });
        await dispatchStep(shareDailySpecies(species));
        expect(app.deviceState.get('sharedText', '').includes(species.names.en)).toBe(isShareConfirmed);
      }
      expectNoInterruption();
    });

    it("keeps a secret find's photos through a cancelled camera, an unreadable file and a refusal", async () => {
      const jpegBytes = await sharp({ create: { width: 8, height: 6, channels: 3, background: 'brown' } })
        .jpeg()
        .toBuffer();
      await runStep(() => protectSecrets(app));
      await runStep(() => openNewFind(app));
      await dispatchStep(editDraft({ isSecret: true }));
      setDeviceValues({ isPromptAccepted: true });
      for (const pickerResponse of [{ didCancel: true }, { files: [jpegBytes] }]) {
        setDeviceValues({ pickerResponse });
        await dispatchStep(pickPhotos('camera'));
      }
      setDeviceValues({ pickerResponse: { files: [jpegBytes, 'not an image', jpegBytes] } });
      await dispatchStep(pickPhotos('gallery'));
      expect(selectState(selectMessage).key).toBe('editor.somePhotosFailed');
      setDeviceValues({ [`${os}.permission.CAMERA`]: 'denied', isPromptAccepted: false });
      expect(await dispatchStep(pickPhotos('camera'))).toMatchObject({ isCameraDenied: true });
      expect(selectState(selectDraft).attachments).toMatchObject([{ width: 8 }, { width: 8 }, { width: 8 }]);
      expectNoInterruption();
    });

    it('explains a refused microphone, and keeps a voice note that the background cuts', async () => {
      await pressKey('voiceNotes.mapButton');
      await findKey('voiceNotes.deniedTitle');
      await app.pressHardwareBack();

      setDeviceValues({ 'ios.permission.MICROPHONE': 'denied', isPromptAccepted: true });
      await app.walkNorth(10);
      await pressKey('voiceNotes.mapButton');
      await runStep(() => app.libraries.Sound.listeners.RecordBack({ currentPosition: 3000, currentMetering: -20 }));
      expectNoInterruption();
      await app.setAppState('background');
      expect(app.libraries.Sound.isRecording()).toBe(false);
      expect(countRows('voice_notes')).toBe(1);
    });

    it('saves a backup after a cancelled dialog, and restores it on another phone', async () => {
      const { directory } = createTestDevice();
      await runStep(() => app.journal.saveFind(createFind()));
      await openScreen(SCREENS.backup);
      await pressKey('transfer.backup.save');
      await findKey('transfer.backup.save');
      setDeviceValues({ saveDirectoryPath: directory });
      await pressKey('transfer.backup.save');
      await findKey('transfer.backup.doneTitle');
      expectNoInterruption();

      screen.unmount();
      await launchApp();
      await openScreen(SCREENS.restore);
      await pressKey('transfer.chooseFile');
      setDeviceValues({ pickedFilePath: path.join(directory, readdirSync(directory)[0]) });
      await pressKey('transfer.chooseFile');
      await findKey('transfer.restore.mergeRule');
      await pressKey('transfer.restore.confirm');
      await findKey('transfer.restore.outcomes.complete');
      expect(countRows('finds')).toBe(1);
    });
  });

  it('stays locked after a cancelled, locked-out or invalidated prompt, and opens with the passcode', async () => {
    await launchApp();
    await runStep(() => protectSecrets(app));
    await app.setAppState('background');
    await app.setAppState('active');
    for (const promptErrorCode of ['E_AUTH_CANCELED', 'E_BIOMETRIC_LOCKOUT', 'E_AUTH_INVALIDATED']) {
      setDeviceValues({ promptErrorCode });
      await dispatchStep(unlockWithBiometrics());
      expect(selectState(selectIsLocked)).toBe(true);
    }
    await dispatchStep(unlockWithPasscode(PASSCODE));
    expect(selectState(selectIsLocked)).toBe(false);
  });

  it('imports a file that launched the app', async () => {
    const filePath = path.join(createTestDevice().directory, 'Мои места.gpx');
    writeFileSync(filePath, '<gpx version="1.1"><wpt lat="53.9" lon="27.5"><name>Cep</name></wpt></gpx>');
    await launchApp(({ FileSystem }) => {
      const uri = provideFile({ os, temporaryPath: FileSystem.TemporaryDirectoryPath }, filePath);
      return { 'pendingRequest.file': JSON.stringify({ uri }) };
    });
    await findKey('transfer.import.confirm');
    await pressKey('transfer.import.confirm');
    await waitFor(() => expect(countRows('finds')).toBe(1), WAIT_OPTIONS);
  });

  it("leads to the location switch, not to the app's permissions, while location is off", async () => {
    await launchApp(() => ({ isLocationEnabled: false }));
    expect(selectState(selectLocationStatus)).toBe('disabled');
    await pressKey('location.enable');
    expect(app.deviceState.get('settingsPage')).toBe('location');
  });

  if (os === 'android') {
    it("passes Back to a link's sheet, then to the first tab, and only then to the system", async () => {
      await launchApp(() => ({ 'pendingRequest.text': 'geo:53.9,27.5' }));
      await findKey('coordinates.title');
      expect(await app.pressHardwareBack()).toBe(true);
      expect(screen.queryByText(app.i18n.t('coordinates.title'))).toBeNull();
      await runStep(() => app.router.selectTab(SCREENS.tracks));
      expect(await app.pressHardwareBack()).toBe(true);
      expect(selectState(selectActiveScreenName)).toBe(SCREENS.map);
      expect(await app.pressHardwareBack()).toBe(false);
    });
  }
});
