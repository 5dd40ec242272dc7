import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MAP_FONT } from 'config/map';

it('bundles all 256 glyph ranges of MAP_FONT', () => {
  const fileNames = readdirSync(path.join(__dirname, '../../../app/assets/glyphs', MAP_FONT[0]));
  const expectedFileNames = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}.pbf`);
  expect(fileNames.sort()).toEqual(expectedFileNames.sort());
});
