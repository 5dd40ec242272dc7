/** Bounds the work of one attempt, however long the disk has been full. */
const MAX_BATCH_SIZE = 20;

/** Keeps a recording's writes in order until they commit, so that a full disk delays them and loses none. */
export function createWriteQueue(database) {
  const pendingWrites = [];
  return {
    addWrite: write => pendingWrites.push(write),
    /** Commits every pending write. Throws on failure, and the rest stay queued. */
    flushWrites() {
      while (pendingWrites.length > 0) {
        const batch = pendingWrites.slice(0, MAX_BATCH_SIZE);
        database.runTransaction(() => batch.forEach(write => write()));
        pendingWrites.splice(0, batch.length);
      }
    }
  };
}
