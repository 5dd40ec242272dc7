export function RecordingNoticeContainer() {
  return null;
}
