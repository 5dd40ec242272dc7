/** Returns how many secret records are damaged, and how many have a newer format. Both are 0 while locked. */
export function countUnreadableRecords() {
  return (dispatch, getState, { journal }) => {
    const records = journal.listUnreadableRecords();
    const damagedCount = records.filter(record => record.isDamaged).length;
    return { damagedCount, newerCount: records.length - damagedCount };
  };
}

export function deleteDamagedRecords() {
  return (dispatch, getState, { journal }) => journal.deleteDamagedRecords();
}
