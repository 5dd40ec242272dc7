import { CameraPreview } from './camera-preview';
import { createClassifierStandIn } from './classifier';
import { decodePhoto } from './decode-photo';

export function createScannerStandIns(context) {
  return { classifier: createClassifierStandIn(context), imageDecoder: { decodePhoto }, CameraPreview };
}
