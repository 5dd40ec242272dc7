import { gunzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';

const URL_PATTERN = /^mbtiles:\/\/\/(.+\.mbtiles)(?:\/(\d+)\/(\d+)\/(\d+))?$/;
const TILE_SQL = 'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

function readTileJson(archive, url) {
  const metadata = Object.fromEntries(archive.execute('SELECT * FROM metadata').map(row => [row.name, row.value]));
  return {
    tiles: [`${url}/{z}/{x}/{y}`],
    minzoom: Number(metadata.minzoom),
    maxzoom: Number(metadata.maxzoom),
    bounds: metadata.bounds.split(',').map(Number)
  };
}

/** Returns an empty buffer for a missing tile. */
function readTile(archive, [z, x, y]) {
  const bytes = archive.execute(TILE_SQL, [z, x, 2 ** z - 1 - y])[0]?.tile_data ?? new Uint8Array();
  return (bytes[0] === 0x1f && bytes[1] === 0x8b ? gunzipSync(bytes) : bytes).slice().buffer;
}

/** Reads `mbtiles://` URLs from the simulated disk. Like MapLibre Native, it keeps each archive open by its path. */
export function registerMbtilesProtocol({ databaseDriver }) {
  const archivesByPath = new Map();
  addProtocol('mbtiles', async ({ url, type }) => {
    const [, path, ...coordinates] = URL_PATTERN.exec(url);
    if (!archivesByPath.has(path)) {
      archivesByPath.set(path, databaseDriver.openDatabase(path));
    }
    const archive = await archivesByPath.get(path);
    return { data: type === 'json' ? readTileJson(archive, url) : readTile(archive, coordinates.map(Number)) };
  });
}
