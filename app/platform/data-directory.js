/** Holds every file of the journal, below the platform's documents directory. */
export const DATA_DIRECTORY = 'journal';

export function getAbsolutePath(FileSystem, relativePath) {
  return `${FileSystem.DocumentDirectoryPath}/${DATA_DIRECTORY}/${relativePath}`;
}

/** Creates the parent directory of `relativePath` and excludes it from iCloud backup. */
export function createParentDirectory(FileSystem, relativePath) {
  const absolutePath = getAbsolutePath(FileSystem, relativePath);
  return FileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}
