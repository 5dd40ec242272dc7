import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { yieldToEventLoop } from 'storage/yield-to-event-loop';
import { decodeDocument } from './document-codec';

const BATCH_SIZE = 25;
const BATCH_SQL = `SELECT * FROM documents WHERE kind = ? AND id > ? ORDER BY id LIMIT ${BATCH_SIZE}`;

/**
 * Resolves to the value of every document of `kind`, yielding between batches so that the screen stays responsive. One
 * that fails authentication or has a newer format goes to `onUnreadable({ kind, id, isDamaged })`; any other error
 * rejects.
 */
export async function loadDocuments(context, kind, onUnreadable) {
  const values = [];

  async function loadRow(row) {
    try {
      values.push(await decodeDocument(context, row));
    } catch (error) {
      if (!(error instanceof DamagedCiphertextError || error instanceof NewerFormatError)) {
        throw error;
      }
      onUnreadable?.({ kind, id: row.id, isDamaged: error instanceof DamagedCiphertextError });
    }
  }

  for (let afterId = ''; ; await yieldToEventLoop()) {
    const rows = context.database.execute(BATCH_SQL, [kind, afterId]);
    await Promise.all(rows.map(loadRow));
    if (rows.length < BATCH_SIZE) {
      return values;
    }
    afterId = rows.at(-1).id;
  }
}
