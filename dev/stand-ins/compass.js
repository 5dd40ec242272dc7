import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { computeBearing, normalizeDegrees } from 'helpers/guidance/bearings';
import { computeDeclination } from 'helpers/guidance/compute-declination';
import { computePlanarDistance } from 'helpers/guidance/compute-planar-distance';

const MIN_STEP_M = 5;

/** The simulated phone points the way that it last moved. It has no compass while `hasCompass` is false. */
export function createCompassStandIn({ deviceState, clock, gps }) {
  const listeners = new Set();
  let anchor = gps.getPosition();
  let trueHeadingDeg = 0;

  function emitHeading(onMagneticHeadingDeg) {
    if (deviceState.get('hasCompass', true)) {
      onMagneticHeadingDeg(normalizeDegrees(trueHeadingDeg - computeDeclination(anchor, clock.getWallTimeMs())));
    }
  }

  deviceState.subscribe('position', position => {
    const [from, to] = [anchor, position].map(createLocalProjection(anchor).toPoint);
    if (computePlanarDistance(from, to) >= MIN_STEP_M) {
      anchor = position;
      trueHeadingDeg = computeBearing(from, to);
      listeners.forEach(emitHeading);
    }
  });

  return {
    watchHeading(onMagneticHeadingDeg) {
      listeners.add(onMagneticHeadingDeg);
      emitHeading(onMagneticHeadingDeg);
      return () => listeners.delete(onMagneticHeadingDeg);
    }
  };
}
