import { runWorkers, throwIfAborted } from './abort-scope';
import { decodeTile } from './decode-tile';
import { fetchWithRetry, getStatusReason } from './fetch-with-retry';
import { iterateTiles } from './tile-ranges';

export const MAX_CONCURRENT_REQUESTS = 8;

const checkResponse = ({ status }) => ([200, 204, 404].includes(status) ? null : getStatusReason(status));

/**
 * Fetches a planned source with one request per tile, and calls `onTile` with `{ z, x, y, bytes, format }`, or with null
 * for an empty tile. Resolves to the tile ranges that a complete map has.
 */
export async function fetchXyzTiles({ style, url: urlTemplate, ranges }, context, onTile) {
  const options = { workerCount: MAX_CONCURRENT_REQUESTS, parentSignal: context.signal };
  await runWorkers(iterateTiles(ranges), options, async (tile, signal) => {
    const url = urlTemplate.replace(/\{([zxy])\}/g, (placeholder, name) => tile[name]);
    const { status, bytes } = await fetchWithRetry({ url, checkResponse }, { ...context, signal });
    throwIfAborted(signal);
    const content = status === 200 ? decodeTile(bytes, style) : null;
    onTile(content && { ...tile, ...content });
  });
  return ranges;
}
