import { fireEvent, screen, within } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { openMapSheet, viewportChanged } from 'redux-modules/map';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { runRegionDownload } from '../../dev/demo/run-region-download';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { createFakeTileSource } from '../fakes/tile-source';
import { saveNewFind } from '../support/finds';
import { BBOX_A, BBOX_B } from '../support/regions';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, installProtection } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { createViewport } from '../support/viewports';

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

it('offers the scheme alone when the imagery fails, and has no bin beside a download', async () => {
  const app = await renderWithTileSource();
  await runStep(() => runRegionDownload(app.store, BBOX_A));
  app.tileSource.setInterceptor(() => 'status403');
  await runStep(() => runRegionDownload(app.store, BBOX_B));
  await pressText('The map download failed.');
  expect(screen.getByText(/^Your old map: /)).toBeTruthy();
  expect(screen.queryByLabelText('Delete map')).toBeNull();
  await runStep(() => fireEvent.press(screen.getByLabelText('Back')));
  expect(screen.queryByText('The map download failed.')).toBeNull();

  await openRegionScreen(app);
  app.tileSource.setInterceptor(() => 'imageryRefused');
  await pressText('Retry');
  expect(await screen.findByText(/the imagery did not.*refused.*Replace your old map/)).toBeTruthy();
  await pressText('Use the scheme alone');
  expect(app.database.execute('SELECT west, status FROM offline_regions')).toEqual([{ west: 27.5, status: 'ready' }]);
});

it('says that the map has ended beside a zone warning, and loads the villages only when zoomed in', async () => {
  const app = await renderWithTileSource();
  const hasVillages = () => screen.UNSAFE_queryAllByProps({ id: 'overview-villages' }).length > 0;
  expect(hasVillages()).toBe(false);
  await runStep(() => runRegionDownload(app.store, BBOX_A));
  await runStep(() => app.platform.location.jumpTo(SAMPLE_POSITIONS.high));
  await runStep(() => app.store.dispatch(viewportChanged(createViewport(SAMPLE_POSITIONS.high, 12))));
  expect(screen.getByText(/Gathering is forbidden/)).toBeTruthy();
  expect(screen.getByText('Outside your map.')).toBeTruthy();
  expect(hasVillages()).toBe(true);
});

it('gives the distance and direction to the nearest zone', async () => {
  const { store } = await renderApp(createTestDevice());
  await runStep(() => store.dispatch(openMapSheet({ type: 'zone', position: { lat: 54.3, lon: 26.9 } })));
  expect(screen.getByText(/^The nearest zone is 7.3\skm south-west/)).toBeTruthy();
});

it('shows zones and a secret find in the picker, and leaves the find after a lock', async () => {
  const app = await renderWithTileSource();
  const getPickerProps = type =>
    within(screen.getByTestId('region-map'))
      .UNSAFE_getAllByType(type)
      .map(element => element.props);
  const listFeatures = id => JSON.parse(getPickerProps('GeoJSONSource').find(source => source.id === id).data).features;
  await runStep(() => installProtection(app));
  await runStep(() => app.store.dispatch(unlockWithBiometrics()));
  await runStep(() => saveNewFind(app, { position: { lat: 53.9, lon: 26.55 }, isSecret: true }));
  await openRegionScreen(app);
  await setPickerZoom(14);
  expect(listFeatures('zones')).not.toEqual([]);
  expect(listFeatures('finds')).toHaveLength(1);

  const unlockedMap = screen.getByTestId('region-map');
  await runStep(() => backgroundAndReturn(app));
  expect(screen.getByTestId('region-map') === unlockedMap).toBe(false);
  expect(getPickerProps('Camera')[0].initialViewState).toEqual({ center: [27.975, 53.715], zoom: 9 });
  await setPickerZoom(14);
  expect(listFeatures('finds')).toEqual([]);
});
