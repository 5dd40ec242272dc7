import { gunzipSync, gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { FIXED_TILES } from '../../fakes/tile-source';
import '../../support/hermes-globals';
import { decodeTile } from 'helpers/tiles/decode-tile';

function getResult(bytes, style) {
  try {
    return decodeTile(new Uint8Array(bytes), style)?.format ?? 'empty';
  } catch (error) {
    return error.reason;
  }
}

const encodeImage = format => sharp(Buffer.from(FIXED_TILES.raster)).resize(16).toFormat(format).toBuffer();

it.each([
  ['gzipped pbf', 'scheme', () => FIXED_TILES.vector],
  ['plain pbf', 'scheme', () => gunzipSync(FIXED_TILES.vector)],
  ['png', 'satellite', () => encodeImage('png')],
  ['jpg', 'satellite', () => encodeImage('jpg')],
  ['webp', 'satellite', () => encodeImage('webp')]
])('accepts a whole %s tile and rejects it when cut at any length', async (description, style, createBytes) => {
  const bytes = await createBytes();
  expect(getResult(bytes, style)).toBe(description.split(' ').at(-1));
  const results = Array.from({ length: bytes.length - 4 }, (_, index) =>
    getResult(bytes.subarray(0, index + 4), style)
  );
  expect(new Set(results)).toEqual(new Set(['damagedTile']));
});

it('rejects a wrong checksum, a gzipped page and a tile of the other style', () => {
  const alteredBytes = Buffer.from(FIXED_TILES.vector);
  alteredBytes.write('H', alteredBytes.indexOf('hamlet'));
  expect(getResult(alteredBytes, 'scheme')).toBe('damagedTile');
  expect(getResult(gzipSync('<!doctype html><title>Not found</title>'), 'scheme')).toBe('damagedTile');
  expect(getResult(FIXED_TILES.raster, 'scheme')).toBe('invalidTile');
});

it('treats a tile without features as empty', () => {
  expect([[], gzipSync('')].map(bytes => getResult(bytes, 'scheme'))).toEqual(['empty', 'empty']);
});
