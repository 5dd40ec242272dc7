/** Below `min` only the overview is drawn. `scheme` is the highest zoom of the Shortbread schema. */
export const REGION_ZOOMS = { min: 9, scheme: 14, coarsestSatellite: 14, defaultSatellite: 17 };

const isUrlTemplate = url => ['{z}', '{x}', '{y}'].every(placeholder => url?.includes(placeholder));

/** Returns `{ style, urlTemplate, attribution, maxZoom }` for each style whose URL is set in `config`. */
export function listTileSources(config) {
  return [
    {
      style: 'scheme',
      urlTemplate: config.vectorTileUrl,
      attribution: config.vectorAttribution ?? '',
      maxZoom: REGION_ZOOMS.scheme
    },
    {
      style: 'satellite',
      urlTemplate: config.rasterTileUrl,
      attribution: config.rasterAttribution ?? '',
      maxZoom: Number.parseInt(config.rasterMaxZoom, 10) || REGION_ZOOMS.defaultSatellite
    }
  ].filter(source => isUrlTemplate(source.urlTemplate));
}
