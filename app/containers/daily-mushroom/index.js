export function DailyMushroomContainer() {
  return null;
}
