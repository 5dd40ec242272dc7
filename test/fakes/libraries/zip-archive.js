import { closeSync, mkdirSync, openAsBlob, openSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createZipArchiveStandIn } from '../../../dev/stand-ins/zip-archive';

function listSources(sourcePath) {
  if (statSync(sourcePath).isFile()) {
    return [{ path: sourcePath, entryPath: path.basename(sourcePath) }];
  }
  return readdirSync(sourcePath, { recursive: true })
    .map(entryPath => ({ path: path.join(sourcePath, entryPath), entryPath }))
    .filter(source => statSync(source.path).isFile());
}

/** react-native-zip-archive, streaming real files. `beginWrite` runs once each output file exists and is empty. */
export function createFakeZipArchive(beginWrite) {
  async function writeStream(filePath, write) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    const descriptor = openSync(filePath, 'w');
    try {
      beginWrite?.();
      await write(new WritableStream({ write: chunk => writeFileSync(descriptor, chunk) }));
    } finally {
      closeSync(descriptor);
    }
  }

  return createZipArchiveStandIn({
    disk: { listSources, openBlob: openAsBlob, writeStream },
    loadZipJs: async () => require('@zip.js/zip.js')
  });
}
