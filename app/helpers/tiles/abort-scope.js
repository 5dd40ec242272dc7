/**
 * Runs `operation(signal)` with a signal that aborts with `parentSignal`, after the optional `timeoutMs`
 * and when the operation ends. React Native has neither `AbortSignal.any` nor `AbortSignal.timeout`.
 */
export async function runInAbortScope({ parentSignal, timeoutMs }, operation) {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abortScope = () => controller.abort();
  const timeoutId = timeoutMs === undefined ? null : setTimeout(abortScope, timeoutMs);
  parentSignal.addEventListener('abort', abortScope);
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timeoutId);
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
  return runInAbortScope(
    { parentSignal, timeoutMs: durationMs },
    signal => new Promise(resolve => signal.addEventListener('abort', resolve))
  );
}
