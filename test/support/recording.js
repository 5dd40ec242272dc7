import { computeDistance } from 'helpers/geo/compute-distance';
import { finishRecording, startRecording } from 'redux-modules/recording';
import { readFinishedTrack } from 'storage/tracks/track-repository';
import { createTestDevice, flushPromises } from './test-device';
import { feedSections, TRACK_START } from './tracks';

export const listPoints = ({ database }) => database.execute('SELECT * FROM track_points ORDER BY seq');

function sumStoredDistanceM(app) {
  return listPoints(app).reduce(
    (sum, point, index, points) =>
      sum + (points[index - 1]?.segment === point.segment ? computeDistance(points[index - 1], point) : 0),
    0
  );
}

/** Saves the track and resolves to it, after checking that its distance is that of its stored points. */
export async function finishTrack(app, name) {
  const track = readFinishedTrack(app.database, await app.store.dispatch(finishRecording(name)));
  expect(track.distanceM).toBeCloseTo(sumStoredDistanceM(app), 6);
  return track;
}

/** Records 200 m north from `TRACK_START` on a new device. */
export async function startWalk() {
  const device = createTestDevice();
  const app = await device.launchApp();
  app.store.dispatch(startRecording());
  await flushPromises();
  return { device, app, position: feedSections(app, TRACK_START, { northM: 200 }) };
}

/** Waits until the journal's queued writes, and what follows each in the recorder, have run. */
export async function waitForWrites({ journal }) {
  await journal.runExclusive(() => {});
  await flushPromises();
}
