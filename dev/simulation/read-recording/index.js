import { readCsv } from './read-csv';
import { readGpx } from './read-gpx';
import { RecordingError } from './recording-error';

export { RecordingError };

/** Returns the route `[{ elapsedSec, lat, lon, accuracyM }]` of GPX or CSV `text`. Throws `RecordingError`. */
export function readRecording(text) {
  const content = text.trimStart();
  const fixes = content.startsWith('<') ? readGpx(content) : readCsv(text);
  if (fixes.length === 0) {
    throw new RecordingError('the recording has no track points');
  }
  // A receiver's clock steps back now and then, and the app must cope; rows in another order are not a recording.
  const backwardStepCount = fixes.filter((fix, index) => fix.timeSec < fixes[index - 1]?.timeSec).length;
  if (backwardStepCount > fixes.length / 4) {
    throw new RecordingError(`points must be in time order, but time decreases ${backwardStepCount} times`);
  }
  return fixes.map(({ timeSec, ...fix }) => ({ elapsedSec: timeSec - fixes[0].timeSec, ...fix }));
}
