import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Real files below `directory`. A failed write leaves a partial file, as on Android. */
export function createFakeFiles({ directory, deviceState, faults }) {
  const getAbsolutePath = relativePath => path.join(directory, relativePath);
  return {
    getAbsolutePath,
    getDisplayUri: async relativePath => `file://${getAbsolutePath(relativePath)}`,
    getFreeBytes: async () => (deviceState.get('isDiskFull') ? 0 : deviceState.get('freeBytes', 8 * 1024 ** 3)),
    readFile: async relativePath => new Uint8Array(readFileSync(getAbsolutePath(relativePath))),

    async writeFile(relativePath, bytes) {
      faults.assertAlive();
      const filePath = getAbsolutePath(relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, bytes.subarray(0, bytes.length / 2));
      faults.beginWrite('files.writeFile');
      if (deviceState.get('isDiskFull')) {
        throw new Error(`ENOSPC: no space left on device: ${relativePath}`);
      }
      writeFileSync(filePath, bytes);
    },

    async deleteFile(relativePath) {
      faults.beginWrite('files.deleteFile');
      rmSync(getAbsolutePath(relativePath), { force: true });
    },

    async listFiles(relativeDirectory) {
      const absoluteDirectory = getAbsolutePath(relativeDirectory);
      const entries = existsSync(absoluteDirectory) ? readdirSync(absoluteDirectory, { withFileTypes: true }) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(({ name }) => ({
          path: `${relativeDirectory}/${name}`,
          sizeBytes: statSync(path.join(absoluteDirectory, name)).size
        }));
    }
  };
}
