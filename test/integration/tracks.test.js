import { findsChanged, secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { selectCameraTarget, viewportChanged } from 'redux-modules/map';
import { selectMessage } from 'redux-modules/messages';
import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import {
  deleteTrack,
  loadNextTrackPage,
  loadTrackList,
  openTrack,
  selectSelectedTrack,
  selectTrackList,
  TRACK_PAGE_SIZE
} from 'redux-modules/tracks';
import { createWaypoint, selectWaypoints } from 'redux-modules/waypoints';
import { isTrackVisible, RETURN_WINDOW_MS } from 'storage/tracks/track-visibility';
import { offsetPosition } from '../support/routes';
import { createTestDevice } from '../support/test-device';
import { feedSections, recordTrack, TRACK_START } from '../support/tracks';

const ROUND_TRIP = [{ northM: 150 }, { durationSec: 620 }, { northM: -150 }];
const VIEWPORT = { center: [26.9, 54.3], zoom: 14, bounds: [26.89, 54.29, 26.91, 54.31] };

const listTrackIds = ({ store }) => selectTrackList(store.getState()).map(track => track.id);

function listShownWaypoints({ store }, viewport = VIEWPORT) {
  store.dispatch(viewportChanged(viewport));
  return selectWaypoints(store.getState());
}

/** The rule reads only these columns of a secret find. */
function insertSecretDocument({ database, store }, trackId) {
  const row = { kind: 'find', findId: crypto.randomUUID(), trackId, isSecret: true, isEncrypted: true };
  database.insertRow('documents', { ...row, content: new Uint8Array(1) });
  store.dispatch(findsChanged());
}

async function launchWithTrackList(device = createTestDevice()) {
  const app = await device.launchApp();
  app.store.dispatch(loadTrackList());
  return app;
}

afterEach(() => jest.useRealTimers());

describe('track list', () => {
  it('pages newest first without skipping tracks that started together', async () => {
    const app = await launchWithTrackList();
    const trackIds = Array.from({ length: TRACK_PAGE_SIZE + 2 }, () => recordTrack(app));
    app.platform.clock.advanceWallTime(1000);
    const newestTrackId = recordTrack(app);
    expect(listTrackIds(app)).toHaveLength(TRACK_PAGE_SIZE);
    app.store.dispatch(loadNextTrackPage());
    expect(listTrackIds(app)).toEqual([newestTrackId, ...trackIds.sort().reverse()]);
  });

  it('deletes points, waypoints and voice files with a track, and unlinks its finds', async () => {
    const app = await launchWithTrackList();
    const { database, mediaStore, platform, store } = app;
    const trackId = recordTrack(app, ...ROUND_TRIP);
    insertSecretDocument(app, trackId);
    const [{ id: waypointId }] = listShownWaypoints(app);
    const voiceFilePath = await mediaStore.runWrite(async writeFile => {
      const filePath = await writeFile(new Uint8Array(4), 'm4a');
      database.insertRow('voice_notes', { id: 'note', waypointId, filePath, durationSec: 1, createdAt: 0 });
      return filePath;
    });
    await expect(platform.files.readFile(voiceFilePath)).resolves.toHaveLength(4);

    await store.dispatch(deleteTrack(trackId));
    expect(JSON.stringify(store.getState())).not.toContain(trackId);
    expect(database.execute('SELECT seq FROM track_points UNION ALL SELECT id FROM waypoints')).toEqual([]);
    expect(database.execute('SELECT trackId FROM documents')).toEqual([{ trackId: null }]);
    await expect(platform.files.readFile(voiceFilePath)).rejects.toThrow();
  });

  it('loads only the waypoints around the viewport', async () => {
    const app = await launchWithTrackList();
    recordTrack(app, ...ROUND_TRIP);
    expect(listShownWaypoints(app, { center: [27.9, 54.3], zoom: 14, bounds: [27.89, 54.29, 27.91, 54.31] })).toEqual(
      []
    );
    expect(listShownWaypoints(app)).toHaveLength(1);
  });
});

describe('while secret finds are locked', () => {
  it('hides a track that holds one, its waypoints and waypoints near one, until unlock', async () => {
    const app = await launchWithTrackList();
    const { database, store } = app;
    const ordinaryTrackId = recordTrack(app, ...ROUND_TRIP);
    const secretTrackId = recordTrack(app, ...ROUND_TRIP);
    const nearWaypoint = store.dispatch(createWaypoint({ kind: 'voice', position: TRACK_START }));
    database.execute('UPDATE waypoints SET isNearSecretFind = 1 WHERE id = ?', [nearWaypoint.id]);
    insertSecretDocument(app, secretTrackId);
    expect(listShownWaypoints(app)).toHaveLength(3);

    const lockedStates = [];
    const unsubscribe = store.subscribe(() => lockedStates.push(store.getState()));
    store.dispatch(secretsLocked());
    expect(store.dispatch(openTrack(secretTrackId))).toBe(false);
    expect(listTrackIds(app)).toEqual([ordinaryTrackId]);
    expect(listShownWaypoints(app)).toMatchObject([{ trackId: ordinaryTrackId }]);
    unsubscribe();
    expect(JSON.stringify(lockedStates)).not.toContain(secretTrackId);

    store.dispatch(secretsUnlocked());
    expect(listTrackIds(app)).toEqual([secretTrackId, ordinaryTrackId]);
    expect(selectWaypoints(store.getState())).toHaveLength(3);
  });

  it('keeps the active track, and hides it when it is saved within 100 m of its start', async () => {
    const app = await launchWithTrackList();
    app.store.dispatch(startRecording());
    const { id } = selectActiveTrack(app.store.getState());
    feedSections(app, TRACK_START, { northM: 95 });
    insertSecretDocument(app, id);
    app.store.dispatch(secretsLocked());
    expect(isTrackVisible(app.database, id, { isLocked: true, nowMs: 0 })).toBe(true);
    app.store.dispatch(finishRecording());
    expect(selectMessage(app.store.getState()).key).toBe('recording.savedAndHidden');
    expect(JSON.stringify(app.store.getState())).not.toContain(id);
  });

  async function lockAwayFromStart() {
    const app = await launchWithTrackList();
    insertSecretDocument(app, recordTrack(app, { northM: 105 }));
    app.store.dispatch(secretsLocked());
    return app;
  }

  it('keeps a track stopped over 100 m from its start until the user gets there', async () => {
    const app = await lockAwayFromStart();
    const position = feedSections(app, offsetPosition(TRACK_START, { northM: 105 }), { northM: -80 });
    expect(selectSelectedTrack(app.store.getState())).not.toBeNull();
    feedSections(app, position, { northM: -10 });
    expect(selectSelectedTrack(app.store.getState())).toBeNull();
    expect(listTrackIds(app)).toEqual([]);
  });

  it('hides that track after 12 hours, and setting the clock back does not reveal it', async () => {
    jest.useFakeTimers();
    const app = await lockAwayFromStart();
    app.platform.clock.advanceWallTime(RETURN_WINDOW_MS - 1);
    await jest.advanceTimersByTimeAsync(60000);
    expect(listTrackIds(app)).toHaveLength(1);
    app.platform.clock.advanceWallTime(1);
    await jest.advanceTimersByTimeAsync(60000);
    expect(selectSelectedTrack(app.store.getState())).toBeNull();
    expect(selectCameraTarget(app.store.getState()).bounds).toBeUndefined();
    app.platform.clock.advanceWallTime(-RETURN_WINDOW_MS);
    app.store.dispatch(loadTrackList());
    expect(listTrackIds(app)).toEqual([]);
  });
});
