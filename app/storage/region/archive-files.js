export const ARCHIVE_DIRECTORY = 'regions';

/** A file that cannot be deleted now is deleted at the next launch. */
const deleteFiles = (files, entries) => Promise.allSettled(entries.map(entry => files.deleteFile(entry.path)));

/** A path is never reused, because MapLibre Native caches an archive's handle by its path. */
export function getArchivePath(regionId, style) {
  return `${ARCHIVE_DIRECTORY}/${regionId}-${style}.mbtiles`;
}

export async function listRegionFiles(files, regionId) {
  const entries = await files.listFiles(ARCHIVE_DIRECTORY);
  return entries.filter(file => file.path.startsWith(`${ARCHIVE_DIRECTORY}/${regionId}-`));
}

/** Only for a region that no map has drawn. */
export async function deleteRegionFiles(files, regionId) {
  await deleteFiles(files, await listRegionFiles(files, regionId));
}

/** Only at launch: MapLibre Native keeps an archive open after its source is removed, and aborts if it changes. */
export async function deleteUnusedFiles(files, readyRegion) {
  const usedPaths = Object.values(readyRegion?.archives ?? {}).map(archive => archive.filePath);
  const entries = await files.listFiles(ARCHIVE_DIRECTORY);
  await deleteFiles(
    files,
    entries.filter(file => !usedPaths.includes(file.path))
  );
}
