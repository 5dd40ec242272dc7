// A relative path, because Playwright also loads this file.
import metadata from '../../app/assets/models/species-classifier.json';

const DEFAULT_PROBABILITIES = { boletus_edulis: 0.9, tylopilus_felleus: 0.06, imleria_badia: 0.04 };
const NEGLIGIBLE_PROBABILITY = 1e-9;

/** Returns the model output that yields `probabilities`, by label, after normalisation. */
export function createFakeLogits(probabilities) {
  return metadata.labels.map(
    label => Math.log(probabilities[label] ?? NEGLIGIBLE_PROBABILITY) * metadata.calibration.temperature
  );
}

/**
 * The classifier ignores its input and yields the device value `scanProbabilities`. The decoder returns black pixels.
 * `CameraPreview` is a host component, whose `onReady` and `onError` a test fires.
 */
export function createScannerFakes({ deviceState }) {
  return {
    classifier: {
      isSupported: () => !deviceState.get('isOsOutdated'),
      computeLogits: async () => createFakeLogits(deviceState.get('scanProbabilities', DEFAULT_PROBABILITIES))
    },
    imageDecoder: {
      decodePhoto: async ({ width, height }) => ({ width, height, pixels: new Uint8Array(width * height * 4) })
    },
    CameraPreview: 'CameraPreview'
  };
}
