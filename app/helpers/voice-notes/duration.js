export const MAX_VOICE_NOTE_SEC = 300;

/** Returns the whole seconds, 0..300, that a recording of `positionMs` is stored and shown as. */
export function getVoiceNoteDurationSec(positionMs) {
  return Math.min(Math.round(positionMs / 1000), MAX_VOICE_NOTE_SEC);
}

/** Returns `M:SS` for a whole number of seconds. */
export function formatVoiceNoteDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
