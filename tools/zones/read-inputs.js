import path from 'node:path';
import { BELARUS_BOUNDS } from 'config/map';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { readCsv } from '../geodata/read-csv';

const LEVELS_BY_LEGAL_ZONE = { 1: 'elevated', 2: 'high', 3: 'prohibited' };

const [WEST, SOUTH, EAST, NORTH] = BELARUS_BOUNDS;

function readPositions(inputDirectory, fileName, validators) {
  return readCsv(path.join(inputDirectory, fileName), {
    lat: lat => lat >= SOUTH && lat <= NORTH,
    lon: lon => lon >= WEST && lon <= EAST,
    ...validators
  });
}

/** Returns `[{ lat, lon, level }]`. */
export function readSettlements(inputDirectory) {
  const rows = readPositions(inputDirectory, 'settlements.csv', { legal_zone: zone => zone in LEVELS_BY_LEGAL_ZONE });
  return rows.map(row => ({ lat: row.lat, lon: row.lon, level: LEVELS_BY_LEGAL_ZONE[row.legal_zone] }));
}

/** Returns `[{ lat, lon, level, radiusKm }]`. */
export function readUninhabitedAreas(inputDirectory) {
  const validators = { level: isWarningLevel, radius_km: radiusKm => radiusKm > 0 };
  const rows = readPositions(inputDirectory, 'uninhabited-areas.csv', validators);
  return rows.map(row => ({ lat: row.lat, lon: row.lon, level: row.level, radiusKm: row.radius_km }));
}

/** Returns `[{ lat, lon, band }]`, where `band` is the lower limit of Cs-137 deposition in Ci/km². */
export function readReferencePoints(inputDirectory) {
  const rows = readPositions(inputDirectory, 'reference-points.csv', { min_ci_km2: Number.isFinite });
  return rows.map(row => ({ lat: row.lat, lon: row.lon, band: row.min_ci_km2 }));
}
