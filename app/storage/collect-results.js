import { splitIntoBatches } from './database';

/** An HPKE operation mostly waits for native calls, so several run at once. */
const CONCURRENT_CALL_COUNT = 25;

async function collectInBatches(values, mapValue, batchSize) {
  const results = [];
  for (const batch of splitIntoBatches(values, batchSize)) {
    results.push(...(await Promise.all(batch.map(value => mapValue(value)))));
  }
  return results.filter(result => result !== null);
}

/** Resolves to the results of `mapValue` that are not null, with one call in progress at a time. */
export const collectSerially = (values, mapValue) => collectInBatches(values, mapValue, 1);

/** Like `collectSerially`, for a `mapValue` that writes nothing and needs little memory. */
export const collectConcurrently = (values, mapValue) => collectInBatches(values, mapValue, CONCURRENT_CALL_COUNT);
