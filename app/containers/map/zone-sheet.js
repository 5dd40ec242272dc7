export function ZoneSheetContainer() {
  return null;
}
