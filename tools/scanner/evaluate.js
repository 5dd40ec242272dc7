import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import species from 'assets/data/species.json';
import { NOT_FUNGUS_LABEL, OTHER_FUNGUS_LABEL } from 'helpers/scanner/constants';
import { computeMetrics } from './compute-metrics';
import { listPhotos } from './list-photos';

/** Bounds memory use: each worker holds its own copy of the model. */
const MAX_WORKER_COUNT = 4;

async function classifyInWorkers(photos) {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT, photos.length);
  const workers = Array.from({ length: workerCount }, (_, workerIndex) => {
    const workerData = photos.filter((_, photoIndex) => photoIndex % workerCount === workerIndex);
    return new Worker(path.join(__dirname, 'classify-worker.js'), { workerData });
  });
  const messages = await Promise.all(workers.map(worker => once(worker, 'message')));
  return messages.flatMap(([results]) => results);
}

async function evaluateModel(args) {
  if (args.length !== 1) {
    throw new Error('Usage: npm run -s scanner:eval -- DIRECTORY');
  }
  // npm runs scripts in the project root; INIT_CWD is the caller's working directory.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', args[0]);
  const photos = listPhotos(directory, [...species.map(({ id }) => id), OTHER_FUNGUS_LABEL, NOT_FUNGUS_LABEL]);
  console.log(JSON.stringify(computeMetrics(await classifyInWorkers(photos), species), null, 2));
}

evaluateModel(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
