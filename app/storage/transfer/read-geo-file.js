import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { BYTES_PER_MEGABYTE } from 'helpers/tiles/plan-download';
import { SNAPSHOT_NAME } from 'helpers/transfer/backup-format';
import { createGeoXmlParser } from 'helpers/transfer/geo-xml';
import { assertNotCancelled, TransferError } from 'helpers/transfer/transfer-error';
import { yieldToEventLoop } from 'storage/yield-to-event-loop';
import { listArchiveEntries, runWithStaging, scaleProgress, stageExternalFile, sumSizes } from './staging';

const MAX_XML_MEGABYTES = 50;

const XML_NAME_PATTERN = /\.(kml|gpx)$/i;
const CHUNK_SIZE_BYTES = 64 * 1024;

/** Parsing returns to the event loop this often, so that the screen draws its progress and takes a cancellation. */
const YIELD_INTERVAL_MS = 100;

function assertXmlSize(sizeBytes) {
  if (sizeBytes > MAX_XML_MEGABYTES * BYTES_PER_MEGABYTE) {
    const message = `the file is too large: XML must be at most ${MAX_XML_MEGABYTES} MB, got ${sizeBytes} bytes`;
    throw new TransferError('tooLarge', message, { values: { megabytes: MAX_XML_MEGABYTES } });
  }
}

/** Resolves to the paths of the GPX and KML documents in the archive, or to `path` itself when it is no archive. */
async function extractDocuments(platform, path, { signal }) {
  const entries = await listArchiveEntries(platform, path);
  if (!entries) {
    return [path];
  }
  const documents = entries.filter(entry => XML_NAME_PATTERN.test(entry.path) && !entry.path.startsWith('__MACOSX/'));
  if (documents.length === 0) {
    throw entries.some(entry => entry.path === SNAPSHOT_NAME)
      ? new TransferError('isBackup', 'the file is a backup; use restore')
      : new TransferError('notGeoFile', 'the archive holds no KML or GPX file');
  }
  assertXmlSize(sumSizes(documents));
  const entryPaths = documents.map(entry => entry.path);
  await platform.archives.extractArchive(path, `${path}-entries`, { entryPaths, signal });
  return entryPaths.map(entryPath => `${path}-entries/${entryPath}`);
}

async function parseDocument({ clock, files }, { path, sizeBytes }, content, { onProgress, signal }) {
  const parser = createGeoXmlParser(content);
  let decoder = null;
  let lastYieldMs = clock.getMonotonicTimeMs();
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const bytes = await files.readFileRange(path, offset, Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset));
    assertNotCancelled(signal);
    decoder ??= new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
    const text = decoder.decode(bytes, { stream: true });
    parser.write(text);
    // One replacement character is a name that a device cut in mid-letter; a run of them is another encoding.
    if (text.includes('\ufffd\ufffd\ufffd')) {
      throw new TransferError('wrongEncoding', `the text is not in its stated encoding, ${decoder.encoding}`);
    }
    onProgress((offset + bytes.length) / sizeBytes);
    if (clock.getMonotonicTimeMs() - lastYieldMs > YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldMs = clock.getMonotonicTimeMs();
    }
  }
  parser.close();
}

/**
 * Reads a GPX, KML or KMZ file, which is recognised by its content.
 * @param {import('./staging').TaskOptions} options
 * @returns {Promise<import('helpers/transfer/geo-xml').GeoContent>}
 */
export function readGeoFile(platform, file, options = {}) {
  const { files } = platform;
  return runWithStaging(files, async directory => {
    const sourcePath = `${directory}/source`;
    // Spares the copy of a file whose name already says that it is XML.
    assertXmlSize(XML_NAME_PATTERN.test(file.name) ? file.sizeBytes : 0);
    await stageExternalFile(platform, file, sourcePath);
    const paths = await extractDocuments(platform, sourcePath, options);
    const documents = await Promise.all(paths.map(async path => ({ path, sizeBytes: await files.getFileSize(path) })));
    assertXmlSize(sumSizes(documents));
    const content = { points: [], lines: [], invalidPointCount: 0 };
    for (const [index, document] of documents.entries()) {
      const stepOptions = scaleProgress(options, index / paths.length, (index + 1) / paths.length);
      await parseDocument(platform, document, content, stepOptions);
    }
    return content;
  });
}
