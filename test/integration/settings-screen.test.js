import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createTestDevice } from '../support/test-device';

it('keeps the stop duration within 5..30 minutes and stores each setting', async () => {
  const device = createTestDevice();
  const { router } = await renderApp(device);
  await runStep(() => router.selectTab(SCREENS.settings));
  fireEvent.press(screen.getByLabelText('Shorter stop'));
  expect(screen.getByLabelText('Shorter stop')).toBeDisabled();
  for (const stopMinutes of [10, 15, 20, 25, 30]) {
    fireEvent.press(screen.getByLabelText('Longer stop'));
    expect(screen.getByText(`${stopMinutes} minutes`)).toBeTruthy();
  }
  expect(screen.getByLabelText('Longer stop')).toBeDisabled();
  await pressText('Radiation zones on the map');
  await pressText('Language');
  await pressText('Русский');

  const { store } = await device.launchApp();
  expect(store.getState().settings).toMatchObject({ stopMinutes: 30, zonesVisible: false, language: 'ru' });
});
