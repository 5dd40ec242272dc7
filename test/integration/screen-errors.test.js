import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { selectActiveTrack, startRecording } from 'redux-modules/recording';
import { renderApp, runStep } from '../support/rendered-app';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

afterEach(() => jest.restoreAllMocks());

it('shows a message when the map screen throws, and keeps recording', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp(createTestDevice());
  const { mapComponents } = app.platform;
  await runStep(() => app.store.dispatch(startRecording()));

  app.platform.mapComponents = null;
  const position = await runStep(() => feedSections(app, TRACK_START, { northM: 20 }));
  expect(screen.getByText('This screen failed to open')).toBeTruthy();
  await runStep(() => feedSections(app, position, { northM: 200 }));
  expect(selectActiveTrack(app.store.getState()).distanceM).toBeGreaterThan(180);

  await runStep(() => app.router.selectTab(SCREENS.finds));
  expect(screen.getByText('No finds yet')).toBeTruthy();
  await runStep(() => app.router.selectTab(SCREENS.map));
  app.platform.mapComponents = mapComponents;
  await runStep(() => fireEvent.press(screen.getByText('Retry')));
  expect(screen.getByLabelText('Pause')).toBeTruthy();
});

it('explains a journal from a newer version', async () => {
  const device = createTestDevice();
  (await device.launchApp()).database.execute('PRAGMA user_version = 999');
  await renderApp(device);
  expect(screen.getByText(/A newer version of Baravik/)).toBeTruthy();
});
