export function registerVoiceNoteListeners() {}
