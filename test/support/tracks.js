import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { createStraightRoute } from './routes';

export const TRACK_START = { lat: 54.3, lon: 26.9 };

/** Feeds consecutive straight legs (see `createStraightRoute`) from `origin`, and returns the final position. */
export function feedLegs({ platform }, origin, ...legs) {
  return legs.reduce((position, leg) => {
    const route = createStraightRoute(position, leg);
    platform.location.feedRoute(route);
    return route.at(-1);
  }, origin);
}

/** Records and saves a track of `legs` from `TRACK_START`, and returns its id. */
export function recordTrack(app, ...legs) {
  app.store.dispatch(startRecording());
  const { id } = selectActiveTrack(app.store.getState());
  feedLegs(app, TRACK_START, ...legs);
  app.store.dispatch(finishRecording());
  return id;
}
