import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets/icons');
const SIZE_PT = 24;

const SHAPES_BY_TAB = {
  map: '<path d="M3 6l6-2.5 6 2.5 6-2.5V18l-6 2.5L9 18l-6 2.5ZM9 3.5V18M15 6v14.5"/>',
  finds:
    '<path d="M3 11.5C3.5 6.5 7.5 3 12 3s8.5 3.5 9 8.5c0 1-.5 1.5-1.5 1.5h-15c-1 0-1.5-.5-1.5-1.5ZM9.5 13c0 2-1.2 3.5-1.2 5.5S10 21 12 21s3.7-.5 3.7-2.5-1.2-3.5-1.2-5.5"/>',
  tracks:
    '<circle cx="5.5" cy="19" r="2.3"/><circle cx="18.5" cy="5" r="2.3"/><path d="M8 19h8.5a3.5 3.5 0 0 0 0-7h-9a3.5 3.5 0 0 1 0-7H16"/>',
  settings:
    '<path d="M3 7h3.5M12 7h9M3 17h9m5.5 0H21"/><circle cx="9.2" cy="7" r="2.7"/><circle cx="14.8" cy="17" r="2.7"/>'
};

/** Writes each tab icon at 1x, 2x and 3x; the native tab bar takes images, not components. */
export async function writeTabIcons() {
  for (const [tabName, shapes] of Object.entries(SHAPES_BY_TAB)) {
    for (const scale of [1, 2, 3]) {
      const size = SIZE_PT * scale;
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 24 24"
        fill="none" stroke="#000" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`;
      const fileName = `tab-${tabName}${scale === 1 ? '' : `@${scale}x`}.png`;
      await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
}
