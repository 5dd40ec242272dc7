import path from 'node:path';
import { bbox, buffer, coordAll, featureCollection, multiPoint, point, pointGrid, truncate } from '@turf/turf';
import { simplifyGeometry, subtractPolygon } from '../geodata/geometry-operations';
import { readCsv } from '../geodata/read-csv';
import { NEIGHBOUR_COUNTRIES } from './place-names';

const MIN_LARGE_TOWN_POPULATION = 50000;
const MIN_TOWN_POPULATION = 7000;

/** "No data" labels form a grid between these distances from the border. */
const NO_DATA_GRID = { minDistanceKm: 6, maxDistanceKm: 70, spacingKm: 16 };

/** Returns 0 for an oblast centre, 1 for a large town, 2 for a district centre or its equal in size, otherwise 3. */
function getTownRank({ featureCode, population }) {
  if (['PPLC', 'PPLA'].includes(featureCode)) {
    return 0;
  }
  if (population >= MIN_LARGE_TOWN_POPULATION) {
    return 1;
  }
  return featureCode === 'PPLA2' || population >= MIN_TOWN_POPULATION ? 2 : 3;
}

/** cities500.txt does not give the language of an alternate name, so town-names.csv selects and names the towns. */
function buildTowns(geoNames) {
  const validators = { geonameId: geonameId => geoNames.has(geonameId), ru: Boolean, be: Boolean, en: Boolean };
  return readCsv(path.join(__dirname, 'town-names.csv'), validators)
    .map(({ geonameId, ...names }) => ({ ...geoNames.get(geonameId), names }))
    .sort((first, second) => second.population - first.population)
    .map(town => point(town.coordinates, { kind: 'town', rank: getTownRank(town), ...town.names }));
}

function buildNoDataGrid(border) {
  const outline = simplifyGeometry(border, 1);
  const mask = subtractPolygon(
    buffer(outline, NO_DATA_GRID.maxDistanceKm),
    buffer(outline, NO_DATA_GRID.minDistanceKm)
  );
  return multiPoint(coordAll(pointGrid(bbox(mask), NO_DATA_GRID.spacingKm, { mask })), { kind: 'noData' });
}

/** Returns the label points of the overview map; `kind` selects a feature's layer. */
export function buildLabels({ border, geoNames }) {
  const countries = NEIGHBOUR_COUNTRIES.map(({ coordinates, names }) =>
    point(coordinates, { kind: 'country', ...names })
  );
  return truncate(featureCollection([...buildTowns(geoNames), ...countries, buildNoDataGrid(border)]), {
    precision: 3
  });
}
