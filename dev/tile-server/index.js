import { once } from 'node:events';
import express from 'express';
import { openPmtilesSource } from './pmtiles-source';
import { MAX_RASTER_ZOOM, renderRasterTile } from './sample-forest/raster-tile';
import { encodeVectorTile } from './sample-forest/vector-tile';

const SAMPLE_ATTRIBUTION = 'Sample data';

const SAMPLE_SOURCES = {
  vector: { readTile: encodeVectorTile, attribution: SAMPLE_ATTRIBUTION },
  raster: { readTile: renderRasterTile, attribution: SAMPLE_ATTRIBUTION, maxZoom: MAX_RASTER_ZOOM }
};

/**
 * Starts the dev tile server on `host`. Resolves to the tile members of `platform.config`. It serves the generated
 * sample forest, or only the PMTiles file that the environment variable PMTILES_PATH names.
 */
export async function startTileServer({ host }) {
  const sources = process.env.PMTILES_PATH ? await openPmtilesSource(process.env.PMTILES_PATH) : SAMPLE_SOURCES;
  const application = express();
  for (const [sourceName, { readTile }] of Object.entries(sources)) {
    application.get(new RegExp(`^/${sourceName}/(1?\\d)/(\\d{1,6})/(\\d{1,6})$`), async (request, response) => {
      const [z, x, y] = Object.values(request.params).map(Number);
      const bytes = Math.max(x, y) < 2 ** z ? await readTile({ z, x, y }) : null;
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
      response.status(bytes ? 200 : 204).end(bytes);
    });
  }
  const server = application.listen(0, host);
  await once(server, 'listening');
  const getUrlTemplate = sourceName =>
    sources[sourceName] && `http://${host}:${server.address().port}/${sourceName}/{z}/{x}/{y}`;
  return {
    vectorTileUrl: getUrlTemplate('vector'),
    vectorAttribution: sources.vector?.attribution,
    rasterTileUrl: getUrlTemplate('raster'),
    rasterAttribution: sources.raster?.attribution,
    rasterMaxZoom: sources.raster?.maxZoom
  };
}
