export function PromisingMarkSheetContainer() {
  return null;
}
