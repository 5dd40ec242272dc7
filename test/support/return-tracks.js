import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { insertTrackPoint } from 'storage/tracks/track-points';
import { insertTrack } from 'storage/tracks/track-repository';
import { TRACK_START } from './tracks';

const { toPosition } = createLocalProjection(TRACK_START);

/** Returns positions at most `spacingM` apart through the `eastM,northM` pairs of `cornerList`, such as '0,0 0,300'. */
export function createPolyline(cornerList, spacingM = 10) {
  const corners = cornerList.split(' ').map(corner => corner.split(',').map(Number));
  return corners.flatMap(([x, y], index) => {
    const [fromX, fromY] = corners[index - 1] ?? [x, y];
    const stepCount = Math.max(1, Math.ceil(Math.hypot(x - fromX, y - fromY) / spacingM));
    return Array.from({ length: stepCount }, (_, step) => {
      const fraction = (step + 1) / stepCount;
      return toPosition({ x: fromX + (x - fromX) * fraction, y: fromY + (y - fromY) * fraction });
    });
  });
}

/** 1,400 m long; crosses itself 300 m north of its start, which cuts out a loop of 800 m. */
export const LOOP_TRACK = createPolyline('0,0 0,500 200,500 200,300 -300,300');

/** Stores `points` as a finished track and returns its id. */
export function storeFinishedTrack({ database, platform }, points, fields) {
  const id = crypto.randomUUID();
  const t = platform.clock.getWallTimeMs();
  database.runTransaction(() => {
    insertTrack(database, { id, name: 'Walk', state: 'finished', startedAt: t, endedAt: t, ...fields });
    points.forEach((point, seq) => insertTrackPoint(database, id, { seq, t, accuracyM: 8, segment: 0, ...point }));
  });
  return id;
}
