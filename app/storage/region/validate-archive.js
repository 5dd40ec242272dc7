import { waitForTimeout } from 'helpers/tiles/abort-scope';
import { DownloadError } from 'helpers/tiles/download-error';
import { runWithArchive } from './run-with-archive';

const BATCH_TILE_COUNT = 128;
const REQUIRED_METADATA_NAMES = ['format', 'bounds', 'minzoom', 'maxzoom'];

/** Selecting the last byte makes SQLite read each page of a tile without copying the tile into JavaScript. */
const BATCH_SQL = `SELECT zoom_level, tile_column, tile_row, hex(substr(tile_data, -1)) AS lastByte FROM tiles
  WHERE (zoom_level, tile_column, tile_row) > (?, ?, ?) ORDER BY zoom_level, tile_column, tile_row LIMIT ?`;

async function countReadableTiles(archive, signal) {
  let tileCount = 0;
  let lastKey = [-1, 0, 0];
  for (;;) {
    const rows = archive.execute(BATCH_SQL, [...lastKey, BATCH_TILE_COUNT]);
    tileCount += rows.length;
    if (rows.length < BATCH_TILE_COUNT) {
      return tileCount;
    }
    const lastRow = rows.at(-1);
    lastKey = [lastRow.zoom_level, lastRow.tile_column, lastRow.tile_row];
    await waitForTimeout(0, signal);
  }
}

/**
 * Reopens a finished archive and rejects unless its metadata and each tile can be read, because MapLibre Native aborts
 * on a corrupt one. It yields between batches: `PRAGMA quick_check` would block the thread for seconds on 500 MB.
 */
export function validateArchive({ databaseDriver, filePath, signal }, expectedTileCount) {
  return runWithArchive(databaseDriver, filePath, async archive => {
    const metadataNames = archive.execute('SELECT name, value FROM metadata').map(row => row.name);
    const tileCount = await countReadableTiles(archive, signal);
    if (tileCount !== expectedTileCount || !REQUIRED_METADATA_NAMES.every(name => metadataNames.includes(name))) {
      throw new DownloadError(
        'writeFailed',
        `${filePath} has ${tileCount} of ${expectedTileCount} tiles and the metadata [${metadataNames}]`
      );
    }
  });
}
