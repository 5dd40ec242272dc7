import {
  createImportedFind,
  createImportedTrack,
  isPlausibleTime,
  NEVER_EDITED
} from 'helpers/transfer/create-imported-records';
import { normalizeSearchText } from 'helpers/text/normalize-search-text';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import { TransferError } from 'helpers/transfer/transfer-error';

// Another app may have rounded a position to six decimals, and a time to seconds.
const POSITION_TOLERANCE_DEG = 1e-6;
const TIME_TOLERANCE_MS = 1000;

const isSameTime = (firstMs, secondMs) => Math.abs(firstMs - secondMs) < TIME_TOLERANCE_MS;
const isSamePosition = (first, second) =>
  Math.max(Math.abs(first.lat - second.lat), Math.abs(first.lon - second.lon)) < POSITION_TOLERANCE_DEG;

const getSpeciesKey = find => find.speciesId ?? normalizeSearchText(find.customSpeciesName);

/** Returns a function that lists the visible finds at a position. */
function indexStoredFinds(database) {
  const getBucket = ({ lat, lon }) => Math.floor((lat + lon) / (2 * POSITION_TOLERANCE_DEG));
  const findsByBucket = new Map();
  const rows = database.execute('SELECT lat, lon, foundAt, updatedAt, speciesId, customSpeciesName FROM visible_finds');
  for (const row of rows) {
    const bucket = getBucket(row);
    (findsByBucket.get(bucket) ?? findsByBucket.set(bucket, []).get(bucket)).push(row);
  }
  return position =>
    [-1, 0, 1]
      .flatMap(offset => findsByBucket.get(getBucket(position) + offset) ?? [])
      .filter(row => isSamePosition(row, position));
}

async function isTrackStored(journal, { points, startedAt }, nowMs) {
  const [, , , north] = computeTrackBounds(points);
  const rows = journal.database.execute('SELECT id FROM visible_tracks WHERE north BETWEEN ? AND ?', [
    north - POSITION_TOLERANCE_DEG,
    north + POSITION_TOLERANCE_DEG
  ]);
  for (const { id } of rows) {
    const storedPoints = await journal.readTrackPoints(id);
    if (
      storedPoints.length === points.length &&
      // A track without times starts at `nowMs`.
      (startedAt === nowMs || isSameTime(storedPoints[0].t, startedAt)) &&
      points.every((point, index) => isSamePosition(point, storedPoints[index]))
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Resolves to `{ finds, tracks, counts }`: the records of `content` that the unlocked journal lacks.
 * They are compared by value, because a stored fingerprint of a secret position could be brute-forced.
 * @param {import('helpers/transfer/geo-xml').GeoContent} content
 * @param {{ nowMs: number, speciesList: object[], i18n: object }} context
 */
export async function planImport(journal, { points, lines, invalidPointCount }, context) {
  const fileTracks = lines.map(line => createImportedTrack(line, context)).filter(Boolean);
  if (points.length + fileTracks.length === 0) {
    throw new TransferError('noRecords', `the file holds no valid point or track; ${invalidPointCount} are invalid`);
  }

  const listFindsAt = indexStoredFinds(journal.database);
  const finds = points.flatMap(point => {
    const find = createImportedFind(point, context);
    const hasTime = isPlausibleTime(point.timeMs, context.nowMs);
    // The user may have corrected the species since an earlier import.
    const isSameFind = row =>
      (!hasTime || isSameTime(row.foundAt, find.foundAt)) &&
      (row.updatedAt !== NEVER_EDITED || getSpeciesKey(row) === getSpeciesKey(find));
    const track =
      hasTime && fileTracks.find(({ startedAt, endedAt }) => startedAt <= find.foundAt && find.foundAt <= endedAt);
    return listFindsAt(find).some(isSameFind) ? [] : { ...find, trackId: track ? track.id : null };
  });

  const tracks = [];
  for (const track of fileTracks) {
    if (!(await isTrackStored(journal, track, context.nowMs))) {
      tracks.push(track);
    }
  }
  const duplicateCount = points.length + fileTracks.length - finds.length - tracks.length;
  const counts = { findCount: finds.length, trackCount: tracks.length, duplicateCount, invalidPointCount };
  return { finds, tracks, counts };
}
