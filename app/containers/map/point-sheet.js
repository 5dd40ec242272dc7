export function PointSheetContainer() {
  return null;
}
