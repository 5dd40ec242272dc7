import './text-decoder-polyfill';
import { VectorTile } from '@mapbox/vector-tile';
import { gunzipSync, gzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { DownloadError } from './download-error';

/** The CRC-32 and the length of the uncompressed data. */
const GZIP_TRAILER_LENGTH = 8;
const RIFF_HEADER_LENGTH = 8;

const hasBytesAt = (bytes, offset, expected) => expected.every((byte, index) => bytes[offset + index] === byte);

function assertComplete(isComplete) {
  if (!isComplete) {
    throw new Error('the data is truncated or fails its checksum');
  }
}

function hasVectorFeatures(bytes) {
  const reader = new PbfReader(bytes);
  const { layers } = new VectorTile(reader);
  assertComplete(reader.pos === bytes.length);
  return Object.keys(layers).length > 0;
}

/** fflate computes the checksum only when it writes, and MapLibre Native aborts on a wrong one. */
function hasGzippedFeatures(bytes) {
  const data = gunzipSync(bytes);
  const expectedTrailer = gzipSync(data, { level: 0 }).subarray(-GZIP_TRAILER_LENGTH);
  assertComplete(hasBytesAt(bytes, bytes.length - GZIP_TRAILER_LENGTH, expectedTrailer));
  return hasVectorFeatures(data);
}

/** Some encoders pad an image after its end marker. */
const createEndMarkerCheck = marker => bytes => {
  assertComplete(bytes.findLastIndex((_, offset) => hasBytesAt(bytes, offset, marker)) > 0);
  return true;
};

function checkRiffLength(bytes) {
  assertComplete(new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + RIFF_HEADER_LENGTH <= bytes.length);
  return true;
}

/** `hasContent(bytes)` throws for a damaged tile. A plain vector tile starts with the protobuf tag of a layer. */
const ENCODINGS = {
  scheme: [
    { format: 'pbf', prefix: [0x1f, 0x8b], hasContent: hasGzippedFeatures },
    { format: 'pbf', prefix: [0x1a], hasContent: hasVectorFeatures }
  ],
  satellite: [
    { format: 'jpg', prefix: [0xff, 0xd8, 0xff], hasContent: createEndMarkerCheck([0xff, 0xd9]) },
    {
      format: 'png',
      prefix: [0x89, 0x50, 0x4e, 0x47],
      hasContent: createEndMarkerCheck([0x44, 0xae, 0x42, 0x60, 0x82])
    },
    { format: 'webp', prefix: [0x52, 0x49, 0x46, 0x46], hasContent: checkRiffLength }
  ]
};

/**
 * Returns `{ bytes, format }`, with the MBTiles format, or null for a tile without content. Throws a DownloadError when
 * `bytes` are damaged or are no tile of `style`, such as an HTML page.
 */
export function decodeTile(bytes, style) {
  if (bytes.length === 0) {
    return null;
  }
  const encoding = ENCODINGS[style].find(({ prefix }) => hasBytesAt(bytes, 0, prefix));
  if (!encoding) {
    throw new DownloadError('invalidTile', `a body of ${bytes.length} bytes is not a ${style} tile`);
  }
  try {
    return encoding.hasContent(bytes) ? { bytes, format: encoding.format } : null;
  } catch (cause) {
    throw new DownloadError('damagedTile', `a ${encoding.format} tile of ${bytes.length} bytes is damaged`, { cause });
  }
}
