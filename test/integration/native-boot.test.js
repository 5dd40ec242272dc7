// The order matters: the library fakes need Node's built-ins, and the app must load without them.
import { createFakeLibraries } from '../fakes/libraries';
import { createTestDevice, flushPromises } from '../support/test-device';
import '../support/hermes-globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getUtcOffsetMinutes } from 'helpers/dates/local-time';
import { createPlatform } from 'platform/create-platform';
import { selectSecretFinds } from 'redux-modules/secrets';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { startApp } from '../../app/main';
import { createNavigationStandIn } from '../../dev/stand-ins/navigation';
import { sendToApp } from '../../dev/stand-ins/incoming';
import { createFakePlatform } from '../fakes';
import { createFind } from '../support/finds';
import { createStraightRoute } from '../support/routes';
import { protectSecrets } from '../support/secrets';

const runStep = operation => act(() => Promise.resolve(operation()).then(flushPromises));

function emitWalk(deviceState, northM) {
  const startTimeMs = Date.now();
  for (const { lat, lon, accuracyM, elapsedSec } of createStraightRoute({ lat: 53.98, lon: 26.5 }, { northM })) {
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM, speed: 1, heading: 0 };
    deviceState.set('gpsPosition', { coords, timestamp: startTimeMs + elapsedSec * 1000 });
  }
}

afterEach(() => jest.restoreAllMocks());

it.each(['android', 'ios'])('onboards, records and unlocks through the %s adapters under Hermes globals', async os => {
  const errorSpy = jest.spyOn(console, 'error');
  const device = createTestDevice();
  const { deviceState } = device;
  const { navigation, backHandler, rootElement } = createNavigationStandIn();
  const libraries = {
    ...createFakeLibraries(device, os),
    Navigation: navigation,
    BackHandler: { addEventListener: (eventName, onBack) => ({ remove: backHandler.watchPresses(onBack) }) }
  };
  const { store, i18n, journal } = await device.startProcess(({ faults }) => {
    const platform = createPlatform(libraries);
    faults.addExitHandler(() => platform.keepAwake.setEnabled(false));
    return startApp({ ...platform, faults });
  });

  render(rootElement);
  await runStep(() => fireEvent.press(screen.getByText(i18n.t('onboarding.accept'))));
  await runStep(() => fireEvent.press(screen.getByText(i18n.t('onboarding.allowLocation'))));
  await runStep(() => sendToApp(deviceState, 'shortcut', 'startTrack'));
  await runStep(() => emitWalk(deviceState, 150));
  expect(deviceState.get('isKeptAwake')).toBe(true);
  expect(deviceState.get('notificationRequestCount', 0)).toBe(os === 'android' ? 1 : 0);

  const timeFields = { foundAt: Date.now(), utcOffsetMinutes: getUtcOffsetMinutes(Date.now()) };
  const secretFind = createFind({ ...timeFields, isSecret: true, notes: 'Under the old oak' });
  await runStep(() => protectSecrets({ store }));
  for (const find of [secretFind, ...Array.from({ length: 5 }, () => createFind(timeFields))]) {
    await runStep(() => journal.saveFind(find));
  }
  await runStep(() => deviceState.set('appState', 'background'));
  expect(selectSecretFinds(store.getState())).toEqual([]);
  expect(deviceState.get('widgetSummary')).toMatchObject({
    // This plural form needs the Intl.PluralRules polyfill.
    seasonCount: expect.stringContaining('5 знаходак'),
    recording: { distance: expect.stringMatching(/^1\d\d\sм$/) }
  });

  await runStep(() => deviceState.set('appState', 'active'));
  await runStep(() => store.dispatch(unlockWithBiometrics()));
  expect(selectSecretFinds(store.getState())).toMatchObject([{ notes: secretFind.notes }]);
  expect(errorSpy).not.toHaveBeenCalled();
  expect([globalThis.TextDecoder, globalThis.structuredClone]).toEqual([undefined, undefined]);
});

it('gives the phone every platform member that the other tests rely on', () => {
  const device = createTestDevice();
  const { faults, ...expectedMembers } = createFakePlatform(device);
  const platform = createPlatform(createFakeLibraries(device, 'android'));
  expect(Object.keys(platform)).toEqual(expect.arrayContaining(Object.keys(expectedMembers)));
});
