export function SpeciesPickerContainer() {
  return null;
}
