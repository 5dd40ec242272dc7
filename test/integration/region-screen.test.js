import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { createFakeTileSource } from '../fakes/tile-source';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createTestDevice } from '../support/test-device';

async function renderWithTileSource(configOverrides) {
  const app = await renderApp(createTestDevice());
  const tileSource = createFakeTileSource(configOverrides);
  Object.assign(app.platform, tileSource.platformOverrides);
  return { ...app, tileSource };
}

const openRegionScreen = ({ router }) => runStep(() => void router.pushScreen(SCREENS.offlineRegion));

const setPickerZoom = zoom =>
  runStep(() =>
    fireEvent(screen.getByTestId('region-map'), 'regionDidChange', { nativeEvent: { center: [26.55, 53.9], zoom } })
  );

it('refuses an area over a limit, restores the frame after Cancel, downloads and deletes', async () => {
  const app = await renderWithTileSource();
  const listStatuses = () => app.database.execute('SELECT status FROM offline_regions').map(row => row.status);
  app.deviceState.set('freeBytes', 50e6);
  await openRegionScreen(app);
  expect(screen.getByText(/short of space/)).toBeTruthy();
  expect(screen.getByText('Download')).toBeDisabled();
  app.deviceState.set('freeBytes', 8e9);
  await runStep(() => app.deviceState.set('isBackgrounded', true));
  await runStep(() => app.deviceState.set('isBackgrounded', false));
  expect(screen.getByText('Download')).toBeEnabled();

  await setPickerZoom(6);
  expect(screen.getByText(/over 2500\skm²/)).toBeTruthy();
  expect(screen.getByText('Download')).toBeDisabled();

  await setPickerZoom(11);
  app.tileSource.setInterceptor(() => 'stalled');
  await pressText('Download');
  expect(screen.getByText(/^0% downloaded/)).toBeTruthy();
  await pressText('Cancel');
  expect(listStatuses()).toEqual([]);
  expect(screen.getByText(/^6\skm² · about/)).toBeTruthy();

  app.tileSource.setInterceptor(() => null);
  await pressText('Download');
  expect(await screen.findByText(/^Downloaded \d+ \w+ \d{4}$/)).toBeTruthy();
  expect(listStatuses()).toEqual(['ready']);
  await runStep(() => fireEvent.press(screen.getByLabelText('Delete map')));
  await pressText('Delete');
  expect(screen.getByText('Download')).toBeEnabled();
  expect(listStatuses()).toEqual([]);
});

it('marks a style without a URL as unavailable, and the whole screen when both are unset', async () => {
  const app = await renderWithTileSource({ rasterTileUrl: undefined });
  await runStep(() => fireEvent.press(screen.getByLabelText('Map layers')));
  expect(screen.getByRole('radio', { name: /Satellite/ })).toHaveTextContent(/Unavailable/);
  await pressText('Download a map');
  expect(screen.getByText(/Scheme only: satellite is unavailable/)).toBeTruthy();
  await runStep(() => fireEvent.press(screen.getByLabelText('Back')));

  delete app.platform.config.vectorTileUrl;
  await openRegionScreen(app);
  expect(screen.getByText('Map downloads are unavailable')).toBeTruthy();
});
