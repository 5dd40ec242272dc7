import { open } from 'node:fs/promises';
import { PMTiles, TileType } from 'pmtiles';

const stripHtml = html => html.replace(/<[^>]*>/g, '').replace(/&copy;/g, '©');

/** Resolves to `{ vector }` or `{ raster }`, according to the tile type of the PMTiles file at `filePath`. */
export async function openPmtilesSource(filePath) {
  const file = await open(filePath);
  const archive = new PMTiles({
    getKey: () => filePath,
    async getBytes(position, length) {
      const { buffer } = await file.read(new Uint8Array(length), { position });
      return { data: buffer.buffer };
    }
  });
  const { tileType, maxZoom } = await archive.getHeader();
  const { attribution = '' } = await archive.getMetadata();

  async function readTile({ z, x, y }) {
    const tile = await archive.getZxy(z, x, y);
    return tile && new Uint8Array(tile.data);
  }

  return {
    [tileType === TileType.Mvt ? 'vector' : 'raster']: { readTile, maxZoom, attribution: stripHtml(attribution) }
  };
}
