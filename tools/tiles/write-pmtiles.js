import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, tileIdToZxy } from 'pmtiles';

// The pmtiles package only reads. This writes version 3: header, root directory, tiles, metadata, leaf directories.

const HEADER_LENGTH = 127;

/** A reader fetches this many bytes for the header and the root directory. */
const TILE_DATA_OFFSET = 16384;

const LEAF_ENTRY_COUNT = 4096;

function encodeDirectory(entries) {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach((entry, index) => writer.writeVarint(entry.tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(entry => writer.writeVarint(entry.runLength));
  entries.forEach(entry => writer.writeVarint(entry.length));
  // 0 means that the entry's data follows that of the previous one.
  entries.forEach((entry, index) => writer.writeVarint(index === 0 ? entry.offset + 1 : 0));
  return gzipSync(writer.finish());
}

function encodeDirectories(entries) {
  const rootEntries = [];
  const leaves = [];
  for (let index = 0, offset = 0; index < entries.length; index += LEAF_ENTRY_COUNT) {
    const leaf = encodeDirectory(entries.slice(index, index + LEAF_ENTRY_COUNT));
    rootEntries.push({ tileId: entries[index].tileId, runLength: 0, offset, length: leaf.length });
    leaves.push(leaf);
    offset += leaf.length;
  }
  const root = encodeDirectory(rootEntries);
  if (HEADER_LENGTH + root.length > TILE_DATA_OFFSET) {
    throw new RangeError(`The root directory of ${entries.length} tiles exceeds ${TILE_DATA_OFFSET} bytes`);
  }
  return { root, leaves: Buffer.concat(leaves) };
}

/** `sections` holds the offset and the length of the root directory, metadata, leaf directories and tile data. */
function encodeHeader({ sections, entries, tileType, bounds }) {
  const [west, south, east, north] = bounds;
  const [minZoom] = tileIdToZxy(entries[0].tileId);
  const [maxZoom] = tileIdToZxy(entries.at(-1).tileId + entries.at(-1).runLength - 1);
  const tileCount = entries.reduce((sum, entry) => sum + entry.runLength, 0);
  const tileCompression = tileType === TileType.Mvt ? Compression.Gzip : Compression.None;
  const header = Buffer.alloc(HEADER_LENGTH);
  const writeDegrees = (values, offset) =>
    values.forEach((degrees, index) => header.writeInt32LE(Math.round(degrees * 1e7), offset + 4 * index));

  header.write('PMTiles\x03');
  [...sections.flat(), tileCount, entries.length, entries.length].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * index)
  );
  // The first byte marks the tile data as ordered by tile id.
  header.set([1, Compression.Gzip, tileCompression, tileType, minZoom, maxZoom], 96);
  writeDegrees(bounds, 102);
  header.writeUInt8(minZoom, 118);
  writeDegrees([(west + east) / 2, (south + north) / 2], 119);
  return header;
}

/**
 * Writes a PMTiles file through `writeBytes(bytes, offset)`. `tiles` yields at least one `{ tileId, bytes }`, in
 * ascending order of id; vector tiles are gzipped. `bounds` is `[west, south, east, north]`.
 */
export function writePmtiles({ tiles, tileType, bounds, metadata }, writeBytes) {
  const entries = [];
  let dataLength = 0;
  let previousBytes;
  for (const { tileId, bytes } of tiles) {
    const entry = entries.at(-1);
    if (entry?.tileId + entry?.runLength === tileId && Buffer.compare(bytes, previousBytes) === 0) {
      entry.runLength += 1;
    } else {
      entries.push({ tileId, runLength: 1, offset: dataLength, length: bytes.length });
      writeBytes(bytes, TILE_DATA_OFFSET + dataLength);
      dataLength += bytes.length;
      previousBytes = bytes;
    }
  }
  const { root, leaves } = encodeDirectories(entries);
  const metadataBytes = gzipSync(JSON.stringify(metadata));
  const metadataOffset = TILE_DATA_OFFSET + dataLength;
  const sections = [
    [HEADER_LENGTH, root.length],
    [metadataOffset, metadataBytes.length],
    [metadataOffset + metadataBytes.length, leaves.length],
    [TILE_DATA_OFFSET, dataLength]
  ];
  writeBytes(Buffer.concat([metadataBytes, leaves]), metadataOffset);
  writeBytes(Buffer.concat([encodeHeader({ sections, entries, tileType, bounds }), root], TILE_DATA_OFFSET), 0);
}
