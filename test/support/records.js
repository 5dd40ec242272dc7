import { createFinishedTrack } from '../../dev/demo/sample-tracks';
import { offsetPosition } from './routes';

const START_TIME_MS = Date.UTC(2026, 8, 12, 6);

/** Returns a finished track that runs `lengthM` north from `origin`, for `journal.saveRecords`. */
export function createTrack(origin, { lengthM = 500, spacingM = 10, name = 'Walk', ...fields } = {}) {
  const points = Array.from({ length: lengthM / spacingM + 1 }, (_, seq) => {
    const { lat, lon } = offsetPosition(origin, { northM: seq * spacingM });
    return { seq, lat, lon, accuracyM: 8, t: START_TIME_MS + seq * 10000, segment: 0, isAfterGap: 0 };
  });
  return { ...createFinishedTrack(name, points), ...fields };
}

/** Returns a photo or a voice note whose file holds the text `content`. */
export function createAttachment(kind, content) {
  const fields =
    kind === 'photo' ? { width: 4, height: 3, takenAt: START_TIME_MS } : { durationSec: 3, createdAt: START_TIME_MS };
  return { id: crypto.randomUUID(), kind, ...fields, readBytes: async () => new Uint8Array(Buffer.from(content)) };
}

/** Returns a voice waypoint whose recording is the text `content`, for `journal.saveWaypoint`. */
export function createVoiceWaypoint({ lat, lon }, { content = 'audio', ...fields } = {}) {
  const attachments = [createAttachment('voice', content)];
  return {
    id: crypto.randomUUID(),
    kind: 'voice',
    lat,
    lon,
    trackId: null,
    createdAt: START_TIME_MS,
    attachments,
    ...fields
  };
}
