import { DownloadError } from 'helpers/tiles/download-error';
import { fetchPmtiles } from 'helpers/tiles/fetch-pmtiles';
import { fetchXyzTiles } from 'helpers/tiles/fetch-xyz-tiles';
import { findExceededSizeLimit } from 'helpers/tiles/plan-download';
import { countTiles } from 'helpers/tiles/tile-ranges';
import { isUrlTemplate } from 'helpers/tiles/tile-sources';
import { getArchivePath, listRegionFiles } from './archive-files';
import { validateArchive } from './validate-archive';
import { writeArchive } from './write-archive';

/** The highest zoom measures the empty area best. All zooms together also cover a server that lacks whole zooms. */
function computeEmptyFraction(expectedRanges, tileCountsByZoom) {
  const getFraction = ranges =>
    1 - ranges.reduce((sum, { zoom }) => sum + (tileCountsByZoom[zoom] ?? 0), 0) / countTiles(ranges);
  const highestZoomFraction = getFraction(expectedRanges.slice(-1));
  return Math.max(getFraction(expectedRanges), highestZoomFraction < 1 ? highestZoomFraction : 0);
}

/** Resolves to the new archive, with its `tileCount` and the `emptyFraction` of the area. */
async function downloadArchive(source, { platform, regionId, plan, signal }, onTile) {
  const { databaseDriver, http, clock } = platform;
  const { style, attribution } = source;
  const filePath = getArchivePath(regionId, style);
  const metadata = { name: style, bounds: plan.bbox.join(','), attribution };
  const fetchTiles = isUrlTemplate(source.url) ? fetchXyzTiles : fetchPmtiles;
  const tileCountsByZoom = {};
  let expectedRanges;
  const tileCount = await writeArchive({ databaseDriver, filePath, metadata }, async addTile => {
    expectedRanges = await fetchTiles(source, { http, clock, signal }, tile => {
      onTile(tile);
      if (tile) {
        tileCountsByZoom[tile.z] = (tileCountsByZoom[tile.z] ?? 0) + 1;
        addTile(tile);
      }
    });
  });
  const emptyFraction = computeEmptyFraction(expectedRanges, tileCountsByZoom);
  return { style, filePath, attribution, tileCount, emptyFraction };
}

/**
 * Downloads each source of `plan` into a new, validated archive, and calls `onProgress({ fetchedTileCount,
 * receivedBytes })` after each tile. Resolves to `{ archives, sizeBytes, emptyFractions, imageryFailureReason }`.
 * A source without tiles gets no archive, and neither does imagery that fails after the scheme has arrived.
 */
export async function downloadArchives({ onProgress, ...download }) {
  const { platform, regionId, plan, signal } = download;
  const { databaseDriver, files } = platform;
  const results = [];
  let imageryFailureReason = null;
  let fetchedTileCount = 0;
  let receivedBytes = 0;

  function countTile(tile) {
    fetchedTileCount += 1;
    receivedBytes += tile?.bytes.length ?? 0;
    const exceededLimit = findExceededSizeLimit(receivedBytes, plan.freeBytes);
    if (exceededLimit) {
      throw new DownloadError(exceededLimit, `received ${receivedBytes} bytes with ${plan.freeBytes} free`);
    }
    onProgress({ fetchedTileCount, receivedBytes });
  }

  for (const source of plan.sources) {
    try {
      results.push(await downloadArchive(source, download, countTile));
    } catch (error) {
      // The scheme comes first.
      if (!(error instanceof DownloadError && results[0]?.tileCount > 0)) {
        throw error;
      }
      imageryFailureReason = error.reason;
    }
    if (imageryFailureReason || results.at(-1).tileCount === 0) {
      await files.deleteFile(getArchivePath(regionId, source.style));
    }
  }
  const archives = results.filter(archive => archive.tileCount > 0);
  if (archives.length === 0) {
    throw new DownloadError('noTiles', `all ${plan.tileCount} tiles are empty`);
  }
  // Validation comes last because it needs timers, which Android stops in the background while requests continue.
  for (const { filePath, tileCount } of archives) {
    await validateArchive({ databaseDriver, filePath, signal }, tileCount);
  }
  return {
    archives: archives.map(({ style, filePath, attribution }) => ({ style, filePath, attribution })),
    sizeBytes: (await listRegionFiles(files, regionId)).reduce((sum, file) => sum + file.sizeBytes, 0),
    emptyFractions: Object.fromEntries(results.map(archive => [archive.style, archive.emptyFraction])),
    imageryFailureReason
  };
}
