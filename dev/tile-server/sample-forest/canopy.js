import { hashCell } from './noise';

export const CANOPY_SIZE = 512;

const GAP_BRIGHTNESS = 0.42;

/**
 * Returns a tileable texture of tree crowns lit from the south-east. For each pixel it has `brightness` around 1,
 * `heights` in 0..1 and `crownTones`, a value in 0..1 that the pixels of one crown share.
 */
export function createCanopy(crownRadiusPx) {
  const heights = new Float32Array(CANOPY_SIZE ** 2);
  const crownTones = new Float32Array(CANOPY_SIZE ** 2);
  const brightness = new Float32Array(CANOPY_SIZE ** 2).fill(GAP_BRIGHTNESS);
  const crownCount = (0.62 * CANOPY_SIZE ** 2) / crownRadiusPx ** 2;

  for (let crown = 0; crown < crownCount; crown += 1) {
    const centerX = hashCell(crown, 0, 70) * CANOPY_SIZE;
    const centerY = hashCell(crown, 1, 70) * CANOPY_SIZE;
    const scale = 0.55 + 0.45 * hashCell(crown, 2, 70);
    const radius = 1.3 * scale * crownRadiusPx;
    for (let y = Math.ceil(centerY - radius); y <= centerY + radius; y += 1) {
      for (let x = Math.ceil(centerX - radius); x <= centerX + radius; x += 1) {
        const normalX = (x - centerX) / radius;
        const normalY = (y - centerY) / radius;
        const normalZ = Math.sqrt(Math.max(0, 1 - normalX * normalX - normalY * normalY));
        const index = (y & (CANOPY_SIZE - 1)) * CANOPY_SIZE + (x & (CANOPY_SIZE - 1));
        if (scale * normalZ > heights[index]) {
          heights[index] = scale * normalZ;
          crownTones[index] = hashCell(crown, 3, 70);
          brightness[index] = 0.62 + 0.62 * scale * normalZ + 0.2 * normalX + 0.32 * normalY;
        }
      }
    }
  }
  return { heights, crownTones, brightness };
}
