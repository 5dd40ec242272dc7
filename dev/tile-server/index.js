import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { servePmtilesFile } from './pmtiles-source';
import { MAX_RASTER_ZOOM, renderRasterTile } from './sample-forest/raster-tile';
import { encodeVectorTile } from './sample-forest/vector-tile';

const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Range',
  'Access-Control-Expose-Headers': 'Content-Range, ETag',
  'Cache-Control': 'no-store'
};

function serveSampleTiles(application, sourceName, readTile) {
  application.get(new RegExp(`^/${sourceName}/(1?\\d)/(\\d{1,6})/(\\d{1,6})$`), async (request, response) => {
    const [z, x, y] = Object.values(request.params).map(Number);
    const bytes = Math.max(x, y) < 2 ** z ? await readTile({ z, x, y }) : null;
    response.status(bytes ? 200 : 204).end(bytes);
  });
  return { urlPath: `/${sourceName}/{z}/{x}/{y}`, attribution: 'Sample data' };
}

const serveSampleForest = application => ({
  vector: serveSampleTiles(application, 'vector', encodeVectorTile),
  raster: { ...serveSampleTiles(application, 'raster', renderRasterTile), maxZoom: MAX_RASTER_ZOOM }
});

/**
 * Starts the dev tile server on `host`. Resolves to the tile members of `platform.config`. It serves the generated
 * sample forest, or only the PMTiles file that the environment variable PMTILES_PATH names.
 */
export async function startTileServer({ host }) {
  const application = express().use((request, response, next) => {
    response.set(RESPONSE_HEADERS);
    next();
  });
  const { vector, raster } = process.env.PMTILES_PATH
    ? await servePmtilesFile(application, path.resolve(process.env.PMTILES_PATH))
    : serveSampleForest(application);
  const server = application.listen(0, host);
  await once(server, 'listening');
  const getUrl = source => source && `http://${host}:${server.address().port}${source.urlPath}`;
  return {
    vectorTileUrl: getUrl(vector),
    vectorAttribution: vector?.attribution,
    rasterTileUrl: getUrl(raster),
    rasterAttribution: raster?.attribution,
    rasterMaxZoom: raster?.maxZoom
  };
}
