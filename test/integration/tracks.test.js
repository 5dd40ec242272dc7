import { viewportChanged } from 'redux-modules/map';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import {
  deleteTrack,
  loadNextTrackPage,
  loadTrackList,
  openTrack,
  selectTrackList,
  TRACK_PAGE_SIZE
} from 'redux-modules/tracks';
import { selectWaypoints } from 'redux-modules/waypoints';
import { createFind } from '../support/finds';
import { createTrack, createVoiceWaypoint } from '../support/records';
import { offsetPosition } from '../support/routes';
import { installProtection } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { TRACK_START } from '../support/tracks';

const VIEWPORT = { center: [26.9, 54.3], zoom: 14, bounds: [26.89, 54.29, 26.91, 54.31] };

let app;

const listTrackIds = () => selectTrackList(app.store.getState()).map(track => track.id);

function listShownWaypoints(viewport = VIEWPORT) {
  app.store.dispatch(viewportChanged(viewport));
  return selectWaypoints(app.store.getState());
}

/** Saves a track from `origin` with a find and a voice waypoint there, and resolves to its id. */
async function saveTrack(origin, findFields) {
  const track = createTrack(origin);
  await app.journal.saveRecords({
    tracks: [track],
    finds: [createFind({ ...origin, trackId: track.id, ...findFields })],
    waypoints: [createVoiceWaypoint(origin, { trackId: track.id })]
  });
  return track.id;
}

beforeEach(async () => {
  app = await createTestDevice().launchApp();
  app.store.dispatch(loadTrackList());
});

describe('track list', () => {
  it('pages newest first without skipping tracks that started together', async () => {
    const tracks = Array.from({ length: TRACK_PAGE_SIZE + 2 }, () => createTrack(TRACK_START));
    const newestTrack = createTrack(TRACK_START, { startedAt: tracks[0].startedAt + 1000 });
    await app.journal.saveRecords({ tracks: [...tracks, newestTrack] });
    expect(listTrackIds()).toHaveLength(TRACK_PAGE_SIZE);
    app.store.dispatch(loadNextTrackPage());
    expect(listTrackIds()).toEqual([
      newestTrack.id,
      ...tracks
        .map(track => track.id)
        .sort()
        .reverse()
    ]);
  });

  it('deletes points, waypoints and voice files with a track, and unlinks its finds', async () => {
    const { database, platform, store } = app;
    const trackId = await saveTrack(TRACK_START, { isSecret: true });
    expect(await platform.files.listFiles('media')).toHaveLength(1);
    await store.dispatch(deleteTrack(trackId));
    expect(JSON.stringify(store.getState())).not.toContain(trackId);
    expect(database.execute('SELECT seq FROM track_points UNION ALL SELECT id FROM waypoints')).toEqual([]);
    expect(database.execute('SELECT trackId FROM documents')).toEqual([{ trackId: null }]);
    expect(await platform.files.listFiles('media')).toEqual([]);
  });

  it('loads only the waypoints around the viewport', async () => {
    await saveTrack(TRACK_START);
    expect(listShownWaypoints({ center: [27.9, 54.3], zoom: 14, bounds: [27.89, 54.29, 27.91, 54.31] })).toEqual([]);
    expect(listShownWaypoints()).toHaveLength(1);
  });

  it('hides a secret track and its waypoints from a lock until the unlock', async () => {
    await installProtection(app);
    const ordinaryTrackId = await saveTrack(offsetPosition(TRACK_START, { eastM: 300 }));
    const secretTrackId = await saveTrack(TRACK_START, { isSecret: true });
    expect(listShownWaypoints()).toHaveLength(2);
    expect(await app.store.dispatch(openTrack(secretTrackId))).toBe(true);

    app.store.dispatch(lockSecrets());
    expect(await app.store.dispatch(openTrack(secretTrackId))).toBe(false);
    expect(listTrackIds()).toEqual([ordinaryTrackId]);
    expect(listShownWaypoints()).toMatchObject([{ trackId: ordinaryTrackId }]);
    expect(JSON.stringify(app.store.getState())).not.toContain(secretTrackId);

    await app.store.dispatch(unlockWithBiometrics());
    expect(listTrackIds()).toHaveLength(2);
    expect(selectWaypoints(app.store.getState())).toHaveLength(2);
  });
});
