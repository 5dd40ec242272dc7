/** Opens the browser's file chooser and resolves to the chosen `File`s. */
export function chooseFiles(attributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const toExternalFile = file => ({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size });

/** Opens through the browser's file chooser and saves as a download. */
export function createFileDialogsStandIn({ files }) {
  return {
    pickFile: async () => (await chooseFiles()).map(toExternalFile)[0] ?? null,
    importFile: async ({ uri }, targetPath) => files.writeFile(targetPath, await (await fetch(uri)).arrayBuffer()),
    async saveFile(path, mimeType) {
      const href = URL.createObjectURL(new Blob([await files.readFile(path)], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
      URL.revokeObjectURL(href);
      return true;
    }
  };
}
