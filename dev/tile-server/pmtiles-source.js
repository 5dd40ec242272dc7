import { open } from 'node:fs/promises';
import { PMTiles, TileType } from 'pmtiles';

const stripHtml = html => html.replace(/<[^>]*>/g, '').replace(/&copy;/g, '©');

/** Serves the PMTiles file at `filePath` as a static host does. Resolves to `{ vector }` or `{ raster }`. */
export async function servePmtilesFile(application, filePath) {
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
  await file.close();

  const sourceName = tileType === TileType.Mvt ? 'vector' : 'raster';
  const urlPath = `/${sourceName}.pmtiles`;
  application.get(urlPath, (request, response) => response.sendFile(filePath, { dotfiles: 'allow' }));
  return { [sourceName]: { urlPath, maxZoom, attribution: stripHtml(attribution) } };
}
