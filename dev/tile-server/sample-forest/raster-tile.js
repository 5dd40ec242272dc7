import sharp from 'sharp';
import { CANOPY_SIZE, createCanopy } from './canopy';
import { listFeatures } from './features';
import { getTileExtent } from './geometry';
import { sampleFractalNoise } from './noise';
import { blendPixel, clampFraction, rasterizeSegment, sampleFields, TILE_SIZE } from './raster-canvas';
import { sampleTerrain } from './terrain';

export const MAX_RASTER_ZOOM = 16;

const PIXEL_COUNT = TILE_SIZE ** 2;
const SHADOW_LENGTH_M = 8;

/** For the highest zoom, the next one, and all lower ones. */
const CANOPIES = [2.9, 1.6, 1.1].map(createCanopy);

const COLORS = {
  grass: [104, 128, 70],
  dryGrass: [142, 146, 90],
  marsh: [132, 124, 82],
  wetMarsh: [84, 104, 70],
  shallowWater: [58, 88, 88],
  deepWater: [24, 48, 66],
  pine: [46, 78, 54],
  birch: [88, 120, 60],
  autumnBirch: [150, 146, 64]
};

/** A feature's `tone` selects one of the colours of its kind or layer. */
const FEATURE_COLORS = {
  farmland: [
    [186, 172, 122],
    [122, 142, 80],
    [160, 156, 100],
    [140, 120, 94],
    [100, 130, 72],
    [174, 158, 116]
  ],
  residential: [
    [108, 130, 76],
    [138, 126, 96],
    [92, 118, 68],
    [130, 142, 86]
  ],
  buildings: [
    [158, 92, 72],
    [166, 166, 160],
    [206, 206, 200],
    [104, 124, 140]
  ],
  grass: [
    [138, 138, 92],
    [122, 134, 82]
  ],
  scrub: [
    [84, 118, 66],
    [98, 128, 70]
  ],
  track: [[164, 154, 116]],
  cutlines: [[126, 138, 88]],
  path: [[132, 132, 92]],
  unclassified: [[200, 188, 156]],
  tertiary: [[160, 160, 154]],
  water_lines: [[42, 70, 80]]
};

function paintFeature({ pixels, fields, extent, pixelSizeM }, { layer, kind, tone = 0, widthM, axis, points = axis }) {
  const palette = FEATURE_COLORS[kind] ?? FEATURE_COLORS[layer];
  const color = palette[Math.floor(tone * palette.length)];
  const maxOpacity = Math.min(layer === 'land' ? 0.78 : 1, widthM / pixelSizeM);
  const isTreeless = kind !== 'path' && kind !== 'farmland';
  const vergeM = axis ? 0 : 2.5;
  // A clear cut keeps its tallest trees.
  const minForestM = { scrub: -2.4, grass: -3.3 }[kind] ?? -Infinity;
  const { forest } = fields;

  function paintPixel(index, depthM) {
    blendPixel(pixels, index, color, Math.min(maxOpacity, depthM / pixelSizeM + 0.5));
    if (isTreeless) {
      forest[index] = Math.min(forest[index], Math.max(minForestM, -depthM - vergeM));
    }
  }

  points
    .slice(1)
    .forEach((to, index) =>
      rasterizeSegment(
        extent,
        { from: points[index], to, widthM, capM: axis ? 0 : widthM / 4 + pixelSizeM / 2 },
        paintPixel
      )
    );
}

function paintGrass({ pixels, fields }, index, opacity) {
  blendPixel(pixels, index, COLORS.grass, opacity);
  blendPixel(pixels, index, COLORS.dryGrass, opacity * clampFraction(0.4 + 0.8 * fields.groundTone[index]));
}

function paintLandCovers(canvas) {
  const { pixels, pixelSizeM } = canvas;
  const { meadow, marsh, groundTone } = canvas.fields;
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    paintGrass(canvas, index, clampFraction(meadow[index] / pixelSizeM + 0.5));
    const marshOpacity = clampFraction(marsh[index] / 30 + 0.8);
    blendPixel(pixels, index, COLORS.marsh, marshOpacity);
    blendPixel(pixels, index, COLORS.wetMarsh, marshOpacity * (0.4 - 1.1 * groundTone[index]));
  }
}

