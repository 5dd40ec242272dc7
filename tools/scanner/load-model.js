import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';
import { compileModel } from '../../dev/stand-ins/scanner/compile-model';

const WASM_DIRECTORY = path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

/** LiteRT.js loads its Emscripten script through the Web Worker globals, which Node lacks. */
function installWorkerGlobals() {
  globalThis.self = globalThis;
  globalThis.importScripts = scriptPath => {
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    globalThis.ModuleFactory = compileFunction(source, ['require', '__dirname'])(require, WASM_DIRECTORY);
  };
}

/**
 * Loads a single-input, single-output `.tflite` file into LiteRT.js. Call it once per process.
 * @param {string} modelPath
 * @returns {Promise<(input: Float32Array) => Promise<Float32Array>>} Runs one inference.
 */
export async function loadModel(modelPath) {
  installWorkerGlobals();
  await loadLiteRt(WASM_DIRECTORY);
  return compileModel(new Uint8Array(readFileSync(modelPath)));
}
