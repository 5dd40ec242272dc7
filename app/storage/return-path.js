/** Returns `{ trackId, lastSeq, isShortest, fullRemainingM }`, or null when no return is under way. */
export function readActiveReturn(database) {
  const row = database.queryRow('SELECT trackId, lastSeq, isShortest, fullRemainingM FROM active_return');
  return row && { ...row, isShortest: Boolean(row.isShortest) };
}

export function writeActiveReturn(database, { trackId, lastSeq, isShortest, fullRemainingM }) {
  database.execute(
    'INSERT OR REPLACE INTO active_return (id, trackId, lastSeq, isShortest, fullRemainingM) VALUES (1, ?, ?, ?, ?)',
    [trackId, lastSeq, isShortest, fullRemainingM]
  );
}

export function deleteActiveReturn(database) {
  database.execute('DELETE FROM active_return');
}
