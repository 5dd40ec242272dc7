import { isFixAccurate } from 'helpers/geo/is-fix-accurate';
import { advanceFixClock, createFixClock } from './fix-clock';
import { applyOutlierFilter, createOutlierFilter, flushOutlierFilter } from './outlier-filter';
import { closeSampler, createSampler, sampleFix } from './point-sampler';

/** `lastPoint` continues a stored track; with `isNewSegment` the next fix is not linked to it. */
export function createTrackBuilder({ lastPoint = null, isNewSegment = false } = {}) {
  const lastFix = isNewSegment ? null : lastPoint;
  return {
    clock: createFixClock(lastPoint?.t),
    outlierFilter: createOutlierFilter(lastFix),
    sampler: createSampler({ lastPoint, lastFix })
  };
}

function sampleFixes(initialSampler, fixes) {
  let sampler = initialSampler;
  const steps = fixes.flatMap(fix => {
    const result = sampleFix(sampler, fix);
    sampler = result.sampler;
    return result.steps;
  });
  return { sampler, steps };
}

/**
 * Turns one receiver fix into track points. Returns `{ builder, acceptedFixes, steps }`; a step is
 * `{ point, distanceM, movingMs, pausedMs }`, a point to store with what it adds to the track's totals.
 */
export function addFix(builder, { lat, lon, accuracyM, timestamp }) {
  const clock = isFixAccurate({ accuracyM }) ? advanceFixClock(builder.clock, timestamp) : builder.clock;
  if (clock.t === builder.clock.t) {
    return { builder: { ...builder, clock }, acceptedFixes: [], steps: [] };
  }
  const { filter, acceptedFixes } = applyOutlierFilter(builder.outlierFilter, { lat, lon, accuracyM, t: clock.t });
  const { sampler, steps } = sampleFixes(builder.sampler, acceptedFixes);
  return { builder: { clock, outlierFilter: filter, sampler }, acceptedFixes, steps };
}

/** Returns `{ builder, steps }` with the plausible fixes that still await confirmation. The segment stays open. */
export function flushPendingFixes(builder) {
  const { sampler, steps } = sampleFixes(builder.sampler, flushOutlierFilter(builder.outlierFilter));
  return { builder: { ...builder, outlierFilter: createOutlierFilter(sampler.lastFix), sampler }, steps };
}

/** Returns `{ builder, steps }` with the points that the filters still delay. The next fix starts a new segment. */
export function closeSegment(builder) {
  const flushed = flushPendingFixes(builder);
  const { sampler, steps } = closeSampler(flushed.builder.sampler);
  return {
    builder: createTrackBuilder({ lastPoint: sampler.lastPoint, isNewSegment: true }),
    steps: [...flushed.steps, ...steps]
  };
}

/** Tests whether the next point starts a new segment. */
export function isSegmentClosed(builder) {
  return builder.sampler.lastFix === null;
}
