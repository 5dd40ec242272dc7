/** React Native's `fetch` reports nothing until the whole body has arrived, so it cannot tell slow from stalled. */
export function createHttpAdapter(XMLHttpRequest) {
  return {
    /**
     * Resolves to `{ status, getHeader, bytes }` for any HTTP status, and calls `onProgress({ status, getHeader })` as
     * the headers and the body arrive. Rejects on a network error and when `signal` aborts; it has no timeout.
     */
    fetchBytes: (url, { headers = {}, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        const getHeader = name => request.getResponseHeader(name);
        const reportProgress = () => request.status > 0 && onProgress({ status: request.status, getHeader });
        request.open('GET', url);
        request.responseType = 'arraybuffer';
        request.withCredentials = false;
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.onreadystatechange = reportProgress;
        request.onprogress = reportProgress;
        request.onload = () => resolve({ status: request.status, getHeader, bytes: new Uint8Array(request.response) });
        request.onerror = () => reject(new Error('the request failed'));
        request.onabort = () => reject(new Error('the request was aborted'));
        // Aborting a finished request would erase its headers.
        signal.addEventListener('abort', () => request.readyState !== XMLHttpRequest.DONE && request.abort());
        request.send();
      })
  };
}
