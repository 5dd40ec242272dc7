import { createPositionFilter } from 'helpers/location/position-filter';
import { createTrackBuilder } from 'helpers/recording/track-builder';

export const PIPELINE_START_MS = Date.UTC(2026, 8, 12, 6);

/** Returns the position filter joined to the track builder, as in the app but without a store or a database. */
export function createRecordingPipeline() {
  const filter = createPositionFilter();
  const builder = createTrackBuilder();
  return {
    builder,
    /** Records `{ elapsedSec, lat, lon, accuracyM }`, and returns the filter's result. */
    addFix({ elapsedSec, ...fix }) {
      const result = filter.addFix({ timestamp: PIPELINE_START_MS + Math.round(elapsedSec * 1000), ...fix });
      if (result.revisions.length > 0) {
        builder.applyRevisions(result.revisions);
      }
      result.positions.forEach(builder.addPosition);
      return result;
    }
  };
}

/** Returns the `points` and totals of the track of `fixes`, and the filter's `results`. */
export function buildTrack(fixes) {
  const { builder, addFix } = createRecordingPipeline();
  const results = fixes.map(addFix);
  builder.closeSegment();
  return { points: builder.listPoints(), ...builder.getTotals(), results };
}
