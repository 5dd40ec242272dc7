import pLimit from 'p-limit';

const MODEL_FILE_NAME = 'species-classifier.tflite';

/** The `minSdkVersion` of react-native-fast-tflite. On iOS its runtime supports every version that the app does. */
const MIN_ANDROID_API_LEVEL = 26;

/**
 * @typedef {object} Classifier
 * @property {() => boolean} isSupported Whether the runtime supports this OS version.
 * @property {(input: Float32Array) => Promise<Float32Array>} computeLogits Runs the bundled model, which the first
 *   call loads. The next call repeats a failed load.
 */

/** @returns {Classifier} */
export function createClassifierAdapter({ loadTensorflowModel, FileSystem, os, osVersion }) {
  // The interpreter has one input buffer and one output buffer, so runs must not overlap.
  const runExclusive = pLimit(1);
  let model = null;

  const loadModelFile = path => loadTensorflowModel({ url: encodeURI(`file://${path}`) }, []);

  /** An Android release build cannot load a `require()`d model, and an asset has no URL, so it loads a copy. */
  async function loadModel() {
    if (os === 'ios') {
      return loadModelFile(`${FileSystem.MainBundlePath}/${MODEL_FILE_NAME}`);
    }
    const copyPath = `${FileSystem.TemporaryDirectoryPath}/${MODEL_FILE_NAME}`;
    try {
      await FileSystem.copyFileAssets(`models/${MODEL_FILE_NAME}`, copyPath);
      return await loadModelFile(copyPath);
    } finally {
      // The library reads the whole file into memory.
      if (await FileSystem.exists(copyPath)) {
        await FileSystem.unlink(copyPath);
      }
    }
  }

  async function runModel(input) {
    model ??= await loadModel();
    // The library ignores an input of the wrong size and returns the scores of stale data.
    const [{ dataType, shape }] = model.inputs;
    const valueCount = shape.reduce((product, size) => product * size);
    if (dataType !== 'float32' || input.buffer.byteLength !== valueCount * Float32Array.BYTES_PER_ELEMENT) {
      throw new RangeError(`input must hold ${valueCount} ${dataType} values, got ${input.buffer.byteLength} bytes`);
    }
    const [outputBuffer] = await model.run([input.buffer]);
    return new Float32Array(outputBuffer).slice();
  }

  return {
    isSupported: () => os === 'ios' || osVersion >= MIN_ANDROID_API_LEVEL,
    computeLogits: input => runExclusive(runModel, input)
  };
}
