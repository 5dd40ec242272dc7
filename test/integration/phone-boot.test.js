// The order matters: the library fakes need Node's built-ins, and the app must load without them.
import { createFakeLibraries } from '../fakes/libraries';
import { createTestDevice } from '../support/test-device';
import '../support/hermes-globals';
import { createPlatform } from 'platform/create-platform';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { createFakePlatform } from '../fakes';
import { createFind } from '../support/finds';
import { renderPhoneApp } from '../support/phone-app';
import { pressText, runStep } from '../support/rendered-app';
import { protectSecrets } from '../support/secrets';

afterEach(() => jest.restoreAllMocks());

it.each(['android', 'ios'])('onboards, records and unlocks through the %s adapters under Hermes globals', async os => {
  const errorSpy = jest.spyOn(console, 'error');
  const device = createTestDevice();
  const app = await renderPhoneApp(device, createFakeLibraries(device, os));
  const { database, deviceState, i18n, journal, store } = app;
  const listSecretNotes = () => database.execute('SELECT notes FROM visible_finds WHERE isSecret');

  await pressText(i18n.t('onboarding.accept'));
  await pressText(i18n.t('onboarding.allowLocation'));
  await app.sendRequest('shortcut', 'startTrack');
  await app.walkNorth(150);
  expect(deviceState.get('isKeptAwake')).toBe(true);
  expect(deviceState.get('notificationRequestCount', 0)).toBe(os === 'android' ? 1 : 0);

  const secretFind = createFind({ isSecret: true, notes: 'Under the old oak', lat: 54.5 });
  await runStep(() => protectSecrets(app));
  for (const find of [secretFind, ...Array.from({ length: 5 }, () => createFind())]) {
    await runStep(() => journal.saveFind(find));
  }
  await app.setAppState('background');
  expect(listSecretNotes()).toEqual([]);
  expect(deviceState.get('widgetSummary')).toMatchObject({
    // This plural form needs the Intl.PluralRules polyfill.
    seasonCount: expect.stringContaining('5 знаходак'),
    recording: { distance: expect.stringMatching(/^1\d\d\sм$/) }
  });

  await app.setAppState('active');
  await runStep(() => store.dispatch(unlockWithBiometrics()));
  expect(listSecretNotes()).toEqual([{ notes: secretFind.notes }]);
  expect(errorSpy).not.toHaveBeenCalled();
  expect([globalThis.DecompressionStream, globalThis.structuredClone]).toEqual([undefined, undefined]);
});

it('gives the phone every platform member that the other tests rely on', () => {
  const device = createTestDevice();
  const { faults, ...expectedMembers } = createFakePlatform(device);
  const platform = createPlatform(createFakeLibraries(device, 'android'));
  expect(Object.keys(platform)).toEqual(expect.arrayContaining(Object.keys(expectedMembers)));
});
