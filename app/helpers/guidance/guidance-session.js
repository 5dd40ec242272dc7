import { computeDistance } from 'helpers/geo/compute-distance';
import { getIntervalSec } from 'helpers/location/reachability';
import { isDrivenMove } from 'helpers/recording/get-last-walk';
import { measureLine } from './bearings';
import { createRetraceDetector } from './retrace-detector';
import { createLineTracer } from './route-line';
import { createStraightProvider, createTrackProvider } from './route-providers';
import { createReversedTree, createShortestTree } from './route-trees';
import { createTrackGraph } from './track-graph';
import { trimToStart } from './trim-to-start';

/**
 * @typedef {object} Reading What the panel shows. It holds no coordinates.
 * @property {number} distanceM The length of the guide line.
 * @property {number} bearingDeg The direction of its first segment.
 * @property {import('./route-providers').Route['ground']} ground
 * @property {number} offsetM
 * @property {?{ fullDistanceM: number, shortestDistanceM: number }} alternatives Null for a straight line.
 * @property {?{ distanceM: number, bearingDeg: number }} directLine To the start; null for a straight line.
 */

export const START_RADIUS_M = 20;
const POINT_RADIUS_M = 15;

/** A fix within the arrival radius counts when it ends `fixCount` consecutive ones within `marginM` of that radius. */
const ARRIVAL_CONSISTENCY = { fixCount: 3, marginM: 10 };

/** A drive that begins within this distance of a track's start shows that the user has found their vehicle. */
const PARKING_RADIUS_M = 50;

/**
 * `providers` is the default route provider, optionally followed by that of the shortest way. `traceInitialLine`
 * returns the line to draw while no position is known.
 */
function createSession({ lat, lon, accuracyM }, { minRadiusM, providers, traceInitialLine = () => [] }) {
  const destination = { lat, lon };
  const hasTrack = providers.length > 1;
  let lastPosition = null;
  let lastParkingPosition = null;
  let routes = [];
  let nearFixCount = 0;
  let alertedOffsetM = 0;
  let detectRetrace = null;

  const getRoute = isShortest => (isShortest ? routes.at(-1) : routes[0]);
  const measureRoute = ({ aim, remainingM }) => computeDistance(lastPosition, aim) + remainingM;

  /** Returns how far `position` is outside the arrival radius, which grows with the error of both ends. */
  const computeExcessM = position =>
    computeDistance(position, destination) - Math.max(minRadiusM, Math.hypot(position.accuracyM, accuracyM ?? 0));

  return {
    destination,
    traceInitialLine,
    hasPosition: () => lastPosition !== null,
    isAtDestination: position => computeExcessM(position) <= 0,

    /**
     * Takes the next trusted position. An alert is due on leaving the track, and each time the offset doubles.
     * `isRetracing` is set when a user who has left it meets their own newer footsteps.
     */
    addPosition(position) {
      lastPosition = position;
      routes = providers.map(provideRoute => provideRoute(position));
      const excessM = computeExcessM(position);
      nearFixCount = excessM <= ARRIVAL_CONSISTENCY.marginM ? nearFixCount + 1 : 0;
      const offTrackM = routes[0].ground === 'offTrack' ? routes[0].offsetM : 0;
      const isAlertDue = offTrackM > 2 * alertedOffsetM;
      alertedOffsetM = isAlertDue || offTrackM === 0 ? offTrackM : alertedOffsetM;
      detectRetrace = offTrackM > 0 ? (detectRetrace ?? createRetraceDetector()) : null;
      const hasArrived = excessM <= 0 && nearFixCount >= ARRIVAL_CONSISTENCY.fixCount;
      lastParkingPosition =
        hasTrack && computeDistance(position, destination) <= PARKING_RADIUS_M ? position : lastParkingPosition;
      const hasDrivenOff =
        lastParkingPosition !== null &&
        isDrivenMove(lastParkingPosition, position, getIntervalSec(lastParkingPosition, position));
      return { hasArrived, hasDrivenOff, isAlertDue, isRetracing: Boolean(detectRetrace?.(position)) };
    },

    /** Returns the `Reading` and the parts of the guide `line` at the last position. Both come from one route. */
    getGuidance(isShortest) {
      const { aim, remainingM, lineParts, ground, offsetM } = getRoute(isShortest);
      const { distanceM, bearingDeg } = measureLine(lastPosition, aim);
      const firstPart = [
        { lat: lastPosition.lat, lon: lastPosition.lon, isAfterLink: false },
        { ...aim, isAfterLink: ground !== 'recorded' }
      ];
      return {
        line: [firstPart, ...lineParts],
        reading: {
          distanceM: distanceM + remainingM,
          bearingDeg,
          ground,
          offsetM,
          alternatives: hasTrack
            ? { fullDistanceM: measureRoute(getRoute(false)), shortestDistanceM: measureRoute(getRoute(true)) }
            : null,
          directLine: hasTrack ? measureLine(lastPosition, destination) : null
        }
      };
    }
  };
}

/** Returns the session of a return along one or more `trackPoints`, to where their last walk began. */
export function createTrackSession(trackPoints) {
  const points = trimToStart(trackPoints);
  const graph = createTrackGraph(points);
  const trees = [createReversedTree(graph), createShortestTree(graph)];
  const traceLine = createLineTracer(graph, trees[0]);
  return createSession(points[0], {
    minRadiusM: START_RADIUS_M,
    providers: trees.map(tree => createTrackProvider(graph, tree)),
    traceInitialLine: () => traceLine(0)
  });
}

/** Returns the session of a straight line to `{ lat, lon }`. */
export function createStraightSession({ lat, lon }, minRadiusM = POINT_RADIUS_M) {
  return createSession({ lat, lon }, { minRadiusM, providers: [createStraightProvider({ lat, lon })] });
}
