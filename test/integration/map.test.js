import { fireEvent, screen } from '@testing-library/react-native';
import { MAP_IMAGES } from 'assets/markers';
import speciesList from 'assets/data/species.json';
import { secretViewCleared } from 'redux-modules/events';
import { editDraft } from 'redux-modules/find-editor/draft';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectCameraTarget, selectMapSheet, viewportChanged } from 'redux-modules/map';
import { sendToApp } from '../../dev/stand-ins/incoming';
import { openNewFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, protectSecrets } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { createViewport } from '../support/viewports';
import { saveVoiceWaypoint } from '../support/voice-waypoints';

const POSITION = { lat: 54.30137, lon: 26.90173 };

let app;

const dispatchAction = action => runStep(() => void app.store.dispatch(action));
const typeCoordinates = text =>
  runStep(() => fireEvent.changeText(screen.getByLabelText('Coordinates or a link'), text));

function pressSource(id, { lat, lon }) {
  const source = screen.UNSAFE_getAllByType('GeoJSONSource').find(({ props }) => props.id === id);
  return runStep(() => source.props.onPress({ nativeEvent: { lngLat: [lon, lat] }, stopPropagation() {} }));
}

beforeEach(async () => {
  app = await renderApp(createTestDevice());
});

it('has a marker image for each species', () => {
  expect(speciesList.filter(({ id }) => !(`find-${id}` in MAP_IMAGES))).toEqual([]);
});

it('keeps its zoom when it is reset twice before the new view reports a viewport', async () => {
  await runStep(() =>
    [viewportChanged(createViewport(POSITION, 16)), secretViewCleared(), secretViewCleared()].forEach(
      app.store.dispatch
    )
  );
  expect(selectCameraTarget(app.store.getState())).toEqual({ isFollowing: true, zoom: 16 });
});

it('reaches each of two voice marks and the find above them', async () => {
  await runStep(() => saveVoiceWaypoint(app, POSITION, 'first'));
  await runStep(() => saveVoiceWaypoint(app, POSITION, 'second'));
  await runStep(() => openNewFind(app, POSITION));
  await dispatchAction(editDraft({ speciesId: 'boletus_edulis' }));
  await pressText('Save');
  await screen.findByLabelText('Menu', {}, { timeout: 20000 });
  await dispatchAction(viewportChanged(createViewport(POSITION, 18)));

  const waypointIds = new Set();
  for (const index of [0, 1]) {
    await pressSource('finds', POSITION);
    await runStep(() => fireEvent.press(screen.getAllByText('Voice note')[index]));
    expect(screen.getByText('Go here')).toBeTruthy();
    waypointIds.add(selectMapSheet(app.store.getState()).waypoint.id);
  }
  expect(waypointIds.size).toBe(2);

  await pressSource('finds', POSITION);
  await pressText(/^Cep/);
  await pressText('Go here');
  expect(selectIsGuidanceActive(app.store.getState())).toBe(true);
});

describe('Go to coordinates', () => {
  it('shows a shared point with its zone level, and acts only on a press', async () => {
    await runStep(() => sendToApp(app.deviceState, 'text', 'geo:52.5611,31.1791'));
    expect(screen.getByText(app.i18n.t('zones.statuses.high'))).toBeTruthy();
    expect(selectCameraTarget(app.store.getState()).center).toEqual([31.1791, 52.5611]);
    expect(screen.queryByText('New find')).toBeNull();

    await pressText('Add find here');
    expect(screen.getByText('New find')).toBeTruthy();
  });

  it('waits with a shared point until the open screen closes', async () => {
    await runStep(() => openNewFind(app, POSITION));
    await runStep(() => sendToApp(app.deviceState, 'text', 'geo:52.5611,31.1791'));
    expect(screen.getByText('New find')).toBeTruthy();
    await dispatchAction(editDraft({ speciesId: 'boletus_edulis' }));
    await pressText('Save');
    expect(await screen.findByText('52.56110, 31.17910', {}, { timeout: 20000 })).toBeTruthy();
  });

  it('drops its text and its point on a lock, and stays open', async () => {
    await runStep(() => protectSecrets(app));
    await runStep(() => sendToApp(app.deviceState, 'text', 'geo:52.5611,31.1791'));
    await runStep(() => backgroundAndReturn(app));
    expect(screen.getByLabelText('Coordinates or a link').props.value).toBe('');
    expect(JSON.stringify(app.store.getState())).not.toContain('52.5611');
  });

  it('names the cause for pasted text, stays quiet while typing, and offers a swap', async () => {
    await runStep(() => fireEvent.press(screen.getByLabelText('Menu')));
    await pressText('Go to coordinates');
    await typeCoordinates('5');
    expect(screen.queryByText(/^No coordinates/)).toBeNull();
    await typeCoordinates('');
    app.deviceState.set('clipboardText', 'https://maps.app.goo.gl/AbCd');
    await pressText('Paste');
    expect(screen.getByText(/needs a network/)).toBeTruthy();

    await typeCoordinates('27.556780,53.901230');
    expect(screen.queryByText('Add find here')).toBeNull();
    await pressText('Swap them');
    expect(selectMapSheet(app.store.getState()).position).toEqual({ lat: 53.90123, lon: 27.55678 });
  });
});
