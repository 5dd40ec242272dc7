import { finishRecording, startRecording } from 'redux-modules/recording';
import { createStraightRoute } from './routes';

export const TRACK_START = { lat: 54.3, lon: 26.9 };

/** Feeds consecutive `sections` (options of `createStraightRoute`) from `origin`, and returns the final position. */
export function feedSections({ platform }, origin, ...sections) {
  return sections.reduce((position, section) => {
    const route = createStraightRoute(position, section);
    platform.location.feedRoute(route);
    return route.at(-1);
  }, origin);
}

/** Records and saves a track of `sections` from `TRACK_START`, and resolves to its id. */
export function recordTrack(app, ...sections) {
  app.platform.location.jumpTo(TRACK_START);
  app.store.dispatch(startRecording());
  feedSections(app, TRACK_START, ...sections);
  return app.store.dispatch(finishRecording());
}
