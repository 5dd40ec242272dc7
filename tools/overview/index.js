import { polygon } from '@turf/turf';
import { writeGeoJson, writeSerializedGeoJson } from '../geodata/write-geojson';
import { buildBorder } from './build-border';
import { buildFeatures } from './build-features';
import { buildLabels } from './build-labels';
import { buildOblastBoundaries, buildOblastLookupAreas, extractOblasts } from './build-oblasts';
import { buildVillages } from './build-villages';
import { readGeoNames, readLandRings, readNaturalEarthLayer, readPostalPlaces } from './read-sources';

async function buildOverview([packageDirectory, naturalEarthDirectory, postalCodesPath]) {
  if (!postalCodesPath) {
    throw new Error(
      'Usage: npm run build:overview -- NODE_MODULES_DIRECTORY NATURAL_EARTH_DIRECTORY POSTAL_CODES_FILE'
    );
  }
  const readLayer = layerPath => readNaturalEarthLayer(naturalEarthDirectory, layerPath);
  const [borderRing, ...waterRings] = readLandRings(packageDirectory);
  const border = buildBorder(polygon([borderRing]));
  const oblasts = extractOblasts(await readLayer('cultural/ne_10m_admin_1_states_provinces_lakes'));
  const oblastLookupAreas = buildOblastLookupAreas(oblasts, border);
  const labels = buildLabels({ border, geoNames: readGeoNames(packageDirectory) });
  const postalPlaces = await readPostalPlaces(postalCodesPath);
  const villages = buildVillages({ postalPlaces, labels, border, oblastLookupAreas });
  const features = buildFeatures({
    border,
    waterRings,
    oblastBoundaries: buildOblastBoundaries(oblasts),
    urbanAreas: await readLayer('cultural/ne_10m_urban_areas'),
    rivers: await readLayer('physical/ne_10m_rivers_lake_centerlines'),
    roads: await readLayer('cultural/ne_10m_roads'),
    railways: await readLayer('cultural/ne_10m_railroads')
  });

  writeGeoJson('overview-border.json', border);
  writeGeoJson('overview-oblasts.json', oblastLookupAreas);
  writeGeoJson('overview-labels.json', labels);
  writeSerializedGeoJson('overview-features.json', features);
  writeSerializedGeoJson('overview-villages.json', villages);
}

buildOverview(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