function paintLakes({ pixels, pixelSizeM, fields: { water } }) {
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    blendPixel(pixels, index, COLORS.shallowWater, water[index] / (2 + pixelSizeM) + 0.5);
    blendPixel(pixels, index, COLORS.deepWater, water[index] > 0 ? water[index] / (water[index] + 25) : 0);
  }
}

/** Paints the trees with their shadows. They thin out on a heath and into a marsh. */
function paintTrees({ pixels, pixelSizeM, fields: { forest, heath, marsh, water, standTone, groundTone } }, tile) {
  const level = Math.max(0, MAX_RASTER_ZOOM - tile.z);
  const { brightness, crownTones, heights } = CANOPIES[Math.min(level, CANOPIES.length - 1)];
  const contrast = 0.95 * 0.74 ** level;
  const shadowPx = Math.round(SHADOW_LENGTH_M / pixelSizeM);
  const treeColor = new Float32Array(3);
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const x = index % TILE_SIZE;
    const y = (index - x) / TILE_SIZE;
    const texel = ((tile.y * TILE_SIZE + y) % CANOPY_SIZE) * CANOPY_SIZE + ((tile.x * TILE_SIZE + x) % CANOPY_SIZE);
    const texture = contrast * (brightness[texel] - 0.95);
    const treeDepthM = Math.min(forest[index], Math.max(-1.6, -heath[index] / 3));
    const scatterM = marsh[index] > 0 && water[index] < -20 ? 45 * crownTones[texel] ** 4 : 0;
    const opacity = (treeDepthM + scatterM + 7 * heights[texel] - 3.5) / pixelSizeM + 0.5;
    if (opacity < 1) {
      const casterDepthM = heath[index] > 0 ? -1 : forest[Math.min(y + shadowPx, TILE_SIZE - 1) * TILE_SIZE + x];
      const shadow = clampFraction(casterDepthM / 3 + heights[texel]);
      const groundLight = (1 - 0.45 * shadow) * (1 + (water[index] > 0 ? 0.03 : 0.11) * texture);
      for (let channel = 0; channel < 3; channel += 1) {
        pixels[3 * index + channel] *= groundLight;
      }
    }
    if (opacity > 0) {
      const birchShare = 0.3 + 1.3 * standTone[index] + 0.3 * groundTone[index] + contrast * (crownTones[texel] - 0.5);
      const birchOpacity = clampFraction(birchShare);
      const autumnOpacity = clampFraction(0.7 * (birchShare - 1.05));
      for (let channel = 0; channel < 3; channel += 1) {
        const birch = COLORS.birch[channel] + (COLORS.autumnBirch[channel] - COLORS.birch[channel]) * autumnOpacity;
        treeColor[channel] = (COLORS.pine[channel] + (birch - COLORS.pine[channel]) * birchOpacity) * (1 + texture);
      }
      blendPixel(pixels, index, treeColor, opacity);
    }
  }
}

const sampleTones = (x, y) => ({
  standTone: sampleFractalNoise(x, y, 430, 80),
  groundTone: sampleFractalNoise(x, y, 110, 81)
});

/** Resolves to the JPEG tile `{ z, x, y }` of the sample forest as seen from above. */
export function renderRasterTile(tile) {
  const extent = getTileExtent(tile);
  const fields = {
    ...sampleFields(extent, ['forest', 'heath', 'meadow', 'marsh', 'water'], sampleTerrain),
    ...sampleFields(extent, ['standTone', 'groundTone'], sampleTones)
  };
  const canvas = { pixels: new Float32Array(3 * PIXEL_COUNT), fields, extent, pixelSizeM: extent.size / TILE_SIZE };
  const features = listFeatures(extent).filter(feature => feature.widthM);
  const paintFeatures = isPainted => features.filter(isPainted).forEach(feature => paintFeature(canvas, feature));

  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    paintGrass(canvas, index, 1);
  }
  paintFeatures(feature => feature.kind === 'farmland');
  paintLandCovers(canvas);
  paintFeatures(feature => feature.kind !== 'farmland');
  paintLakes(canvas);
  paintTrees(canvas, tile);

  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: 3 };
  return sharp(new Uint8ClampedArray(canvas.pixels), { raw }).jpeg({ quality: 85 }).toBuffer();
}
