export function AttributionContainer() {
  return null;
}
