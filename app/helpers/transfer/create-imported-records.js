import { getUtcOffsetMinutes } from 'helpers/dates/local-time';
import { computeDistance } from 'helpers/geo/compute-distance';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { MAX_CUSTOM_NAME_LENGTH, parseSpeciesName } from 'helpers/species/parse-species-name';
import { isSignalGap } from 'helpers/tracks/signal-gap';

/** The `updatedAt` of an imported record, so that an edited one can be told from it. */
export const NEVER_EDITED = 0;

/** GPX and KML state no accuracy in metres. */
const ASSUMED_ACCURACY_M = 10;

const MIN_MOVING_SPEED_MPS = 0.2;

/** Allows for a device that wrote its local time as UTC. */
const MAX_FUTURE_MS = 24 * 3600000;

export const isPlausibleTime = (timeMs, nowMs) => timeMs > 0 && timeMs <= nowMs + MAX_FUTURE_MS;

/**
 * @param {import('./geo-xml').GeoPoint} point A name over `MAX_CUSTOM_NAME_LENGTH` is cut, and kept whole in the notes.
 * @returns {import('types').Find}
 */
export function createImportedFind({ lat, lon, timeMs, name = '', description }, { nowMs, speciesList }) {
  const shortName = Array.from(name.slice(0, 2 * MAX_CUSTOM_NAME_LENGTH))
    .slice(0, MAX_CUSTOM_NAME_LENGTH)
    .join('');
  const foundAt = isPlausibleTime(timeMs, nowMs) ? timeMs : nowMs;
  return {
    // Random, because an id is stored as plaintext, and a hash of a secret position could be brute-forced.
    id: crypto.randomUUID(),
    ...(parseSpeciesName(shortName, speciesList).choice ?? UNKNOWN_SPECIES),
    notes: [shortName !== name && name, description].filter(Boolean).join('\n').replace(/\r\n?/g, '\n'),
    ...{ lat, lon, foundAt, utcOffsetMinutes: getUtcOffsetMinutes(foundAt) },
    ...{ scannerConfidence: null, weightGrams: null, accuracyM: null, trackId: null },
    ...{ isSecret: false, createdAt: nowMs, updatedAt: NEVER_EDITED, attachments: [] }
  };
}

/**
 * @param {import('./geo-xml').GeoLine} line A point without a time, or with an earlier one, takes its predecessor's.
 * @returns {?import('types').Track} Null for fewer than two points.
 */
export function createImportedTrack({ name, timeMs, segments }, { nowMs, i18n }) {
  const linePoints = segments.flat();
  if (linePoints.length < 2) {
    return null;
  }
  const startedAt = [...linePoints, { timeMs }].find(point => isPlausibleTime(point.timeMs, nowMs))?.timeMs ?? nowMs;
  const points = [];
  const totals = { distanceM: 0, durationMs: 0, movingSec: 0 };
  for (const [segment, segmentPoints] of segments.filter(({ length }) => length > 0).entries()) {
    segmentPoints.forEach(({ lat, lon, timeMs: pointTimeMs }, index) => {
      const previousPoint = points.at(-1);
      const t = Math.max(previousPoint?.t ?? startedAt, isPlausibleTime(pointTimeMs, nowMs) ? pointTimeMs : 0);
      const point = { seq: points.length, lat, lon, accuracyM: ASSUMED_ACCURACY_M, t, segment, isAfterGap: 0 };
      if (index > 0) {
        const distanceM = computeDistance(previousPoint, point);
        const intervalSec = (t - previousPoint.t) / 1000;
        totals.distanceM += distanceM;
        totals.durationMs += t - previousPoint.t;
        totals.movingSec += distanceM >= intervalSec * MIN_MOVING_SPEED_MPS ? intervalSec : 0;
        point.isAfterGap = Number(isSignalGap(previousPoint, point));
      }
      points.push(point);
    });
  }
  return {
    id: crypto.randomUUID(),
    name: name.replace(/\s+/g, ' ') || i18n.t('transfer.import.trackName'),
    ...{ startedAt, endedAt: points.at(-1).t, updatedAt: NEVER_EDITED, points },
    ...{ ...totals, movingSec: Math.round(totals.movingSec) }
  };
}
