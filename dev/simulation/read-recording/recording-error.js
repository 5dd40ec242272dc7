/** The file is not a recording that can be replayed; the message says where and why. */
export class RecordingError extends Error {}
