/** Returns `{ trackId, startedAt, lastSeq, isShortest, fullRemainingM }`, or null when no return is under way. */
export function readActiveReturn(database) {
  const row = database.queryRow('SELECT trackId, startedAt, lastSeq, isShortest, fullRemainingM FROM active_return');
  return row && { ...row, isShortest: Boolean(row.isShortest) };
}

export function writeActiveReturn(database, { trackId, startedAt, lastSeq, isShortest, fullRemainingM }) {
  database.execute(
    `INSERT OR REPLACE INTO active_return (id, trackId, startedAt, lastSeq, isShortest, fullRemainingM)
    VALUES (1, ?, ?, ?, ?, ?)`,
    [trackId, startedAt, lastSeq, isShortest, fullRemainingM]
  );
}

export function deleteActiveReturn(database) {
  database.execute('DELETE FROM active_return');
}
