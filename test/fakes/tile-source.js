import { gzipSync } from 'node:zlib';
import { TileType, zxyToTileId } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';
import { iterateTiles, listTileRanges } from 'helpers/tiles/tile-ranges';
import { createFetchHttp } from '../../dev/stand-ins/http';
import { TILE_SERVER_FAULTS } from '../../dev/tile-server/faults';
import { writePmtiles } from '../../tools/tiles/write-pmtiles';

/** Returns a gzipped vector tile with one label. It is stored uncompressed, so `name` determines its size. */
export function createVectorTile(name) {
  const features = [{ type: 1, tags: { kind: 'hamlet', name }, geometry: [[2048, 2048]] }];
  return new Uint8Array(gzipSync(fromGeojsonVt({ place_labels: { features } }, { version: 2 }), { level: 0 }));
}

/** The fixed archive, served at any coordinates: a vector tile and a one-pixel PNG. */
export const FIXED_TILES = {
  vector: createVectorTile('Залесье'),
  raster: new Uint8Array(
    Buffer.from(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
      'base64'
    )
  )
};

/** Returns a PMTiles file with `createTile({ z, x, y })` for each tile of `bounds` from zoom 9. */
export function createPmtilesFile({ bounds, maxZoom = 14, tileType = TileType.Mvt }, createTile) {
  const tiles = [...iterateTiles(listTileRanges(bounds, 9, maxZoom))]
    .map(tile => ({ tileId: zxyToTileId(tile.z, tile.x, tile.y), bytes: createTile(tile) }))
    .sort((first, second) => first.tileId - second.tileId);
  const chunks = [];
  writePmtiles({ tiles, tileType, bounds, metadata: {} }, (bytes, offset) => chunks.push({ bytes, offset }));
  return Buffer.concat(chunks.sort((first, second) => first.offset - second.offset).map(chunk => chunk.bytes));
}

function createFileResponse({ bytes, etag }, rangeHeader) {
  if (!rangeHeader) {
    return new Response(bytes);
  }
  const [start, end] = rangeHeader.match(/\d+/g).map(Number);
  const body = bytes.subarray(start, end + 1);
  const [status, range] = body.length > 0 ? [206, `${start}-${start + body.length - 1}`] : [416, '*'];
  const headers = { 'Content-Range': `bytes ${range}/${bytes.length}`, ...(etag && { ETag: etag }) };
  return new Response(body, { status, headers });
}

/** An in-process tile server and static host. Pass its `platformOverrides` to `launchApp`. */
export function createFakeTileSource(configOverrides) {
  const requests = [];
  const filesByUrl = {};
  let interceptRequest = () => null;

  async function createResponse(url, { headers }) {
    if (filesByUrl[url]) {
      return createFileResponse(filesByUrl[url], headers?.Range);
    }
    const tileBytes = FIXED_TILES[new URL(url).pathname.split('/')[1]];
    return new Response(tileBytes, { status: tileBytes ? 200 : 404 });
  }

  async function handleRequest(url, options) {
    const [sourceName, ...coordinates] = new URL(url).pathname.slice(1).split('/');
    const [z, x, y] = coordinates.map(Number);
    const request = { url, sourceName, z, x, y, index: requests.length, ...options };
    requests.push(request);
    const result = await interceptRequest(request);
    return typeof result === 'string'
      ? TILE_SERVER_FAULTS[result](url, options, createResponse)
      : result || createResponse(url, options);
  }

  return {
    requests,
    /** Serves `file`, `{ bytes, etag }`, at `url`, with support for `Range`. */
    setFile(url, file) {
      filesByUrl[url] = file;
    },
    /** `interceptor(request)` returns a Response, a key of TILE_SERVER_FAULTS, or a falsy value for no fault. */
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    platformOverrides: {
      http: createFetchHttp(handleRequest),
      config: {
        glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
        vectorTileUrl: 'https://tiles.test/vector/{z}/{x}/{y}',
        vectorAttribution: 'Test vectors',
        rasterTileUrl: 'https://tiles.test/raster/{z}/{x}/{y}',
        rasterAttribution: 'Test imagery',
        rasterMaxZoom: '15',
        ...configOverrides
      }
    }
  };
}
