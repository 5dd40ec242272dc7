/**
 * Runs `operation(signal)` with a signal that aborts with `parentSignal` and when the operation ends. React Native has
 * no `AbortSignal.any`.
 */
export async function runInAbortScope(parentSignal, operation) {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abortScope = () => controller.abort();
  parentSignal.addEventListener('abort', abortScope);
  try {
    return await operation(controller.signal);
  } finally {
    parentSignal.removeEventListener('abort', abortScope);
    abortScope();
  }
}

export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw new Error('the operation was aborted');
  }
}

/** Resolves after `durationMs`, or as soon as `parentSignal` aborts. */
export function waitForTimeout(durationMs, parentSignal) {
  let timeoutId;
  return runInAbortScope(parentSignal, signal =>
    new Promise(resolve => {
      timeoutId = setTimeout(resolve, durationMs);
      signal.addEventListener('abort', resolve);
    }).finally(() => clearTimeout(timeoutId))
  );
}

/** Runs `operation(item, signal)` for each item of `iterator`, `workerCount` at a time. An error aborts the others. */
export function runWorkers(iterator, { workerCount, parentSignal }, operation) {
  return runInAbortScope(parentSignal, signal =>
    Promise.all(
      Array.from({ length: workerCount }, async () => {
        for (const item of iterator) {
          await operation(item, signal);
        }
      })
    )
  );
}
