import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from 'vt-pbf';
import { createHttpAdapter } from '../../app/platform/http';
import { TILE_SERVER_FAULTS } from '../../dev/tile-server/faults';

const FOREST_FEATURE = {
  type: 3,
  tags: { kind: 'forest' },
  geometry: [
    [
      [0, 0],
      [4096, 0],
      [4096, 4096],
      [0, 4096],
      [0, 0]
    ]
  ]
};

/** The fixed archive, served at any coordinates: a gzipped vector tile of forest and a one-pixel PNG. */
export const FIXED_TILES = {
  vector: new Uint8Array(gzipSync(fromGeojsonVt({ land: { features: [FOREST_FEATURE] } }, { version: 2 }))),
  raster: new Uint8Array(
    Buffer.from(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
      'base64'
    )
  )
};

/** An in-process tile server behind the phone's HTTP adapter. Pass its `platformOverrides` to `launchApp`. */
export function createFakeTileSource(configOverrides) {
  const requests = [];
  let interceptRequest = () => null;

  async function fetchTile(url, options) {
    const [sourceName, ...coordinates] = new URL(url).pathname.slice(1).split('/');
    const [z, x, y] = coordinates.map(Number);
    const request = { url, sourceName, z, x, y, index: requests.length, signal: options.signal };
    requests.push(request);
    const result = await interceptRequest(request);
    return typeof result === 'string'
      ? TILE_SERVER_FAULTS[result](url, options)
      : result || new Response(FIXED_TILES[sourceName]);
  }

  return {
    requests,
    /** `interceptor(request)` returns a Response, a key of TILE_SERVER_FAULTS, or a falsy value for the fixed tile. */
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    platformOverrides: {
      http: createHttpAdapter(fetchTile),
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
