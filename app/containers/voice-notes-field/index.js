export function VoiceNotesFieldContainer() {
  return null;
}
