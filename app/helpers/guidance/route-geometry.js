import { featureCollection, lineString } from '@turf/helpers';
import { toCoordinates } from 'helpers/geo/to-coordinates';

/** The shortest way can follow a link in either direction; the later of its two vertices carries the flag. */
function isLinkEdge(from, to) {
  return Math.abs(to.id - from.id) === 1 && (to.id > from.id ? to : from).isAfterLink;
}

/** Returns the route of a return session as `[{ lat, lon, isAfterLink }]`. */
export function listRoutePositions({ plan, navigation }) {
  return navigation.route.vertices.map((vertex, index, vertices) => ({
    ...plan.projection.toPosition(vertex),
    isAfterLink: index > 0 && isLinkEdge(vertices[index - 1], vertex)
  }));
}

/** Returns the GeoJSON lines of `positions`, split where their `isLink` property changes. */
export function createRouteFeatures(positions) {
  const lines = [];
  for (let index = 1; index < positions.length; index += 1) {
    const { isAfterLink } = positions[index];
    if (lines.at(-1)?.isLink !== isAfterLink) {
      lines.push({ isLink: isAfterLink, coordinates: [toCoordinates(positions[index - 1])] });
    }
    lines.at(-1).coordinates.push(toCoordinates(positions[index]));
  }
  return featureCollection(lines.map(({ coordinates, isLink }) => lineString(coordinates, { isLink })));
}
