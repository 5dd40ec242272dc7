import { runWithArchive } from './run-with-archive';

export const MAX_BATCH_TILE_COUNT = 64;

const MAX_BATCH_BYTES = 2e6;

const SCHEMA_STATEMENTS = [
  // An unfinished archive is discarded, so it needs no rollback journal on disk.
  'PRAGMA journal_mode = MEMORY',
  'CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE tiles (
    zoom_level INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    tile_data BLOB NOT NULL,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  )`
];

const ZOOM_RANGE_SQL = 'SELECT MIN(zoom_level) AS minzoom, MAX(zoom_level) AS maxzoom FROM tiles';

/** MBTiles counts rows from the south, XYZ from the north. */
const toTileKey = ({ z, x, y }) => [z, x, 2 ** z - 1 - y];

/**
 * Creates an MBTiles file from the tiles that the asynchronous `produceTiles(addTile)` adds, and closes it. Resolves to
 * the tile count. The zoom range is that of the stored tiles, so the map enlarges the highest zoom that the server had.
 */
export function writeArchive({ databaseDriver, filePath, metadata }, produceTiles) {
  return runWithArchive(databaseDriver, filePath, async archive => {
    const batch = [];
    let batchBytes = 0;
    let tileCount = 0;
    let format = null;

    function flushBatch() {
      const tiles = batch.splice(0);
      batchBytes = 0;
      archive.runTransaction(() =>
        tiles.forEach(tile =>
          archive.execute('INSERT INTO tiles VALUES (?, ?, ?, ?)', [...toTileKey(tile), tile.bytes])
        )
      );
    }

    SCHEMA_STATEMENTS.forEach(statement => archive.execute(statement));
    await produceTiles(tile => {
      batch.push(tile);
      batchBytes += tile.bytes.length;
      tileCount += 1;
      format ??= tile.format;
      if (batch.length >= MAX_BATCH_TILE_COUNT || batchBytes >= MAX_BATCH_BYTES) {
        flushBatch();
      }
    });
    archive.runTransaction(() => {
      flushBatch();
      const { minzoom, maxzoom } = archive.queryRow(ZOOM_RANGE_SQL);
      Object.entries({ ...metadata, format, minzoom, maxzoom }).forEach(([name, value]) =>
        archive.insertRow('metadata', { name, value: String(value) })
      );
    });
    return tileCount;
  });
}
