import { listIds } from './record-rows';

/**
 * @typedef {object} SecretPositions The secret finds after a commit.
 * @property {import('types').Position[]} positions
 * @property {import('types').Position[]} newPositions Those that the commit adds or changes.
 * @property {boolean} isComplete False while the earlier positions are unknown.
 * @property {boolean} isChanged Whether `protection.secretPositions` must be written.
 * @property {boolean} hasUnreadableFind Such a find may lie anywhere, so nothing becomes ordinary while there is one.
 */

const UNPROTECTED = { positions: [], newPositions: [], isComplete: true, isChanged: false, hasUnreadableFind: false };

/** The time and species let another find of the same species become secret while locked. */
const FIELDS = ['id', 'lat', 'lon', 'foundAt', 'speciesId', 'customSpeciesName', 'scannerConfidence'];

const toSecretPosition = find => Object.fromEntries(FIELDS.map(name => [name, find[name] ?? null]));

/** Returns the positions of the decrypted finds, and the stored ones of `unreadableFinds` and of unsaved drafts. */
function readAllPositions({ database, secretPositions }, unreadableFinds) {
  const drafts = database.execute(
    "SELECT id FROM documents WHERE kind = 'draft' AND isSecret AND id NOT IN (SELECT id FROM secret_finds)"
  );
  const keptIds = new Set(listIds([...unreadableFinds, ...drafts]));
  return [
    ...database.execute(`SELECT ${FIELDS} FROM secret_finds`),
    ...(secretPositions.getPositions() ?? []).filter(({ id }) => keptIds.has(id))
  ];
}

/**
 * @param {import('./commit-records').Changes} changes
 * @returns {SecretPositions}
 */
export function computeSecretPositions(context, { finds, deletedFindIds, isFullSort, publicKey }, unreadableRecords) {
  if (!publicKey) {
    return UNPROTECTED;
  }
  const unreadableFinds = unreadableRecords.filter(({ kind }) => kind === 'find');
  const storedPositions = context.secretPositions.getPositions();
  const earlierPositions = isFullSort ? readAllPositions(context, unreadableFinds) : storedPositions;
  const changedIds = new Set([...listIds(finds), ...deletedFindIds]);
  const positions = [
    ...(earlierPositions ?? []).filter(({ id }) => !changedIds.has(id)),
    ...finds.filter(find => find.isSecret).map(toSecretPosition)
  ];
  const storedById = new Map(storedPositions?.map(position => [position.id, position]));
  const newPositions = positions.filter(position => {
    const stored = storedById.get(position.id);
    return position !== stored && FIELDS.some(name => position[name] !== stored?.[name]);
  });
  return {
    positions,
    newPositions,
    isComplete: earlierPositions !== null,
    isChanged: newPositions.length > 0 || positions.length !== storedPositions?.length,
    hasUnreadableFind: unreadableFinds.length > 0
  };
}
