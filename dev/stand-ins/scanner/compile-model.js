import { loadAndCompile, Tensor } from '@litertjs/core';

/**
 * Compiles a single-input, single-output model in the loaded LiteRT.js runtime.
 * @param {string | Uint8Array} source The URL or the bytes of a `.tflite` file.
 * @returns {Promise<(input: Float32Array) => Promise<Float32Array>>} Runs one inference.
 */
export async function compileModel(source) {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputShape = Array.from(model.getInputDetails()[0].shape);

  return async function runModel(input) {
    const inputTensor = new Tensor(input, inputShape);
    const [outputTensor] = await model.run(inputTensor);
    const output = Float32Array.from(outputTensor.toTypedArray());
    inputTensor.delete();
    outputTensor.delete();
    return output;
  };
}
