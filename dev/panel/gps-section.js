export function GpsSection() {
  return null;
}
