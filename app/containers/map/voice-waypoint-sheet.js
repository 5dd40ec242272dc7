export function VoiceWaypointSheetContainer() {
  return null;
}
