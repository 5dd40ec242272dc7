import { zipSync } from 'fflate';
import { createFakePlatform } from '../../fakes';
import { createTestDevice } from '../../support/test-device';

const PHOTO_BYTES = Uint8Array.from({ length: 5000 }, (value, index) => index % 251);
const SOURCE_PATHS = ['media', 'staging/manifest.json'];

let archives;
let files;
let faults;

beforeEach(async () => {
  ({ archives, files, faults } = createFakePlatform(createTestDevice()));
  await files.writeFile('media/a.jpg', PHOTO_BYTES);
  await files.writeFile('media/nested/b.jpg', PHOTO_BYTES);
  await files.writeFile('staging/manifest.json', Uint8Array.of(123, 125));
});

it('creates, lists and extracts an archive, with progress', async () => {
  const onProgress = jest.fn();
  await archives.createArchive('output/backup.zip', SOURCE_PATHS, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  expect(await archives.listArchive('output/backup.zip')).toEqual([
    { path: 'a.jpg', sizeBytes: 5000 },
    { path: 'nested/b.jpg', sizeBytes: 5000 },
    { path: 'manifest.json', sizeBytes: 2 }
  ]);
  await archives.extractArchive('output/backup.zip', 'restored', { entryPaths: ['nested/b.jpg'] });
  expect(await files.readFile('restored/nested/b.jpg')).toEqual(PHOTO_BYTES);
  expect(await files.getFileSize('restored/a.jpg')).toBeNull();
});

it.each([
  ['a changed byte', 'corrupt', bytes => bytes.fill(0, 1000, 1001)],
  ['a missing end', 'corrupt', bytes => bytes.subarray(0, 8000)],
  ['an entry outside the directory', 'unsafePath', () => zipSync({ '../journal.db': PHOTO_BYTES })]
])('rejects an archive with %s as %s', async (description, code, damageBytes) => {
  await archives.createArchive('backup.zip', SOURCE_PATHS);
  await files.writeFile('backup.zip', damageBytes(await files.readFile('backup.zip')));
  await expect(archives.extractArchive('backup.zip', 'restored')).rejects.toMatchObject({ code });
  expect(await files.getFileSize('journal.db')).toBeNull();
});

it('stops at the next entry when signal aborts', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: jest.fn(() => controller.abort()) };
  await expect(archives.createArchive('backup.zip', SOURCE_PATHS, options)).rejects.toMatchObject({
    code: 'cancelled'
  });
  expect(options.onProgress).toHaveBeenCalledTimes(1);
});

it('tells a full disk from a corrupt archive', async () => {
  await files.writeFile('backup.zip', zipSync({ 'a.jpg': PHOTO_BYTES }));
  await archives.extractArchive('backup.zip', 'restored');
  expect(await files.readFile('restored/a.jpg')).toEqual(PHOTO_BYTES);
  faults.setFaultSelector(() => 'diskFull');
  await expect(archives.extractArchive('backup.zip', 'restored')).rejects.toMatchObject({ code: 'diskFull' });
});
