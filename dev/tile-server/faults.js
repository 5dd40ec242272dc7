/** Replacements for `fetch` that simulate a failing tile server or network, by name. The third argument is `fetch`. */
export const TILE_SERVER_FAULTS = {
  offline: () => Promise.reject(new TypeError('Network request failed')),
  refusing: async () => new Response('Forbidden', { status: 403 }),
  overloaded: async () => new Response('Service Unavailable', { status: 503, headers: { 'Retry-After': '2' } }),
  stalled: (url, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  captivePortal: async () =>
    new Response('<!doctype html><title>Sign in to Wi-Fi</title>', { headers: { 'Content-Type': 'text/html' } }),
  empty: async () => new Response(null, { status: 204 }),
  halfEmpty: async (url, options, fetch) =>
    /[02468]$/.test(url) ? new Response(null, { status: 204 }) : fetch(url, options),
  imageryRefused: async (url, options, fetch) =>
    url.includes('/raster') ? new Response('Forbidden', { status: 403 }) : fetch(url, options),
  rangeIgnored: (url, { signal }, fetch) => fetch(url, { signal }),
  truncated: async (url, options, fetch) => {
    const response = await fetch(url, options);
    return new Response((await response.arrayBuffer()).slice(0, 30), response);
  }
};
