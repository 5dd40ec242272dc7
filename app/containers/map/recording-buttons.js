export function RecordingButtonsContainer() {
  return null;
}
