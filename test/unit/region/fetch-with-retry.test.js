import { fetchWithRetry, getStatusReason } from 'helpers/tiles/fetch-with-retry';
import { createFakeTileSource, FIXED_TILES } from '../../fakes/tile-source';

const START_TIME_MS = Date.UTC(2026, 8, 12, 6);

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Resolves to the tile's bytes or the failure reason, and to the time of each attempt. */
async function runFetch(interceptor, signal = new AbortController().signal) {
  const tileSource = createFakeTileSource();
  const attemptTimesMs = [];
  tileSource.setInterceptor(request => {
    attemptTimesMs.push(Date.now() - START_TIME_MS);
    return interceptor(request);
  });
  const dependencies = { http: tileSource.platformOverrides.http, clock: { getWallTimeMs: Date.now }, signal };
  const checkResponse = ({ status }) => (status === 200 ? null : getStatusReason(status));
  const result = fetchWithRetry({ url: 'https://tiles.test/vector/9/294/163', checkResponse }, dependencies).then(
    response => response.bytes,
    error => error.reason ?? error.message
  );
  await jest.runAllTimersAsync();
  return { result: await result, attemptTimesMs };
}

const createBusyResponse = retryAfter => new Response(null, { status: 429, headers: { 'Retry-After': retryAfter } });

it('doubles the delay between attempts and stops after the fourth', async () => {
  const { result, attemptTimesMs } = await runFetch(() => 'offline');
  expect(result).toBe('unreachable');
  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
});

it('aborts a stalled request after the timeout and tries again', async () => {
  expect(await runFetch(({ index }) => index === 0 && 'stalled')).toEqual({
    result: FIXED_TILES.vector,
    attemptTimesMs: [0, 13000]
  });
});

it('reports a stalled server after 19 s', async () => {
  expect((await runFetch(() => 'stalled')).result).toBe('unreachable');
  expect(Date.now() - START_TIME_MS).toBe(19000);
});

it('waits for a slow body as long as bytes arrive', async () => {
  const body = new ReadableStream({
    start(controller) {
      [1, 2, 3, 4].forEach(value => setTimeout(() => controller.enqueue(Uint8Array.of(value)), value * 10000));
      setTimeout(() => controller.close(), 45000);
    }
  });
  expect(await runFetch(() => new Response(body))).toEqual({ result: Uint8Array.of(1, 2, 3, 4), attemptTimesMs: [0] });
});

it.each([
  ['30', 30000],
  ['Sat, 12 Sep 2026 06:00:45 GMT', 45000],
  ['Sat, 12 Sep 2026 05:00:00 GMT', 1000],
  ['0', 1000],
  ['malformed', 1000]
])('retries after Retry-After "%s" at %i ms', async (retryAfter, expectedTimeMs) => {
  expect(await runFetch(({ index }) => index === 0 && createBusyResponse(retryAfter))).toEqual({
    result: FIXED_TILES.vector,
    attemptTimesMs: [0, expectedTimeMs]
  });
});

it.each([
  ['Retry-After of an hour', () => createBusyResponse('3600'), 'serverBusy'],
  ['status 403', () => 'status403', 'refused'],
  ['status 511', () => new Response('Sign in', { status: 511 }), 'invalidTile']
])('does not retry after %s', async (description, interceptor, expectedReason) => {
  expect(await runFetch(interceptor)).toEqual({ result: expectedReason, attemptTimesMs: [0] });
});

it('makes no further attempt once the signal aborts during a delay', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);
  expect(await runFetch(() => 'offline', controller.signal)).toEqual({
    result: 'the operation was aborted',
    attemptTimesMs: [0]
  });
});
