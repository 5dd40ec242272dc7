import { computeDistance } from 'helpers/geo/compute-distance';

const SAMPLE_INTERVAL_M = 15;
const MAX_SAMPLE_COUNT = 200;

/** A sample counts as earlier ground once this many others have followed it. */
const RECENT_SAMPLE_COUNT = 3;
const RETRACE_DISTANCE_M = 20;

/** Returns a function that takes consecutive positions, and tests whether one is back on ground that they have covered. */
export function createRetraceDetector() {
  let samples = [];
  return position => {
    if (samples.length > 0 && computeDistance(samples[0], position) < SAMPLE_INTERVAL_M) {
      return false;
    }
    samples = [position, ...samples.slice(0, MAX_SAMPLE_COUNT)];
    return samples.slice(RECENT_SAMPLE_COUNT).some(sample => computeDistance(sample, position) <= RETRACE_DISTANCE_M);
  };
}
