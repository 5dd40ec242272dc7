import bboxPolygon from '@turf/bbox-polygon';
import { featureCollection, polygon } from '@turf/helpers';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { clamp } from 'helpers/numbers/clamp';
import { computeAreaKm2 } from 'helpers/tiles/plan-download';
import { REGION_ZOOMS } from 'helpers/tiles/tile-sources';
import { getRangeBbox, listTileRanges } from 'helpers/tiles/tile-ranges';
import { createRegionLabelLayers } from './create-region-label-layers';
import { SCHEME_COLORS } from './scheme-colors';
import { SATELLITE_TRAIL_LAYER, SCHEME_LAYERS } from './scheme-layers';

/** A region of this area is about 130 pt wide at `REGION_ZOOMS.min`. */
const MIN_DRAWN_AREA_KM2 = 135;
const MAX_ZOOM_DEFERRAL = 3;

/** A small region is drawn from a higher zoom, because its low-zoom tiles would hide the overview far around it. */
function getMinDrawnZoom(bbox) {
  const zoomDeferral = Math.round(Math.log2(MIN_DRAWN_AREA_KM2 / computeAreaKm2(bbox)) / 2);
  return REGION_ZOOMS.min + clamp(zoomDeferral, 0, MAX_ZOOM_DEFERRAL);
}

const getRing = bbox => bboxPolygon(bbox).geometry.coordinates[0];

const setVisibility = (layer, isVisible) => ({
  ...layer,
  layout: { ...layer.layout, visibility: isVisible ? 'visible' : 'none' }
});

/** Returns a source that fills `getRings(tileBbox)`, where `tileBbox` is the extent of the current zoom's tiles. */
function createCoverageSource(id, bbox, { getRings, paint }) {
  const ranges = listTileRanges(bbox, getMinDrawnZoom(bbox), REGION_ZOOMS.scheme);
  const features = ranges.map(range => polygon(getRings(getRangeBbox(range)), { zoom: range.zoom }));
  return {
    id,
    type: 'geojson',
    data: JSON.stringify(featureCollection(features)),
    layers: ranges.map(({ zoom }) => ({
      id: `${id}${zoom}`,
      type: 'fill',
      filter: ['==', ['get', 'zoom'], zoom],
      minzoom: zoom,
      ...(zoom < REGION_ZOOMS.scheme && { maxzoom: zoom + 1 }),
      paint
    }))
  };
}

/** An opaque ground hides the coarse overview wherever there are tiles. */
function createGroundSource(bbox) {
  return createCoverageSource('ground', bbox, {
    getRings: tileBbox => [getRing(tileBbox)],
    paint: { 'fill-color': SCHEME_COLORS.ground }
  });
}

/** Fades the part of each tile that lies outside `bbox`, because it is gone at a higher zoom. */
function createMarginSource(bbox) {
  return createCoverageSource('margin', bbox, {
    getRings: tileBbox => [getRing(tileBbox), getRing(bbox).reverse()],
    paint: { 'fill-color': colors.background, 'fill-opacity': 0.55 }
  });
}

function createOutlineSource(bbox) {
  return {
    id: 'outline',
    type: 'geojson',
    data: JSON.stringify(bboxPolygon(bbox)),
    layers: [
      {
        id: 'tint',
        type: 'fill',
        maxzoom: getMinDrawnZoom(bbox),
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.2 }
      },
      { id: 'outline', type: 'line', paint: { 'line-color': colors.accent, 'line-width': 1.5, 'line-opacity': 0.7 } }
    ]
  };
}

/**
 * Returns the sources of `region`, bottom to top, each with its `layers`. Both styles have the same sources and layers,
 * so a switch changes only their properties and keeps the stacking order.
 */
export function createRegionSources({ region, mapStyle, language, getAbsolutePath }) {
  const { scheme, satellite } = region.archives;
  const isSatellite = mapStyle === 'satellite';
  const getUrl = archive => `mbtiles://${getAbsolutePath(archive.filePath)}`;
  // The phone may add a new region's sources before it removes the previous region's.
  const qualifyId = id => `region-${id}-${region.id}`;
  const minZoom = getMinDrawnZoom(region.bbox);
  const limitZoom = layer => ({ ...layer, minzoom: Math.max(layer.minzoom ?? 0, minZoom) });
  const overlayLayers = [
    setVisibility(SATELLITE_TRAIL_LAYER, isSatellite),
    ...createRegionLabelLayers({ mapStyle, language })
  ].map(layer => ({ ...layer, beforeId: LAYER_ANCHORS.labels }));

  return [
    scheme && createGroundSource(region.bbox),
    scheme && {
      id: 'scheme',
      type: 'vector',
      url: getUrl(scheme),
      layers: [...SCHEME_LAYERS, ...overlayLayers].map(limitZoom)
    },
    satellite && {
      id: 'satellite',
      type: 'raster',
      url: getUrl(satellite),
      tileSize: 256,
      layers: [setVisibility({ id: 'imagery', type: 'raster', minzoom: minZoom }, isSatellite)]
    },
    scheme && createMarginSource(region.bbox),
    createOutlineSource(region.bbox)
  ]
    .filter(Boolean)
    .map(source => ({
      ...source,
      id: qualifyId(source.id),
      layers: source.layers.map(layer => ({ beforeId: LAYER_ANCHORS.region, ...layer, id: qualifyId(layer.id) }))
    }));
}
