import * as v from 'valibot';
import { TransferError } from './transfer-error';

export const BACKUP_FORMAT = 'baravik-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const SNAPSHOT_NAME = 'journal.db';

export const SNAPSHOT_TABLES = ['finds', 'photos', 'voice_notes', 'tracks', 'track_points', 'waypoints', 'documents'];

/** A recovery slot needs no stretching, so a larger `iterationCount` could only serve to hang the app. */
const MAX_ITERATION_COUNT = 1e6;

const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const allowNull = schema => v.nullish(schema, null);

const id = v.pipe(v.string(), v.nonEmpty());
const number = v.pipe(v.number(), v.finite());
const time = createRangeSchema(-8e15, 8e15);
const isSecret = v.boolean();
const base64 = v.pipe(v.string(), v.base64());
const position = { lat: createRangeSchema(-90, 90), lon: createRangeSchema(-180, 180) };
const file = { id, filePath: allowNull(v.string()) };
const attachments = v.array(
  v.variant('kind', [
    v.object({ ...file, kind: v.literal('photo'), width: number, height: number, takenAt: time }),
    v.object({ ...file, kind: v.literal('voice'), durationSec: number, createdAt: time })
  ])
);

const recoverySlot = v.object({
  ...{ version: number, iterationCount: createRangeSchema(1, MAX_ITERATION_COUNT) },
  ...{ hash: base64, salt: base64, iv: base64, wrappedKey: base64 }
});

/** A plain function, because a schema per point would dominate the time of a restore. */
const isTrackPoint = ({ seq, lat, lon, accuracyM, t, segment, isAfterGap }, index, points) =>
  [seq, lat, lon, accuracyM, t, segment, isAfterGap].every(Number.isFinite) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (index === 0 || seq > points[index - 1].seq);

const SCHEMAS = {
  manifest: v.object({
    version: v.literal(BACKUP_VERSION),
    createdAt: time,
    key: allowNull(v.object({ publicKey: v.pipe(base64, v.length(44)), recoverySlots: v.array(recoverySlot) })),
    fileSizes: v.record(v.string(), number)
  }),
  document: v.object({ id, trackId: allowNull(id), isEncrypted: number, content: v.custom(ArrayBuffer.isView) }),
  find: v.pipe(
    v.object({
      ...{ id, ...position, accuracyM: allowNull(number), trackId: allowNull(id), attachments },
      ...{ speciesId: allowNull(id), customSpeciesName: allowNull(v.string()), scannerConfidence: allowNull(number) },
      ...{ weightGrams: allowNull(createRangeSchema(0, 50000)), notes: v.string(), isSecret },
      ...{ foundAt: time, utcOffsetMinutes: createRangeSchema(-1440, 1440), createdAt: time, updatedAt: time }
    }),
    v.check(find => find.speciesId !== null || find.customSpeciesName !== null, 'speciesId is missing')
  ),
  track: v.object({
    ...{ id, name: v.string(), startedAt: time, endedAt: allowNull(time), updatedAt: time },
    ...{ distanceM: number, durationMs: number, movingSec: number, isSecret }
  }),
  'track-points': v.custom(points => points.every(isTrackPoint), 'a point is out of range or out of order'),
  waypoint: v.object({
    ...{ id, ...position, kind: v.picklist(['voice', 'promising']), trackId: allowNull(id), attachments },
    ...{ createdAt: time, dismissed: v.optional(v.picklist([0, 1]), 0), isSecret }
  })
};

export const createDamageError = (reason, cause) =>
  new TransferError('damagedBackup', `the backup is damaged: ${reason}`, { cause });

/** Returns the fields of `value` that the schema of `kind` names, and no others. */
export function parseBackupValue(kind, value) {
  const { output, issues } = v.safeParse(SCHEMAS[kind], value, { abortEarly: true });
  if (issues) {
    // The library's own message would quote a value that may be secret.
    const fieldPath = v.getDotPath(issues[0]);
    throw createDamageError(`${kind}: ${fieldPath ? `${fieldPath} is invalid` : issues[0].message}`);
  }
  return output;
}
