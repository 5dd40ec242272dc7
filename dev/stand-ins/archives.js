import { createArchivesAdapter } from '../../app/platform/archives';
import { listPathsBelow } from './files';
import { createZipArchiveStandIn } from './zip-archive';

/** The phone's adapter over the simulated disk, where an absolute path is a relative one with a leading slash. */
export function createArchivesStandIn({ files }) {
  const disk = {
    openBlob: async path => new Blob([await files.readFile(path.slice(1))]),
    async listSources(path) {
      if ((await files.getFileSize(path.slice(1))) !== null) {
        return [{ path, entryPath: path.split('/').at(-1) }];
      }
      const childPaths = await listPathsBelow(path.slice(1));
      return childPaths.map(childPath => ({ path: `/${childPath}`, entryPath: childPath.slice(path.length) }));
    },
    async writeStream(path, write) {
      const chunks = [];
      await write(new WritableStream({ write: chunk => void chunks.push(new Blob([chunk])) }));
      await files.writeFile(path.slice(1), await new Blob(chunks).arrayBuffer());
    }
  };
  const ZipArchive = createZipArchiveStandIn({ disk, loadZipJs: () => import('@zip.js/zip.js') });
  return createArchivesAdapter({ ZipArchive, files });
}
