export function FindEditorContainer() {
  return null;
}
