import { decompressSync } from 'fflate';
import { Compression, findTile, ResolvedValueCache, TileType, zxyToTileId } from 'pmtiles';
import { runWorkers, throwIfAborted, waitForTimeout } from './abort-scope';
import { createRangeReader } from './create-range-reader';
import { decodeTile } from './decode-tile';
import { DownloadError } from './download-error';
import { countTiles, iterateTiles } from './tile-ranges';
import { REGION_ZOOMS } from './tile-sources';

const MAX_CONCURRENT_REQUESTS = 4;
export const MAX_RANGE_BYTES = 2e6;

/** Unneeded bytes between two tiles that are cheaper to receive than another request. */
const MAX_GAP_BYTES = 128e3;

const MAX_DIRECTORY_DEPTH = 3;

/** Decoding a range yields to the screen after this long. */
const TIME_SLICE_MS = 30;

const TILE_TYPES = { scheme: [TileType.Mvt], satellite: [TileType.Png, TileType.Jpeg, TileType.Webp] };

const decompressDirectory = (buffer, compression) =>
  compression === Compression.None ? buffer : decompressSync(new Uint8Array(buffer));

/** Resolves to the file's `maxZoom`, and to `blocks`: `{ offset, length, tiles }` for each entry that `ranges` need. */
async function readIndex({ style, url, ranges }, readRange) {
  const cache = new ResolvedValueCache(undefined, undefined, decompressDirectory);
  const source = {
    getKey: () => url,
    getBytes: async (offset, length) => ({ data: (await readRange({ offset, length })).slice(0, length).buffer })
  };
  const header = await cache.getHeader(source);
  if (!TILE_TYPES[style].includes(header.tileType) || header.tileCompression > Compression.Gzip) {
    throw new Error(`tileType is ${header.tileType} and tileCompression ${header.tileCompression}`);
  }
  const blocks = [];

  async function locateTiles(tiles, offset, length, depth) {
    if (depth > MAX_DIRECTORY_DEPTH) {
      throw new Error(`the directory depth exceeds ${MAX_DIRECTORY_DEPTH}`);
    }
    const directory = await cache.getDirectory(source, offset, length, header);
    const tilesByEntry = new Map();
    for (const tile of tiles) {
      const entry = findTile(directory, zxyToTileId(tile.z, tile.x, tile.y));
      if (!tilesByEntry.has(entry)) {
        tilesByEntry.set(entry, []);
      }
      tilesByEntry.get(entry).push(tile);
    }
    tilesByEntry.delete(null);
    for (const [entry, entryTiles] of tilesByEntry) {
      if (entry.runLength > 0) {
        blocks.push({ offset: header.tileDataOffset + entry.offset, length: entry.length, tiles: entryTiles });
      } else {
        await locateTiles(entryTiles, header.leafDirectoryOffset + entry.offset, entry.length, depth + 1);
      }
    }
  }

  await locateTiles(iterateTiles(ranges), header.rootDirectoryOffset, header.rootDirectoryLength, 0);
  return { blocks, maxZoom: header.maxZoom };
}

/** Returns `{ offset, length, blocks }` for each request. */
function mergeBlocks(blocks) {
  const byteRanges = [];
  for (const block of blocks.sort((first, second) => first.offset - second.offset)) {
    const range = byteRanges.at(-1);
    const mergedLength = block.offset + block.length - range?.offset;
    if (range && block.offset - range.offset - range.length <= MAX_GAP_BYTES && mergedLength <= MAX_RANGE_BYTES) {
      range.length = Math.max(range.length, mergedLength);
      range.blocks.push(block);
    } else {
      byteRanges.push({ offset: block.offset, length: block.length, blocks: [block] });
    }
  }
  return byteRanges;
}

/** Like `fetchXyzTiles`, for a source in one PMTiles file, which it reads by merged range requests. */
export async function fetchPmtiles(source, context, onTile) {
  const { clock, signal: parentSignal } = context;
  const readRange = createRangeReader(source.url, context);
  const { blocks, maxZoom } = await readIndex(source, range => readRange(range, parentSignal)).catch(cause => {
    throw cause instanceof DownloadError
      ? cause
      : new DownloadError('unsupportedFile', `the file is no PMTiles 3 archive of ${source.style} tiles`, { cause });
  });
  const options = { workerCount: MAX_CONCURRENT_REQUESTS, parentSignal };
  let remainingTileCount = countTiles(source.ranges);

  await runWorkers(mergeBlocks(blocks).values(), options, async (range, signal) => {
    const bytes = await readRange(range, signal);
    let sliceStartMs = clock.getMonotonicTimeMs();
    for (const { offset, length, tiles } of range.blocks) {
      throwIfAborted(signal);
      const content = decodeTile(bytes.slice(offset - range.offset, offset - range.offset + length), source.style);
      tiles.forEach(tile => onTile(content && { ...tile, ...content }));
      remainingTileCount -= tiles.length;
      if (clock.getMonotonicTimeMs() - sliceStartMs > TIME_SLICE_MS) {
        await waitForTimeout(0, signal);
        sliceStartMs = clock.getMonotonicTimeMs();
      }
    }
  });
  for (; remainingTileCount > 0; remainingTileCount -= 1) {
    onTile(null);
  }
  // Imagery that ends at a lower zoom than planned is enlarged, so nothing is missing from it.
  return source.ranges.filter(({ zoom }) => zoom <= Math.max(maxZoom, REGION_ZOOMS.coarsestSatellite));
}
