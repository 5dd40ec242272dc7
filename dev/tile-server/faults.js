const TRUNCATED_LENGTH = 30;

const failRequest = () => Promise.reject(new TypeError('Network request failed'));
const refuseRequest = async () => new Response('Forbidden', { status: 403 });
const sendNoContent = async () => new Response(null, { status: 204 });
const sendRetryAfter = async () =>
  new Response('Service Unavailable', { status: 503, headers: { 'Retry-After': '2' } });

const sendLoginPage = async () =>
  new Response('<!doctype html><title>Sign in to Wi-Fi</title>', { headers: { 'Content-Type': 'text/html' } });

const waitForAbort = (url, { signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

const omitHeaders = (url, { signal }, fetch) => fetch(url, { signal });

async function truncateBody(url, options, fetch) {
  const response = await fetch(url, options);
  return new Response((await response.arrayBuffer()).slice(0, TRUNCATED_LENGTH), response);
}

const restrictFault = (urlPattern, applyFault) => (url, options, fetch) =>
  urlPattern.test(url) ? applyFault() : fetch(url, options);

/** Replacements for `fetch` by the state of the tile server or network. Their third argument is `fetch` itself. */
export const TILE_SERVER_FAULTS = {
  offline: failRequest,
  status403: refuseRequest,
  overloaded: sendRetryAfter,
  stalled: waitForAbort,
  captivePortal: sendLoginPage,
  empty: sendNoContent,
  halfEmpty: restrictFault(/[02468]$/, sendNoContent),
  imageryRefused: restrictFault(/\/raster/, refuseRequest),
  rangeIgnored: omitHeaders,
  truncated: truncateBody
};
