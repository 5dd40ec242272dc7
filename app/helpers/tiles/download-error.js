/** A region download failed. `reason` is a key of `region.failures` in the locale files. */
export class DownloadError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.reason = reason;
  }
}
