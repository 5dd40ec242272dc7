export function VoiceButtonContainer() {
  return null;
}
