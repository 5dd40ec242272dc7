/** Replacements for `fetch` that simulate a failing tile server or network, by name. */
export const TILE_SERVER_FAULTS = {
  offline: () => Promise.reject(new TypeError('Network request failed')),
  refusing: async () => new Response('Forbidden', { status: 403 }),
  overloaded: async () => new Response('Service Unavailable', { status: 503, headers: { 'Retry-After': '2' } }),
  stalled: (url, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  captivePortal: async () => new Response('<!doctype html><title>Sign in to Wi-Fi</title>'),
  empty: async () => new Response(null, { status: 204 })
};
