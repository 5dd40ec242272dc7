import zoneCollection from 'assets/data/radiation-zones.json';

/** Returns the distinct `{ sourceDate, isEstimate }` pairs of the bundled zones, newest first. */
export function listZoneSources() {
  const sources = zoneCollection.features.map(({ properties: { sourceDate, isEstimate } }) => ({
    sourceDate,
    isEstimate
  }));
  const sourcesByKey = new Map(sources.map(source => [JSON.stringify(source), source]));
  return [...sourcesByKey.values()].sort(
    (first, second) => Date.parse(second.sourceDate) - Date.parse(first.sourceDate)
  );
}
