import { DownloadError } from 'helpers/tiles/download-error';
import { fetchSourceTiles } from 'helpers/tiles/fetch-source-tiles';
import { findExceededSizeLimit } from 'helpers/tiles/plan-download';
import { getArchivePath, listRegionFiles } from './archive-files';
import { validateArchive } from './validate-archive';
import { writeArchive } from './write-archive';

/**
 * Downloads each source of `plan` into a new, validated archive and resolves to `{ archives, sizeBytes }`. A source
 * without tiles gets no archive. Calls `onProgress({ fetchedTileCount, receivedBytes })` after each tile.
 */
export async function downloadArchives({ platform, regionId, plan, signal, onProgress }) {
  const { databaseDriver, files, http, clock } = platform;
  const archives = [];
  const tileCountsByStyle = {};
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
    const { style, attribution } = source;
    const filePath = getArchivePath(regionId, style);
    const metadata = { name: style, bounds: plan.bbox.join(','), attribution };
    const tileCount = await writeArchive({ databaseDriver, filePath, metadata }, addTile =>
      fetchSourceTiles(source, { http, clock, signal }, tile => {
        countTile(tile);
        if (tile) {
          addTile(tile);
        }
      })
    );
    if (tileCount === 0) {
      await files.deleteFile(filePath);
    } else {
      tileCountsByStyle[style] = tileCount;
      archives.push({ style, filePath, attribution });
    }
  }
  if (archives.length === 0) {
    throw new DownloadError('noTiles', `all ${plan.tileCount} tiles are empty`);
  }
  // Validation comes last because it needs timers, which Android stops in the background while requests continue.
  for (const { style, filePath } of archives) {
    await validateArchive({ databaseDriver, filePath, signal }, tileCountsByStyle[style]);
  }
  const archiveFiles = await listRegionFiles(files, regionId);
  return { archives, sizeBytes: archiveFiles.reduce((sum, file) => sum + file.sizeBytes, 0) };
}
