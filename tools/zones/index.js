import border from 'assets/data/overview-border.json';
import labels from 'assets/data/overview-labels.json';
import { writeGeoJson, writeSerializedGeoJson } from '../geodata/write-geojson';
import { buildContours } from './build-contours';
import { buildOutlines } from './build-outlines';
import { buildZones } from './build-zones';
import { checkRequirements } from './check-requirements';
import { buildCoverage, clipContours } from './clip-contours';
import { excludeInhabitedLand } from './inhabited-land';
import { readReferencePoints, readSettlements, readUninhabitedAreas } from './read-inputs';

function buildZoneFiles(inputDirectory) {
  if (!inputDirectory) {
    throw new Error('Usage: npm run build:zones -- INPUT_DIRECTORY');
  }
  const settlements = readSettlements(inputDirectory);
  const uninhabitedAreas = readUninhabitedAreas(inputDirectory);
  const referencePoints = readReferencePoints(inputDirectory);
  const towns = labels.features.filter(label => label.properties.kind === 'town');

  const coverage = buildCoverage(border);
  const fullContours = buildContours({ settlements, uninhabitedAreas });
  const contours = clipContours(excludeInhabitedLand(fullContours, settlements), coverage);
  const zones = buildZones({ contours, settlements, towns });

  const checks = checkRequirements(zones, { settlements, referencePoints });
  console.table(checks);
  const failureCount = checks.filter(check => !check.isMet).length;
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${checks.length} requirements are not met; no file was written`);
  }
  writeGeoJson('radiation-zones.json', zones);
  writeSerializedGeoJson('radiation-zone-outlines.json', buildOutlines(contours, coverage));
}

try {
  buildZoneFiles(process.argv[2]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
