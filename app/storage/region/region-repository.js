function toRegion(row) {
  if (!row) {
    return null;
  }
  const { west, south, east, north, ...columns } = row;
  return { ...columns, bbox: [west, south, east, north] };
}

/** Returns null, or the ready region with `archives`, an object of `{ filePath, attribution }` by style. */
export function readReadyRegion(database) {
  const region = toRegion(database.queryRow("SELECT * FROM offline_regions WHERE status = 'ready'"));
  const archives = database.execute('SELECT style, filePath, attribution FROM region_archives');
  return (
    region && { ...region, archives: Object.fromEntries(archives.map(({ style, ...archive }) => [style, archive])) }
  );
}

/** Returns the region whose download is running or has failed, or null. */
export function readPendingRegion(database) {
  return toRegion(database.queryRow("SELECT * FROM offline_regions WHERE status != 'ready'"));
}

export function deleteReadyRegion(database) {
  database.execute("DELETE FROM offline_regions WHERE status = 'ready'");
}

export function deletePendingRegion(database) {
  database.execute("DELETE FROM offline_regions WHERE status != 'ready'");
}

export function replacePendingRegion(database, { id, bbox: [west, south, east, north], style }) {
  database.runTransaction(() => {
    deletePendingRegion(database);
    database.insertRow('offline_regions', { id, west, south, east, north, style, status: 'downloading' });
  });
}

export function markRegionFailed(database, id, failureReason) {
  database.execute("UPDATE offline_regions SET status = 'failed', failureReason = ? WHERE id = ?", [failureReason, id]);
}

/** Removes the ready region's archives of `styles`, and the region with its last one, and records `download` as failed. */
export function markArchivesDamaged(database, styles, download) {
  database.runTransaction(() => {
    styles.forEach(style => database.execute('DELETE FROM region_archives WHERE style = ?', [style]));
    database.execute('DELETE FROM offline_regions WHERE id NOT IN (SELECT regionId FROM region_archives)');
    replacePendingRegion(database, download);
    markRegionFailed(database, download.id, download.failureReason);
  });
}

/** Replaces the ready region with the pending region `id` atomically. The old files stay until the next launch. */
export function markRegionReady(database, id, { archives, sizeBytes, downloadedAt }) {
  database.runTransaction(() => {
    deleteReadyRegion(database);
    database.execute("UPDATE offline_regions SET status = 'ready', sizeBytes = ?, downloadedAt = ? WHERE id = ?", [
      sizeBytes,
      downloadedAt,
      id
    ]);
    archives.forEach(archive => database.insertRow('region_archives', { regionId: id, ...archive }));
  });
}
