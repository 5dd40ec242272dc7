import { setWorkerUrl } from 'maplibre-gl';
import { Camera } from './camera';
import { Images } from './images';
import { Layer } from './layer';
import { MapView } from './map-view';
import { registerMbtilesProtocol } from './mbtiles-protocol';
import { GeoJSONSource, RasterSource, VectorSource } from './sources';

/** Implements the subset of MapLibre React Native's components that the app uses, over MapLibre GL JS. */
export function createMapComponents(context) {
  setWorkerUrl('/maplibre-gl-worker.js');
  registerMbtilesProtocol(context);
  return { MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer, Images };
}
