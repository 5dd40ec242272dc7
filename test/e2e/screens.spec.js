import { SAMPLE_PASSCODE } from '../../dev/demo/sample-outings';
import { pressAndCheckSecondTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { choosePhoto } from './support/photos';
import { enterPasscode } from './support/secrets';

// Each configuration is language:width:height:textScale. The default has the least room. Screenshots go to test-results/.
const CONFIGURATIONS = (process.env.SCREEN_CONFIGURATIONS ?? 'be:360:640:1.3').split(',');

const GPX_FILE = {
  name: 'walk.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(`<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="52.561" lon="31.101"><time>2025-09-12T06:10:00Z</time><name>Imleria badia</name></wpt>
    <trk><trkseg>
      <trkpt lat="52.560" lon="31.100"><time>2025-09-12T06:00:00Z</time></trkpt>
      <trkpt lat="52.561" lon="31.101"><time>2025-09-12T06:10:00Z</time></trkpt>
      <trkpt lat="52.563" lon="31.100"><time>2025-09-12T06:20:00Z</time></trkpt>
    </trkseg></trk></gpx>`)
};

function createScreenDriver(page, app, testInfo) {
  let screenCount = 0;
  const { translateKey } = app;
  const getButton = async key =>
    app.screen.getByRole('button', { name: new RegExp(`^${(await translateKey(key)).replace('?', '')}`) }).last();

  async function pressButtons(...keys) {
    for (const key of keys) {
      await (key.startsWith('tabs.')
        ? app.openTab(await translateKey(key))
        : pressAndCheckSecondTap(await getButton(key)));
    }
  }

  /** Waits for the text of `visibleKey`, then inspects the screen. */
  async function checkScreen(visibleKey) {
    await app.screen
      .getByText(await translateKey(visibleKey))
      .first()
      .waitFor();
    expect.soft(await inspectScreen(page, app), visibleKey).toEqual([]);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="top-screen"] .maplibregl-map')].every(({ map }) => map.loaded())
    );
    screenCount += 1;
    await page.screenshot({ path: testInfo.outputPath(`${String(screenCount).padStart(2, '0')}-${visibleKey}.png`) });
  }

  async function visitScreen(buttonKey, visibleKey, ...exitKeys) {
    await pressButtons(buttonKey);
    await checkScreen(visibleKey);
    await pressButtons(...exitKeys);
  }

  async function chooseFile(file) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButtons('transfer.chooseFile');
    await (await fileChooser).setFiles(file);
  }

  const typePasscode = async () => enterPasscode(app, SAMPLE_PASSCODE, await translateKey('secrets.keypad.submit'));
  return { checkScreen, chooseFile, getButton, pressButtons, typePasscode, visitScreen };
}

for (const configuration of CONFIGURATIONS) {
  const [language, ...dimensions] = configuration.split(':');
  const [width, height, textScale] = dimensions.map(Number);

  test.describe(`screens at ${configuration} fit, are translated, pass axe and ignore second taps`, () => {
    test.use({ locale: language, viewport: { width, height }, blocksChangedAreas: true });
    test.slow();

    test('a first walk', async ({ app, page }, testInfo) => {
      const { checkScreen, getButton, pressButtons, typePasscode, visitScreen } = createScreenDriver(
        page,
        app,
        testInfo
      );
      await app.launch({ isOnboarded: false, textScale });
      await checkScreen('disclaimer.title');
      await visitScreen('onboarding.accept', 'onboarding.locationTitle', 'onboarding.allowLocation');
      await checkScreen('zones.statuses.low');
      await visitScreen('tabs.finds', 'finds.emptyTitle');
      await visitScreen('tabs.tracks', 'tracks.emptyTitle', 'tracks.record');
      await app.walk({ eastM: 600, northM: 100 });
      await checkScreen('zones.entryWarnings.elevated');

      await visitScreen('map.addFind', 'editor.newTitle');
      await visitScreen('editor.chooseSpecies', 'speciesPicker.title', 'common.back');
      await visitScreen('editor.scan', 'scanner.hint');
      await choosePhoto(page, await getButton('editor.gallery'));
      await checkScreen('scanner.retake');
      await visitScreen('scanner.confirm', 'editor.newTitle');
      await app.screen.getByRole('switch').click();
      await typePasscode();
      await typePasscode();
      await checkScreen('secrets.biometricsWarning');
      await visitScreen('secrets.setup.declineBiometrics', 'secrets.recovery.shownOnce', 'secrets.recovery.postpone');
      await visitScreen('editor.origin', 'editor.origin');
      await visitScreen('common.save', 'zones.saveAnyway', 'zones.saveAnyway');

      await visitScreen('guidance.start', 'guidance.shortest');
      await visitScreen('guidance.end', 'guidance.endTitle', 'common.cancel');
      await visitScreen('recording.buttons.stop', 'recording.saveTitle', 'common.close');
      await pressButtons('map.menu');
      await visitScreen('pocketMode.title', 'pocketMode.exit');
      await app.relaunch();
      await checkScreen('recording.restoreTitle');
    });

    test('an imported find, a sent position and a backup', async ({ app, page }, testInfo) => {
      const { checkScreen, chooseFile, pressButtons, visitScreen } = createScreenDriver(page, app, testInfo);
      await app.launch({ textScale, clipboardText: '27.556780,53.901230' });
      await app.waitForPosition();
      await app.longPressMap();
      await checkScreen('pointSheet.zoneInfo');
      await pressButtons('common.close');
      await visitScreen('map.menu', 'sms.sendMyPosition', 'coordinates.title');
      await visitScreen('coordinates.paste', 'coordinates.swapped');
      await visitScreen('coordinates.swapped', 'goHere.start');
      await visitScreen('goHere.start', 'map.addFind');

      await pressButtons('tabs.settings');
      await visitScreen('transfer.import.title', 'transfer.import.introTitle');
      await chooseFile(GPX_FILE);
      await checkScreen('transfer.import.previewTitle');
      await visitScreen('transfer.import.confirm', 'transfer.import.doneBody', 'transfer.done');
      await visitScreen('transfer.export.title', 'transfer.export.previewTitle', 'common.back');
      await visitScreen('transfer.backup.title', 'transfer.backup.contentTitle');
      const download = page.waitForEvent('download');
      await visitScreen('transfer.backup.save', 'transfer.backup.doneTitle', 'transfer.done');
      await visitScreen('transfer.restore.action', 'transfer.restore.introTitle');
      await chooseFile(await (await download).path());
      await checkScreen('transfer.restore.mergeRule');
      await visitScreen('transfer.restore.confirm', 'transfer.restore.outcomes.unchanged', 'transfer.done');

      await pressButtons('tabs.finds');
      await visitScreen('finds.summary', 'finds.summary', 'common.close');
      await visitScreen('finds.showOnMap', 'goHere.lineLevels.high');
      await visitScreen('species.about', 'species.uptakeTitle', 'common.back');

      await page.evaluate(() =>
        window.device.app.store.dispatch({
          type: 'journal/journalDamageDetected',
          payload: 'database disk image is malformed'
        })
      );
      await checkScreen('startupError.noBackup');
      await visitScreen('startupError.noBackup', 'startupError.reset', 'common.cancel');
    });

    test('the demo journal', async ({ app, page }, testInfo) => {
      const { checkScreen, pressButtons, typePasscode, visitScreen } = createScreenDriver(page, app, testInfo);
      await app.launch({ isOnboarded: false, textScale });
      await page.getByRole('button', { name: 'Device', exact: true }).click();
      await page.getByRole('button', { name: 'Load demo' }).click();
      await page.getByText(SAMPLE_PASSCODE).waitFor({ timeout: 120000 });
      await page.getByRole('button', { name: 'Device', exact: true }).click();
      await checkScreen('guidance.start');
      await visitScreen('map.layers', 'zones.layer', 'common.close');
      await visitScreen('zones.title', 'zones.advice.low', 'common.close');
      await visitScreen('voiceNotes.mapButton', 'voiceNotes.recordingHint', 'voiceNotes.discard');
      await pressButtons('map.menu');
      await visitScreen('sms.sendMyPosition', 'sms.title', 'common.back');

      await pressButtons('tabs.finds');
      await visitScreen('secrets.unlockButton', 'secrets.unlock.prompt');
      await typePasscode();
      await checkScreen('finds.secret');
      await visitScreen('finds.filterNames.period', 'finds.unfiltered.period', 'common.close');
      await visitScreen('tabs.tracks', 'tabs.tracks');
      await pressAndCheckSecondTap(app.screen.getByRole('button', { name: /\d:\d\d/ }).first());
      await checkScreen('trip.highestLevel');
      await pressButtons('common.close');

      await visitScreen('tabs.settings', 'settings.language');
      await visitScreen('secrets.settings.protect', 'secrets.settings.changePasscode', 'common.back');
      await visitScreen('about.title', 'about.title', 'common.back');
      await visitScreen('settings.offlineMap', 'region.chooseAnother');
      await visitScreen('region.chooseAnother', 'region.download');
    });
  });
}
