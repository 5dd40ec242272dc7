// Worker thread: scans the photos in `workerData` and posts their results as one message.
import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import species from 'assets/data/species.json';
import metadata from 'assets/models/species-classifier.json';
import { createInputTensor } from 'helpers/scanner/create-input-tensor';
import { rankCandidates } from 'helpers/scanner/rank-candidates';
import { decodePhoto } from './decode-photo';
import { loadModel } from './load-model';

const MODEL_PATH = path.join(__dirname, '../../app/assets/models/species-classifier.tflite');

async function readInputTensor(photoPath) {
  try {
    return createInputTensor(await decodePhoto(photoPath, metadata.inputSize), metadata.inputSize);
  } catch (error) {
    throw new Error(`Cannot read ${photoPath}: ${error.message}`, { cause: error });
  }
}

async function classifyPhotos(photos) {
  const runModel = await loadModel(MODEL_PATH);
  const results = [];
  for (const { label, photoPath } of photos) {
    const logits = await runModel(await readInputTensor(photoPath));
    results.push({ label, ...rankCandidates(logits, species, metadata) });
  }
  return results;
}

// A rejection reaches the main thread as the worker's `error` event.
classifyPhotos(workerData).then(results => parentPort.postMessage(results));
