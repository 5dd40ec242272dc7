export function createHttpAdapter(fetch) {
  return {
    /** Resolves for any HTTP status. Rejects on a network error and when `signal` aborts; it has no timeout. */
    async fetchBytes(url, signal) {
      const response = await fetch(url, { signal, credentials: 'omit' });
      return {
        status: response.status,
        retryAfter: response.headers.get('Retry-After'),
        bytes: new Uint8Array(await response.arrayBuffer())
      };
    }
  };
}
