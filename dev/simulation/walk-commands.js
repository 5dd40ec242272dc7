import { computeDistance } from 'helpers/geo/compute-distance';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectGuideLine } from 'redux-modules/guidance';
import { selectSelectedTrack } from 'redux-modules/tracks';
import { listTrackPoints } from 'storage/tracks/track-points';
import { BUILT_IN_WALK } from './built-in-walk';
import { createStationaryRoute, createWalkingRoute, roundPosition } from './create-routes';
import { readRecording, RecordingError } from './read-recording';

const LOADED_WALK_KEY = 'gps-loaded-walk';

/** localStorage holds about 5 MB, and a walk that is playing is stored twice. */
const MAX_LOADED_FIX_COUNT = 20000;

/** Outlasts the longest stop that Settings offers. */
const STOP_DURATION_SEC = 31 * 60;

const ON_ROUTE_DISTANCE_M = 30;

/** From farther away the walker jumps to the way back. */
const MAX_APPROACH_DISTANCE_M = 500;

const getWalk = () => JSON.parse(localStorage.getItem(LOADED_WALK_KEY)) ?? BUILT_IN_WALK;

function findNearestVertex(polyline, position) {
  return polyline
    .map((vertex, index) => ({ index, distanceM: computeDistance(vertex, position) }))
    .reduce((nearest, vertex) => (vertex.distanceM < nearest.distanceM ? vertex : nearest));
}

const isNear = (vertex, position) => computeDistance(vertex, position) <= ON_ROUTE_DISTANCE_M;

/** Moves `route` so that it starts at `position`, since a jump to its own start would be interference. */
function translateRoute(route, position) {
  const [latOffset, lonOffset] = [position.lat - route[0].lat, position.lon - route[0].lon];
  return route.map(fix => ({ ...fix, ...roundPosition({ lat: fix.lat + latOffset, lon: fix.lon + lonOffset }) }));
}

/** Plays the loaded or built-in walk: onwards when the walker stands in the middle of it, otherwise whole, from here. */
export function playWalk({ gps }) {
  const walk = getWalk();
  const position = gps.getPosition();
  const { index } = findNearestVertex(walk, position);
  const isMidway = isNear(walk[index], position) && !isNear(walk[0], position) && !isNear(walk.at(-1), position);
  gps.playRoute(translateRoute(isMidway ? walk.slice(index) : walk, position));
}

function getReturnPolyline({ store, database }) {
  const state = store.getState();
  const track = selectSelectedTrack(state) ?? selectActiveTrack(state);
  const polyline = selectGuideLine(state)?.flat() ?? listTrackPoints(database, track?.id ?? null).reverse();
  return polyline.length > 0 ? polyline : getWalk().slice(0, 1);
}

/** Walks the guide line; without Return the shown track in reverse; without a track straight to the walk's start. */
export function playReturnWalk({ gps, app }) {
  const polyline = getReturnPolyline(app);
  const position = gps.getPosition();
  const nearest = isNear(polyline[0], position) ? { index: 0, distanceM: 0 } : findNearestVertex(polyline, position);
  if (nearest.distanceM > MAX_APPROACH_DISTANCE_M) {
    gps.jumpTo(polyline[nearest.index]);
  }
  gps.playRoute(createWalkingRoute([gps.getPosition(), ...polyline.slice(nearest.index)]));
}

export function playStop({ gps }) {
  gps.playRoute(createStationaryRoute(gps.getPosition(), STOP_DURATION_SEC));
}

function moveToWalkStart(device, fileName) {
  device.deviceState.set('walkFileName', fileName);
  device.gps.jumpTo(getWalk()[0]);
  if (selectActiveTrack(device.app.store.getState())) {
    playWalk(device);
  }
}

/** Makes a GPX or CSV `file` the walk. It starts at once during a recording. Rejects with `RecordingError`. */
export async function loadWalkFile(device, file) {
  const route = readRecording(await file.text());
  if (route.length > MAX_LOADED_FIX_COUNT) {
    throw new RecordingError(
      `the panel plays up to ${MAX_LOADED_FIX_COUNT} points, got ${route.length}; use npm run replay`
    );
  }
  localStorage.setItem(LOADED_WALK_KEY, JSON.stringify(route));
  moveToWalkStart(device, file.name);
}

export function selectBuiltInWalk(device) {
  localStorage.removeItem(LOADED_WALK_KEY);
  moveToWalkStart(device, null);
}
