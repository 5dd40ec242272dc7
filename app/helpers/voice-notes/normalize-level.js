const NOISE_FLOOR_DB = -50;

/** Maps a microphone level in dBFS, which may be -Infinity, to 0..1. */
export function normalizeLevel(levelDb) {
  return Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB));
}
