import pLimit from 'p-limit';
import modelUrl from 'assets/models/species-classifier.tflite';

async function loadModel() {
  const { getGlobalLiteRtPromise, loadLiteRt } = await import('@litertjs/core');
  const { compileModel } = await import('./compile-model');
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'));
  return compileModel(modelUrl);
}

/** Runs the phone's model through LiteRT.js, which is fetched on first use. */
export function createClassifierStandIn({ deviceState }) {
  const runExclusive = pLimit(1);
  let runModel = null;
  return {
    isSupported: () => !deviceState.get('isOsOutdated'),
    computeLogits: input =>
      runExclusive(async () => {
        runModel ??= await loadModel();
        return runModel(input);
      })
  };
}
