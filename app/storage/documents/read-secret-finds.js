import { decodeDocument } from 'storage/documents/document-codec';
import { listFindDocuments } from 'storage/documents/document-repository';
import { VaultClosedError } from 'storage/secrets/vault';
import { listNearbyWaypointIds } from 'storage/secrets/waypoint-flags';

const BATCH_SIZE = 25;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Resolves to `{ finds, damagedFindIds, nearbyWaypointIds }`. It yields between batches, so the screen stays responsive.
 * @throws {VaultClosedError} When the vault closes meanwhile.
 */
export async function readSecretFinds(dependencies) {
  const result = { finds: [], damagedFindIds: [], nearbyWaypointIds: new Set() };

  async function readRow(row) {
    try {
      const find = await decodeDocument(dependencies, row);
      listNearbyWaypointIds(dependencies.database, find).forEach(id => result.nearbyWaypointIds.add(id));
      result.finds.push(find);
    } catch (error) {
      if (error instanceof VaultClosedError) {
        throw error;
      }
      result.damagedFindIds.push(row.findId);
    }
  }

  for (let afterFindId = ''; ; await yieldToEventLoop()) {
    const rows = listFindDocuments(dependencies.database, afterFindId, BATCH_SIZE);
    await Promise.all(rows.map(readRow));
    if (rows.length < BATCH_SIZE) {
      return result;
    }
    afterFindId = rows[BATCH_SIZE - 1].findId;
  }
}
