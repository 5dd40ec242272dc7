import { isCorruptionError } from 'storage/errors';
import { listRegionFiles } from './archive-files';
import { runWithArchive } from './run-with-archive';

async function isArchiveDamaged(databaseDriver, file) {
  if (!file?.sizeBytes) {
    return true;
  }
  try {
    return await runWithArchive(databaseDriver, file.path, archive => {
      const readPragma = name => archive.queryRow(`PRAGMA ${name}`)[name];
      return readPragma('page_count') * readPragma('page_size') > file.sizeBytes;
    });
  } catch (error) {
    // Any other error may be temporary, and must not cost the user a map.
    return isCorruptionError(error);
  }
}

/** Resolves to the styles of `region` whose archive is missing or truncated. It reads only the first page of each. */
export async function listDamagedStyles({ databaseDriver, files }, region) {
  const regionFiles = await listRegionFiles(files, region.id);
  const damagedStyles = [];
  for (const [style, { filePath }] of Object.entries(region.archives)) {
    const archiveFile = regionFiles.find(file => file.path === filePath);
    if (await isArchiveDamaged(databaseDriver, archiveFile)) {
      damagedStyles.push(style);
    }
  }
  return damagedStyles;
}
