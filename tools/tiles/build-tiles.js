import { spawnSync } from 'node:child_process';
import { closeSync, existsSync, mkdtempSync, openSync, renameSync, rmSync, writeSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { TileType, zxyToTileId } from 'pmtiles';
import which from 'which';
import config from './profile.json';
import { writePmtiles } from './write-pmtiles';

/** The Debian package of each program. */
const PROGRAM_PACKAGES = { tilemaker: 'tilemaker', osmium: 'osmium-tool' };

export function assertProgramsInstalled() {
  const messages = Object.entries(PROGRAM_PACKAGES)
    .filter(([program]) => !which.sync(program, { nothrow: true }))
    .map(([program, packageName]) => `${program} is not on PATH; install it (Debian package: ${packageName})`);
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

/** Returns the standard output of `program`, unless `stdout` sends it elsewhere. */
export function runProgram(program, programArguments, stdout = 'pipe') {
  const result = spawnSync(program, programArguments, { encoding: 'utf8', stdio: ['ignore', stdout, 'inherit'] });
  if (result.status !== 0) {
    throw new Error(`${program} ended with ${result.error?.message ?? result.signal ?? `status ${result.status}`}`);
  }
  return result.stdout;
}

/** Prefers the bounds in the header, beyond which an extract holds only the ends of ways. tilemaker needs some. */
function readBounds(extractPath) {
  const readFileInfo = (...options) => JSON.parse(runProgram('osmium', ['fileinfo', '-j', ...options, extractPath]));
  const bounds = readFileInfo().header.boxes[0] ?? readFileInfo('--extended').data.bbox;
  if (!bounds) {
    throw new Error(`${extractPath} has no nodes`);
  }
  return bounds;
}

function* readTiles(database) {
  const keys = database
    .all('SELECT rowid, zoom_level AS z, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y FROM tiles')
    .map(({ rowid, z, x, y }) => ({ rowid, tileId: zxyToTileId(z, x, y) }))
    .sort((first, second) => first.tileId - second.tileId);
  if (keys.length === 0) {
    throw new Error('The extract has no feature that the profile draws');
  }
  for (const { rowid, tileId } of keys) {
    yield { tileId, bytes: database.get('SELECT tile_data FROM tiles WHERE rowid = ?', [rowid]).tile_data };
  }
}

function convertToPmtiles(mbtilesPath, pmtilesPath, bounds) {
  const database = new Database(mbtilesPath, { readOnly: true });
  const file = openSync(pmtilesPath, 'w');
  try {
    // One transaction takes the file lock once instead of once per tile.
    database.exec('BEGIN');
    const metadata = {
      name: config.settings.name,
      attribution: '© OpenStreetMap contributors',
      ...JSON.parse(database.get("SELECT value FROM metadata WHERE name = 'json'").value)
    };
    writePmtiles({ tiles: readTiles(database), tileType: TileType.Mvt, bounds, metadata }, (bytes, offset) =>
      writeSync(file, bytes, 0, bytes.length, offset)
    );
  } finally {
    closeSync(file);
    database.close();
  }
}

/** Builds the scheme's tiles from an OpenStreetMap extract. `outputPath` is replaced only by a complete file. */
export function buildTiles(extractPath, outputPath, { isQuiet = false } = {}) {
  assertProgramsInstalled();
  const missingPath = [extractPath, path.dirname(outputPath)].find(requiredPath => !existsSync(requiredPath));
  if (missingPath) {
    throw new Error(`${missingPath} does not exist`);
  }
  const bounds = readBounds(extractPath);
  const temporaryDirectory = mkdtempSync(`${outputPath}-`);
  const [mbtilesPath, pmtilesPath] = ['tiles.mbtiles', 'tiles.pmtiles'].map(name =>
    path.join(temporaryDirectory, name)
  );
  const options = {
    input: extractPath,
    output: mbtilesPath,
    bbox: bounds,
    config: path.join(__dirname, 'profile.json'),
    process: path.join(__dirname, 'profile.lua')
  };
  try {
    const tilemakerArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    runProgram('tilemaker', tilemakerArguments, isQuiet ? 'ignore' : 'inherit');
    convertToPmtiles(mbtilesPath, pmtilesPath, bounds);
    renameSync(pmtilesPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
