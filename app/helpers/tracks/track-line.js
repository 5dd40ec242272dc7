import { toCoordinates } from 'helpers/geo/to-coordinates';

/** Links in the tail, and appends to one sealed tier, before its content moves to the next tier. */
const TIER_CAPACITY = 16;

const EMPTY_TIER = { featuresJson: '', appendCount: 0 };

/**
 * A track's map geometry: a short tail of points and three tiers of serialised features. A point changes only the
 * tail; the tiers change once in 16, 256 and 4,096 points, so the map has four sources whatever the track's length.
 */
export const EMPTY_TRACK_LINE = { start: null, tail: [], tiers: [EMPTY_TIER, EMPTY_TIER, EMPTY_TIER] };

/** Returns the comma-separated LineString features of `points`: none across a pause, `isGap` across a signal gap. */
function serializeLineFeatures(points) {
  const features = [];
  let feature = null;
  for (let index = 1; index < points.length; index += 1) {
    const point = points[index];
    const isGap = Boolean(point.isAfterGap);
    if (point.segment !== points[index - 1].segment) {
      feature = null;
    } else if (feature?.properties.isGap === isGap) {
      feature.geometry.coordinates.push(toCoordinates(point));
    } else {
      const coordinates = [points[index - 1], point].map(toCoordinates);
      feature = { type: 'Feature', properties: { isGap }, geometry: { type: 'LineString', coordinates } };
      features.push(feature);
    }
  }
  return JSON.stringify(features).slice(1, -1);
}

function appendToTiers([tier, ...olderTiers], addedJson) {
  const featuresJson = tier.featuresJson + (tier.featuresJson && addedJson ? ',' : '') + addedJson;
  const appendCount = tier.appendCount + 1;
  return appendCount < TIER_CAPACITY || olderTiers.length === 0
    ? [{ featuresJson, appendCount }, ...olderTiers]
    : [EMPTY_TIER, ...appendToTiers(olderTiers, featuresJson)];
}

/** Returns `line` extended by `point`, or `line` itself when the point repeats the held position. */
export function extendTrackLine(line, point) {
  const lastPoint = line.tail.at(-1);
  if (lastPoint?.lat === point.lat && lastPoint.lon === point.lon && lastPoint.segment === point.segment) {
    return line;
  }
  const start = line.start ?? point;
  const tail = [...line.tail, point];
  return tail.length > TIER_CAPACITY
    ? { start, tail: [point], tiers: appendToTiers(line.tiers, serializeLineFeatures(tail)) }
    : { start, tail, tiers: line.tiers };
}

export function createTrackLine(points) {
  return points.reduce(extendTrackLine, EMPTY_TRACK_LINE);
}

/** Returns the comma-separated features of each map source; only the tail is serialised here. */
export function serializeLineSources(line) {
  return [serializeLineFeatures(line.tail), ...line.tiers.map(tier => tier.featuresJson)];
}
