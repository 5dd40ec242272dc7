import { createHttpAdapter } from '../../../app/platform/http';

/** Follows Libraries/Network/XMLHttpRequest.js, where `abort` erases the status and headers in any state. */
class FakeRequest {
  static DONE = 4;
  static instance;
  readyState = 0;
  status = 0;
  requestHeaders = {};
  responseHeaders = {};

  open = (method, url) => Object.assign(this, { method, url, readyState: 1 });
  setRequestHeader = (name, value) => Object.assign(this.requestHeaders, { [name]: value });
  getResponseHeader = name => this.responseHeaders[name] ?? null;

  send() {
    FakeRequest.instance = this;
  }

  setState(fields, eventName) {
    Object.assign(this, fields);
    this.onreadystatechange();
    this[`on${eventName}`]?.();
  }

  abort() {
    this.setState({ readyState: 4, status: 0, responseHeaders: {} }, 'abort');
  }
}

function startRequest() {
  const controller = new AbortController();
  const progressStatuses = [];
  const result = createHttpAdapter(FakeRequest).fetchBytes('https://static.test/belarus.pmtiles', {
    headers: { Range: 'bytes=0-1' },
    signal: controller.signal,
    onProgress: ({ status }) => progressStatuses.push(status)
  });
  return { controller, progressStatuses, result, request: FakeRequest.instance };
}

it('sends the headers without cookies, reports progress, and keeps the response after its signal aborts', async () => {
  const { controller, progressStatuses, result, request } = startRequest();
  expect(request).toMatchObject({ requestHeaders: { Range: 'bytes=0-1' }, withCredentials: false });
  request.setState({ readyState: 2, status: 206, responseHeaders: { ETag: '"first"' } }, 'progress');
  expect(progressStatuses).toEqual([206, 206]);
  request.setState({ readyState: 4, response: Uint8Array.of(1, 2).buffer }, 'load');
  controller.abort();
  const { status, bytes, getHeader } = await result;
  expect([status, [...bytes], getHeader('ETag')]).toEqual([206, [1, 2], '"first"']);
});

it('resolves to no bytes when the response is null', async () => {
  const { result, request } = startRequest();
  request.setState({ readyState: 4, status: 204, response: null }, 'load');
  expect((await result).bytes).toHaveLength(0);
});

it.each([
  ['failed', ({ request }) => request.setState({ readyState: 4 }, 'error')],
  ['aborted', ({ controller }) => controller.abort()]
])('rejects without progress when the request is %s before its headers', async (message, endRequest) => {
  const context = startRequest();
  endRequest(context);
  await expect(context.result).rejects.toThrow(message);
  expect(context.progressStatuses).toEqual([]);
});
