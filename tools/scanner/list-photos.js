import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const isDirectory = entryPath => statSync(entryPath, { throwIfNoEntry: false })?.isDirectory() ?? false;

const listVisibleNames = directory =>
  readdirSync(directory)
    .filter(name => !name.startsWith('.'))
    .sort();

/**
 * Lists the JPEG files of a directory that has one subdirectory per class.
 * @param {string} directory
 * @param {string[]} validLabels Accepted subdirectory names.
 * @returns {{ label: string, photoPath: string }[]}
 */
export function listPhotos(directory, validLabels) {
  if (!isDirectory(directory)) {
    throw new Error(`DIRECTORY must be an existing directory, got ${directory}`);
  }
  const labels = listVisibleNames(directory).filter(name => isDirectory(path.join(directory, name)));
  const unknownLabels = labels.filter(label => !validLabels.includes(label));
  if (unknownLabels.length > 0) {
    throw new Error(
      `Subdirectory names must be species ids, other_fungus or not_fungus, got ${unknownLabels.join(', ')}`
    );
  }

  const photos = labels.flatMap(label =>
    listVisibleNames(path.join(directory, label))
      .filter(name => /\.jpe?g$/i.test(name))
      .map(name => ({ label, photoPath: path.join(directory, label, name) }))
  );
  if (photos.length === 0) {
    throw new Error(`No JPEG files in the subdirectories of ${directory}`);
  }
  return photos;
}
