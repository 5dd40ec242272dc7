import { fetchWithRetry, getStatusReason } from './fetch-with-retry';

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** Status 200 is refused before its body, which may be the whole file. */
function checkHeaders({ status, getHeader }) {
  if (status !== 200) {
    return null;
  }
  return getHeader('Content-Type')?.includes('html') ? 'invalidTile' : 'rangeIgnored';
}

/**
 * Returns `readRange({ offset, length }, signal)`, which resolves to those bytes of the file at `url`. It rejects when
 * the file's size or validator differs from that in the first response.
 */
export function createRangeReader(url, context) {
  let firstVersion;

  function checkResponse({ status, bytes, getHeader }, { offset, length }) {
    if (![PARTIAL_CONTENT, RANGE_NOT_SATISFIABLE].includes(status)) {
      return status === 404 ? 'fileMissing' : getStatusReason(status);
    }
    const [, start = offset, size] = /(?:(\d+)-\d+|\*)\/(\d+)?/.exec(getHeader('Content-Range')) ?? [];
    if (status === RANGE_NOT_SATISFIABLE) {
      return firstVersion && size !== firstVersion.size ? 'fileChanged' : 'truncated';
    }
    const validator = getHeader('ETag') ?? getHeader('Last-Modified');
    firstVersion ??= { size, validator };
    if (size !== firstVersion.size || validator !== firstVersion.validator) {
      return 'fileChanged';
    }
    if (Number(start) !== offset) {
      return 'rangeIgnored';
    }
    // The first range has a fixed length, which may exceed a small file.
    const isWholeFile = offset === 0 && bytes.length === Number(size);
    return bytes.length >= length || isWholeFile ? null : 'truncated';
  }

  return async (range, signal) => {
    // With another encoding a server may apply the range to the compressed file.
    const headers = {
      Range: `bytes=${range.offset}-${range.offset + range.length - 1}`,
      'Accept-Encoding': 'identity'
    };
    const request = { url, headers, checkHeaders, checkResponse: response => checkResponse(response, range) };
    return (await fetchWithRetry(request, { ...context, signal })).bytes;
  };
}
