/** Below `min` only the overview is drawn. `scheme` is the highest zoom of the Shortbread schema. */
export const REGION_ZOOMS = { min: 9, scheme: 14, coarsestSatellite: 14, defaultSatellite: 17 };

export const isUrlTemplate = url => ['{z}', '{x}', '{y}'].every(placeholder => url?.includes(placeholder));

const isPmtilesUrl = url => /\.pmtiles([?#]|$)/i.test(url);

/** Returns `{ style, url, attribution, maxZoom }` for each style whose URL is set in `config`. */
export function listTileSources(config) {
  return [
    {
      style: 'scheme',
      url: config.vectorTileUrl,
      attribution: config.vectorAttribution ?? '',
      maxZoom: REGION_ZOOMS.scheme
    },
    {
      style: 'satellite',
      url: config.rasterTileUrl,
      attribution: config.rasterAttribution ?? '',
      maxZoom: Number.parseInt(config.rasterMaxZoom, 10) || REGION_ZOOMS.defaultSatellite
    }
  ].filter(source => isUrlTemplate(source.url) || isPmtilesUrl(source.url));
}
