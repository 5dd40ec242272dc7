import { featureCollection, point, truncate } from '@turf/turf';
import { computeDistance } from 'helpers/geo/compute-distance';
import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { toCoordinates } from 'helpers/geo/to-coordinates';

/** GeoNames' mark of a position taken from a place of that name. The others are estimated from nearby postal codes. */
const GAZETTEER_ACCURACY = 4;

/** A place that is far from most places with adjacent postal codes has the position of a namesake. */
const POSTAL_NEIGHBOURS = { countPerSide: 5, minNearCount: 3, maxDistanceM: 30000 };

/** A nearer place is the same one, or part of it. */
const DUPLICATE_DISTANCES_M = { anyName: 500, sameName: 8000 };

const OBLAST_IDS = {
  Brest: 'brest',
  Vitebsk: 'vitebsk',
  Gomel: 'gomel',
  Grodno: 'grodno',
  Minsk: 'minsk',
  Moghilev: 'mogilev'
};

function isNearPostalNeighbours(place, index, places) {
  const { countPerSide, minNearCount, maxDistanceM } = POSTAL_NEIGHBOURS;
  const neighbours = places.slice(Math.max(0, index - countPerSide), index + countPerSide + 1);
  return (
    neighbours.filter(other => other !== place && computeDistance(place, other) <= maxDistanceM).length >= minNearCount
  );
}

function isDuplicate(first, second) {
  const [firstName, secondName] = [first, second].map(({ name }) => name.replaceAll('ё', 'е'));
  return computeDistance(first, second) < DUPLICATE_DISTANCES_M[firstName === secondName ? 'sameName' : 'anyName'];
}

/** Returns a label point for each of `postalPlaces` that has a credible position and is not one of the `labels`. */
export function buildVillages({ postalPlaces, labels, border, oblastLookupAreas }) {
  const [searchBorder, searchOblasts] = [[border], oblastLookupAreas.features].map(createPolygonSearch);
  const towns = labels.features
    .filter(label => label.properties.kind === 'town')
    .map(({ geometry, properties }) => ({
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      name: properties.ru
    }));
  const villages = postalPlaces
    .filter(place => place.accuracy === GAZETTEER_ACCURACY && /\p{Script=Cyrillic}/u.test(place.name))
    .sort((first, second) => first.postalCode - second.postalCode)
    .filter(isNearPostalNeighbours)
    .filter(place => searchBorder(place).length > 0 && searchOblasts(place)[0].id === OBLAST_IDS[place.oblastName])
    .filter((place, index, places) => ![...towns, ...places.slice(0, index)].some(other => isDuplicate(place, other)));
  return truncate(featureCollection(villages.map(village => point(toCoordinates(village), { name: village.name }))), {
    precision: 3
  });
}
