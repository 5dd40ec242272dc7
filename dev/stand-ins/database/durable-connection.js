import { Buffer } from 'buffer';

const CHECKPOINT_DELAY_MS = 1000;

/** Pragmas that belong to the connection. sql.js reopens the database on export, which resets them. */
const CONNECTION_PRAGMA_PATTERN = /^PRAGMA (?!user_version)\w+ =/;
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|PRAGMA user_version =)/i;

const getLogKey = sequence => `redo-log:${sequence}`;
const encodeValue = value => (value instanceof Uint8Array ? { base64: Buffer.from(value).toString('base64') } : value);
const decodeValue = value => (value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64'));

/**
 * Makes each commit survive a reload. A snapshot is asynchronous and as large as the database, so commits go to a
 * synchronous redo log in localStorage, and a snapshot records the last sequence number in `application_id`.
 */
export function createDurableConnection({ execute, writeSnapshot }) {
  const connectionPragmas = new Set();
  let sequence = execute('PRAGMA application_id')[0].application_id;
  let snapshotSequence = sequence;
  let transactionWrites = null;
  let checkpointTimeoutId = null;

  async function writeCheckpoint() {
    checkpointTimeoutId = null;
    const checkpointSequence = sequence;
    execute(`PRAGMA application_id = ${sequence}`);
    const snapshotPromise = writeSnapshot();
    connectionPragmas.forEach(sql => execute(sql));
    await snapshotPromise;
    while (snapshotSequence < checkpointSequence) {
      snapshotSequence += 1;
      localStorage.removeItem(getLogKey(snapshotSequence));
    }
  }

  function appendToLog(writes) {
    sequence += 1;
    localStorage.setItem(getLogKey(sequence), JSON.stringify(writes));
    checkpointTimeoutId ??= setTimeout(writeCheckpoint, CHECKPOINT_DELAY_MS);
  }

  execute('PRAGMA foreign_keys = ON');
  execute('PRAGMA secure_delete = ON');
  for (let json; (json = localStorage.getItem(getLogKey(sequence + 1))); sequence += 1) {
    JSON.parse(json).forEach(([sql, parameters]) => execute(sql, parameters.map(decodeValue)));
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
      } else if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
        connectionPragmas.add(sql);
      } else if (WRITE_PATTERN.test(sql)) {
        const write = [sql, parameters.map(encodeValue)];
        transactionWrites ? transactionWrites.push(write) : appendToLog([write]);
      }
      return rows;
    },
    close: async () => clearTimeout(checkpointTimeoutId)
  };
}
