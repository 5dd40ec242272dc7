export const MAX_VOICE_NOTE_SEC = 300;

/** Returns the whole seconds, 0..300, that a recording of `positionMs` is stored and shown as. */
export function getVoiceNoteDurationSec(positionMs) {
  return Math.min(Math.round(positionMs / 1000), MAX_VOICE_NOTE_SEC);
}
