import { runInAbortScope, throwIfAborted } from './abort-scope';
import { detectTileFormat } from './detect-tile-format';
import { DownloadError } from './download-error';
import { fetchTile } from './fetch-tile';
import { iterateTiles } from './tile-ranges';

export const MAX_CONCURRENT_REQUESTS = 8;

/**
 * Fetches each tile of a planned source and calls `onTile` with `{ z, x, y, bytes, format }`, or with null for an empty
 * tile. The first error aborts the other requests, and `onTile` is not called after it.
 */
export function fetchSourceTiles({ style, urlTemplate, ranges }, { http, clock, signal: parentSignal }, onTile) {
  const tiles = iterateTiles(ranges);

  async function runWorker(signal) {
    for (const tile of tiles) {
      const url = urlTemplate.replace(/\{([zxy])\}/g, (placeholder, name) => tile[name]);
      const bytes = await fetchTile(url, { http, clock, signal });
      throwIfAborted(signal);
      const format = bytes && detectTileFormat(bytes, style);
      if (bytes && !format) {
        throw new DownloadError('invalidTile', `a response of ${bytes.length} bytes is not a ${style} tile`);
      }
      onTile(bytes && { ...tile, bytes, format });
    }
  }

  return runInAbortScope({ parentSignal }, signal =>
    Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, () => runWorker(signal)))
  );
}
