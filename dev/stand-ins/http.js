import { Buffer } from 'buffer';
import { TILE_SERVER_FAULTS } from '../tile-server/faults';

/** Returns `platform.http` over a `fetch` that streams, as that of a browser or of Node does. */
export function createFetchHttp(fetch) {
  return {
    async fetchBytes(url, { headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal, credentials: 'omit' });
      const partialResponse = { status: response.status, getHeader: name => response.headers.get(name) };
      const reader = response.body?.getReader();
      const chunks = [];
      for (;;) {
        onProgress(partialResponse);
        const chunk = (await reader?.read())?.value;
        if (!chunk) {
          return { ...partialResponse, bytes: new Uint8Array(Buffer.concat(chunks)) };
        }
        chunks.push(chunk);
      }
    }
  };
}

/** Uses the browser's `fetch`, or the fault that the device value `tileServer` names. */
export function createHttpStandIn({ deviceState }) {
  return createFetchHttp((url, options) =>
    (TILE_SERVER_FAULTS[deviceState.get('tileServer')] ?? fetch)(url, options, fetch)
  );
}
