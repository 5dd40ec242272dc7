import { SAMPLE_PASSCODE } from '../../dev/demo/sample-outings';
import { pressAndCheckSecondTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { choosePhoto } from './support/photos';
import { enterPasscode } from './support/secrets';

// Each configuration is language:width:height:textScale. The default has the least room. Screenshots go to test-results/.
const CONFIGURATIONS = (process.env.SCREEN_CONFIGURATIONS ?? 'be:360:640:1.3').split(',');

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

  const typePasscode = async () => enterPasscode(app, SAMPLE_PASSCODE, await translateKey('secrets.keypad.submit'));
  return { checkScreen, getButton, pressButtons, typePasscode, visitScreen };
}

for (const configuration of CONFIGURATIONS) {
  const [language, ...dimensions] = configuration.split(':');
  const [width, height, textScale] = dimensions.map(Number);

  test.describe(`screens at ${configuration} fit, are translated, pass axe and ignore second taps`, () => {
    test.use({ locale: language, viewport: { width, height }, blocksChangedAreas: true });
    test.slow();

    test('a first walk', async ({ app, page }, testInfo) => {
      const { checkScreen, getButton, typePasscode, visitScreen } = createScreenDriver(page, app, testInfo);
      await app.launch({ isOnboarded: false, textScale });
      await checkScreen('disclaimer.title');
      await visitScreen('onboarding.accept', 'onboarding.locationTitle', 'onboarding.allowLocation');
      await checkScreen('zones.statuses.low');
      await visitScreen('tabs.finds', 'finds.emptyTitle');
      await visitScreen('tabs.tracks', 'tracks.emptyTitle', 'tracks.record');
      await app.walk({ eastM: 600, northM: 100 });
      await checkScreen('zones.entryWarnings.elevated');

      await visitScreen('map.addFind', 'editor.newTitle');
      await visitScreen('editor.chooseSpecies', 'speciesPicker.title', 'common.back', 'editor.unknownSpecies');
      await visitScreen('editor.scan', 'scanner.hint');
      await choosePhoto(page, await getButton('editor.gallery'));
      await checkScreen('scanner.retake');
      await visitScreen('scanner.confirm', 'editor.newTitle');
      await app.screen.getByRole('switch').click();
      await typePasscode();
      await typePasscode();
      await checkScreen('secrets.biometricsWarning');
      await visitScreen('secrets.setup.declineBiometrics', 'secrets.recovery.shownOnce', 'common.back');
      await visitScreen('common.save', 'zones.saveAnyway', 'zones.saveAnyway');

      await visitScreen('guidance.start', 'guidance.shortest');
      await visitScreen('recording.buttons.stop', 'recording.saveTitle', 'common.close');
      await visitScreen('pocketMode.title', 'pocketMode.exit');
      await app.relaunch();
      await checkScreen('recording.restoreTitle');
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

      await visitScreen('tabs.settings', 'settings.language');
      await visitScreen('secrets.settings.protect', 'secrets.settings.changePasscode', 'common.back');
      await visitScreen('about.title', 'disclaimer.title', 'common.back');
      await visitScreen('settings.offlineMap', 'region.chooseAnother');
      await visitScreen('region.chooseAnother', 'region.download');
    });
  });
}
