import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAP_FONT } from 'config/map';

const [FONT_NAME] = MAP_FONT;
const SOURCE_PATH = 'tileserver-gl-styles/fonts/Noto Sans Regular';
const OUTPUT_DIRECTORY = path.join(__dirname, '../app/assets/glyphs', FONT_NAME);
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

/** First code points of Latin, modifier letters (ʼ), combining accents, Cyrillic, punctuation and letterlike symbols (№). */
const USED_RANGE_STARTS = [0x0000, 0x0100, 0x0200, 0x0300, 0x0400, 0x2000, 0x2100];

/** Encodes a length-delimited Protocol Buffers field of under 128 bytes. */
function encodeField(fieldNumber, bytes) {
  return Buffer.from([(fieldNumber << 3) | 2, bytes.length, ...bytes]);
}

/** MapLibre Native draws no tile that needs a missing range, so an unused range is a font stack without glyphs. */
function encodeEmptyRange(range) {
  return encodeField(1, Buffer.concat([encodeField(1, Buffer.from(FONT_NAME)), encodeField(2, Buffer.from(range))]));
}

function buildGlyphs(packageDirectory) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (let rangeStart = 0; rangeStart < RANGE_COUNT * RANGE_SIZE; rangeStart += RANGE_SIZE) {
    const range = `${rangeStart}-${rangeStart + RANGE_SIZE - 1}`;
    const bytes = USED_RANGE_STARTS.includes(rangeStart)
      ? readFileSync(path.join(packageDirectory, SOURCE_PATH, `${range}.pbf`))
      : encodeEmptyRange(range);
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${range}.pbf`), bytes);
  }
  console.log(`Wrote ${RANGE_COUNT} ranges of ${FONT_NAME}, ${USED_RANGE_STARTS.length} with glyphs`);
}

if (process.argv[2]) {
  buildGlyphs(process.argv[2]);
} else {
  console.error('Usage: npm run build:glyphs -- NODE_MODULES_DIRECTORY');
  process.exitCode = 1;
}
