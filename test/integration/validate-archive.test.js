import { readFileSync, writeFileSync } from 'node:fs';
import { validateArchive } from 'storage/region/validate-archive';
import { writeArchive } from 'storage/region/write-archive';
import { createTestDevice } from '../support/test-device';

const PAGE_SIZE = 4096;

/** Writes an archive whose tiles each span several SQLite pages. */
async function createArchive(tileCount) {
  const { databaseDriver, files } = (await createTestDevice().startProcess(() => {})).platform;
  const controller = new AbortController();
  const options = { databaseDriver, filePath: 'regions/test.mbtiles', signal: controller.signal };
  await writeArchive({ ...options, metadata: { bounds: '26,53,27,54' } }, addTile => {
    for (let index = 0; index < tileCount; index += 1) {
      addTile({ z: 13 + (index % 2), x: index % 7, y: index, format: 'pbf', bytes: new Uint8Array(10000).fill(0x1a) });
    }
  });
  return { options, controller, absolutePath: files.getAbsolutePath(options.filePath) };
}

it('counts each tile across batches', async () => {
  const { options } = await createArchive(256);
  await expect(validateArchive(options, 256)).resolves.toBeUndefined();
  await expect(validateArchive(options, 257)).rejects.toThrow('has 256 of 257 tiles');
});

it('yields to timers between batches, and stops when one aborts it', async () => {
  const { options, controller } = await createArchive(400);
  setTimeout(() => controller.abort(), 0);
  await expect(validateArchive(options, 400)).rejects.toThrow('aborted');
});

it('rejects an archive with any table, index or linking overflow page erased', async () => {
  const { options, absolutePath } = await createArchive(4);
  const bytes = readFileSync(absolutePath);
  // The last overflow page of a tile starts with a null link and holds only payload, which SQLite cannot verify.
  // Page 3 is the metadata index, which no reader uses.
  const pageOffsets = Array.from({ length: bytes.length / PAGE_SIZE }, (_, index) => index * PAGE_SIZE).filter(
    offset => bytes.readUInt32BE(offset) !== 0 && offset !== 2 * PAGE_SIZE
  );
  expect(pageOffsets.length).toBeGreaterThan(8);
  for (const offset of pageOffsets.reverse()) {
    writeFileSync(absolutePath, Buffer.from(bytes).fill(0, offset, offset + PAGE_SIZE));
    await expect(validateArchive(options, 4)).rejects.toThrow(/malformed|not a database/);
  }
});
