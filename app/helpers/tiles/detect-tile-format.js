/** Leading bytes of each format. A vector tile is gzipped, or starts with the protobuf tag of its first layer. */
const SIGNATURES = {
  scheme: [
    { format: 'pbf', prefix: [0x1f, 0x8b] },
    { format: 'pbf', prefix: [0x1a] }
  ],
  satellite: [
    { format: 'jpg', prefix: [0xff, 0xd8, 0xff] },
    { format: 'png', prefix: [0x89, 0x50, 0x4e, 0x47] },
    { format: 'webp', prefix: [0x52, 0x49, 0x46, 0x46] }
  ]
};

/** Returns the MBTiles `format` of `bytes`, or null when they are not a tile of `style`, such as an HTML page. */
export function detectTileFormat(bytes, style) {
  return SIGNATURES[style].find(({ prefix }) => prefix.every((byte, index) => bytes[index] === byte))?.format ?? null;
}
