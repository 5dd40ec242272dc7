export function FindSheetContainer() {
  return null;
}
