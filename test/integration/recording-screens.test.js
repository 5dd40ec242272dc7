import { fireEvent, screen } from '@testing-library/react-native';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectActiveTrack, selectIsRecording } from 'redux-modules/recording';
import { createFind } from '../support/finds';
import { startWalk } from '../support/recording';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { installProtection } from '../support/secrets';

const pressLabel = label => runStep(() => void fireEvent.press(screen.getAllByLabelText(label).at(-1)));

/** Renders the app `delayMs` after a kill, 200 m into a recording. */
async function renderKilledWalk(delayMs = 0) {
  const { device, app: killedApp, position } = await startWalk();
  killedApp.platform.clock.advanceWallTime(delayMs);
  const app = await renderApp(device);
  await runStep(() => app.platform.location.jumpTo(position));
  return { app, position };
}

describe('recording screens', () => {
  it('leaves a killed track paused when its sheet is closed, and asks before discarding it', async () => {
    const { app } = await renderKilledWalk();
    await pressLabel('Close');
    expect(screen.getByTestId('track-panel')).toHaveTextContent(/Paused.*Start: 200\sm south/);
    await pressLabel('Stop');
    await pressText('Don’t save');
    expect(selectActiveTrack(app.store.getState())).not.toBeNull();
    await pressText('Delete');
    expect(app.database.execute('SELECT id FROM tracks')).toEqual([]);
    expect(screen.queryByTestId('track-panel')).toBeNull();
  });

  it('returns along an automatically finished track in one tap', async () => {
    const { app } = await renderKilledWalk(20 * 3600000);
    await pressText('Return along it');
    expect(selectIsGuidanceActive(app.store.getState())).toBe(true);
  });

  it('does not say Recording while location is off, and opens its settings', async () => {
    const { app } = await renderKilledWalk();
    await pressText('Continue');
    await runStep(app.platform.location.disableService);
    expect(screen.getByTestId('track-panel')).toHaveTextContent(/No GPS/);
    await pressText('Enable location');
    expect(app.deviceState.get('settingsPage')).toBe('location');
  });

  it('offers to go back before a secret track is saved far from its start', async () => {
    const { app, position } = await renderKilledWalk();
    await runStep(() => installProtection(app));
    await runStep(() => app.journal.saveFind(createFind({ lat: position.lat, lon: position.lon, isSecret: true })));
    await pressText('Finish');
    expect(screen.getByText(/this track will be hidden/)).toBeOnTheScreen();
    await pressText('Keep recording and go back');
    expect([selectIsRecording, selectIsGuidanceActive].map(selector => selector(app.store.getState()))).toEqual([
      true,
      true
    ]);
  });
});
