import { clamp } from 'helpers/numbers/clamp';

const NOISE_FLOOR_DB = -50;

/** Maps a microphone level in dBFS, which may be -Infinity, to 0..1. */
export function normalizeLevel(levelDb) {
  return clamp(1 - levelDb / NOISE_FLOOR_DB, 0, 1);
}
