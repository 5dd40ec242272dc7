import { decodeBase64, encodeBase64 } from 'helpers/encryption/base64';

const CHECKPOINT_DELAY_MS = 1000;

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|PRAGMA user_version =)/i;

const getLogKey = sequence => `redo-log:${sequence}`;
const encodeValue = value => (value instanceof Uint8Array ? { base64: encodeBase64(value) } : value);
const decodeValue = value => (value?.base64 === undefined ? value : decodeBase64(value.base64));

/**
 * Makes each commit survive a reload. A snapshot is asynchronous and as large as the database, so commits go to a
 * synchronous redo log in localStorage, and a snapshot records the last sequence number in `application_id`.
 */
export function createDurableConnection({ execute, writeSnapshot }) {
  let sequence = execute('PRAGMA application_id')[0].application_id;
  let snapshotSequence = sequence;
  let transactionWrites = null;
  let checkpointTimeoutId = null;

  async function writeCheckpoint() {
    clearTimeout(checkpointTimeoutId);
    checkpointTimeoutId = null;
    const checkpointSequence = sequence;
    execute(`PRAGMA application_id = ${sequence}`);
    await writeSnapshot();
    while (snapshotSequence < checkpointSequence) {
      snapshotSequence += 1;
      localStorage.removeItem(getLogKey(snapshotSequence));
    }
  }

  function appendToLog(writes) {
    sequence += 1;
    try {
      localStorage.setItem(getLogKey(sequence), JSON.stringify(writes));
      checkpointTimeoutId ??= setTimeout(writeCheckpoint, CHECKPOINT_DELAY_MS);
    } catch {
      // The transaction exceeds the quota of localStorage.
      writeCheckpoint();
    }
  }

  execute('PRAGMA secure_delete = ON');
  for (let json; (json = localStorage.getItem(getLogKey(sequence + 1))); sequence += 1) {
    // A migration runs with foreign keys off.
    execute(`PRAGMA foreign_keys = ${!json.includes('PRAGMA user_version')}`);
    JSON.parse(json).forEach(([sql, parameters]) => execute(sql, parameters.map(decodeValue)));
  }

  // Any other entry follows a transaction that was lost, or belongs to a journal that was moved aside.
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(getLogKey('')) && Number(key.split(':')[1]) > sequence) {
      localStorage.removeItem(key);
    }
  }

  return {
    execute(sql, parameters) {
      if (sql === 'ROLLBACK') {
        transactionWrites = null;
      }
      const rows = execute(sql, parameters);
      if (sql.startsWith('BEGIN')) {
        transactionWrites = [];
      } else if (sql === 'COMMIT') {
        appendToLog(transactionWrites);
        transactionWrites = null;
      } else if (WRITE_PATTERN.test(sql) && !/ temp\./.test(sql)) {
        const write = [sql, parameters.map(encodeValue)];
        transactionWrites ? transactionWrites.push(write) : appendToLog([write]);
      }
      return rows;
    },
    close: async () => sequence > snapshotSequence && writeCheckpoint()
  };
}
