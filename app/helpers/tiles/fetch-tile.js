import { runInAbortScope, waitForTimeout } from './abort-scope';
import { DownloadError } from './download-error';

export const REQUEST_TIMEOUT_MS = 20000;
export const MAX_ATTEMPT_COUNT = 4;

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 120000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

const isTransientStatus = status => status === 408 || status === 429 || status >= 500;

/** Returns the delay that a `Retry-After` value, in seconds or an HTTP date, asks for; 0 when absent or malformed. */
function parseRetryAfterMs(retryAfter, nowMs) {
  return (/^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - nowMs) || 0;
}

/** Returns `{ bytes }`, or `{ reason, isTransient }` for a failure. `response` is null when none arrived. */
function classifyResponse(response) {
  switch (response?.status) {
    case undefined:
      return { reason: 'unreachable', isTransient: true };
    case 200:
      return { bytes: response.bytes.length > 0 ? response.bytes : null };
    case 204:
    case 404:
      return { bytes: null };
    case NETWORK_AUTHENTICATION_REQUIRED:
      return { reason: 'invalidTile' };
    default:
      return isTransientStatus(response.status) ? { reason: 'serverBusy', isTransient: true } : { reason: 'refused' };
  }
}

/** Resolves to the body of `url`, or to null for an empty tile. Retries transient failures with exponential backoff. */
export async function fetchTile(url, { http, clock, signal }) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const response = await runInAbortScope({ parentSignal: signal, timeoutMs: REQUEST_TIMEOUT_MS }, requestSignal =>
      http.fetchBytes(url, requestSignal).catch(() => null)
    );
    const { bytes, reason, isTransient } = classifyResponse(response);
    if (!reason) {
      return bytes;
    }
    const delayMs = Math.max(
      FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
      parseRetryAfterMs(response?.retryAfter, clock.getWallTimeMs())
    );
    if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
      throw new DownloadError(reason, `attempt ${attemptCount} ended with status ${response?.status ?? 'none'}`);
    }
    await waitForTimeout(delayMs, signal);
  }
}
