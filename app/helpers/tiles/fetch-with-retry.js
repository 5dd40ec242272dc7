import { runInAbortScope, throwIfAborted, waitForTimeout } from './abort-scope';
import { DownloadError } from './download-error';

/** How long a request may receive nothing, before and after its first timeout. With one retry delay they total 19 s. */
const IDLE_TIMEOUTS_MS = [12000, 6000];

const MAX_ATTEMPT_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 120000;
const TRANSIENT_REASONS = ['unreachable', 'serverBusy', 'truncated'];
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Returns the delay that a `Retry-After` value, in seconds or an HTTP date, asks for; 0 when absent or malformed. */
function parseRetryAfterMs(retryAfter, nowMs) {
  return (/^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - nowMs) || 0;
}

/** Returns the failure reason of a `status` that the caller does not expect. */
export function getStatusReason(status) {
  if (status === NETWORK_AUTHENTICATION_REQUIRED) {
    return 'invalidTile';
  }
  return status === 408 || status === 429 || status >= 500 ? 'serverBusy' : 'refused';
}

/** Resolves to `{ response, reason, isTimedOut }`; `reason` is null on success. */
function sendRequest({ url, headers, checkHeaders, checkResponse }, { http, signal: parentSignal }, idleTimeoutMs) {
  let timeoutId;
  let hasHeaders = false;
  return runInAbortScope(
    parentSignal,
    signal =>
      new Promise((resolve, reject) => {
        function restartIdleTimer() {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(() => resolve({ reason: 'unreachable', isTimedOut: true }), idleTimeoutMs);
        }

        function onProgress(partialResponse) {
          hasHeaders = true;
          restartIdleTimer();
          const reason = checkHeaders?.(partialResponse);
          if (reason) {
            resolve({ response: partialResponse, reason });
          }
        }

        restartIdleTimer();
        http
          .fetchBytes(url, { headers, signal, onProgress })
          .then(
            response => ({ response, reason: checkResponse(response) }),
            () => ({ reason: hasHeaders ? 'truncated' : 'unreachable' })
          )
          .then(resolve, reject);
      })
  ).finally(() => clearTimeout(timeoutId));
}

/**
 * Resolves to the response to `{ url, headers }`, and retries transient failures with exponential backoff. The request's
 * `checkResponse(response)`, and its optional `checkHeaders(response)` before the body, return a failure reason or null.
 */
export async function fetchWithRetry(request, context) {
  let timeoutCount = 0;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const { response, reason, isTimedOut } = await sendRequest(request, context, IDLE_TIMEOUTS_MS[timeoutCount]);
    throwIfAborted(context.signal);
    if (!reason) {
      return response;
    }
    timeoutCount += isTimedOut ? 1 : 0;
    const delayMs = Math.max(
      FIRST_RETRY_DELAY_MS * (isTimedOut ? 1 : 2 ** (attemptCount - 1)),
      parseRetryAfterMs(response?.getHeader('Retry-After'), context.clock.getWallTimeMs())
    );
    const hasAttemptsLeft = attemptCount < MAX_ATTEMPT_COUNT && timeoutCount < IDLE_TIMEOUTS_MS.length;
    if (!TRANSIENT_REASONS.includes(reason) || !hasAttemptsLeft || delayMs > MAX_RETRY_DELAY_MS) {
      throw new DownloadError(reason, `attempt ${attemptCount} ended with status ${response?.status ?? 'none'}`);
    }
    await waitForTimeout(delayMs, context.signal);
  }
}
