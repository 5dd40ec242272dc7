/** `voiceNote` is `{ waypointId, filePath, durationSec, createdAt }`. */
export function insertWaypointVoiceNote(database, voiceNote) {
  database.insertRow('voice_notes', { id: crypto.randomUUID(), ...voiceNote });
}

/** Returns null for a waypoint that was saved without its audio. */
export function readWaypointVoiceNote(database, waypointId) {
  return database.queryRow('SELECT * FROM voice_notes WHERE waypointId = ?', [waypointId]);
}
