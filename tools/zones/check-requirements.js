import { circle, coordAll } from '@turf/turf';
import { computeDistance } from 'helpers/geo/compute-distance';
import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { getHighestZone, getLevelRank } from 'helpers/zones/zone-levels';
import { INHABITED_RADIUS_KM } from './inhabited-land';

const MAX_SIZE_KB = 500;

/** The share of each band's reference points that must, or may, lie at `level` or above. */
const BAND_REQUIREMENTS = [
  { band: 0, level: 'elevated', max: 4 },
  { band: 1, level: 'elevated', min: 92 },
  { band: 5, level: 'elevated', min: 99.5 },
  { band: 15, level: 'elevated', min: 99.5 },
  { band: 5, level: 'high', min: 90 },
  { band: 15, level: 'prohibited', min: 95 }
];

function createCheck(name, value, { min, max }) {
  const isUpperLimit = min === undefined;
  return {
    name,
    measured: Number(value.toFixed(2)),
    required: isUpperLimit ? `at most ${max}` : `at least ${min}`,
    isMet: isUpperLimit ? value <= max : value >= min
  };
}

/** Returns `{ zone, nearestLevel }` at `settlement` and on two circles within its inhabited radius. */
function sampleInhabitedLand(settlement, settlements, findZone) {
  const neighbours = settlements.filter(other => computeDistance(settlement, other) <= 2000 * INHABITED_RADIUS_KM);
  const center = [settlement.lon, settlement.lat];
  const circles = [0.5, 1].map(fraction => circle(center, fraction * INHABITED_RADIUS_KM, { steps: 24 }));
  return [center, ...circles.flatMap(coordAll)].map(([lon, lat]) => {
    const distancesM = neighbours.map(other => computeDistance({ lat, lon }, other));
    return {
      zone: findZone({ lat, lon }),
      nearestLevel: neighbours[distancesM.indexOf(Math.min(...distancesM))].level
    };
  });
}

function checkInhabitedLand(settlements, findZone) {
  const sampleGroups = settlements.map(settlement => sampleInhabitedLand(settlement, settlements, findZone));
  const countSettlements = predicate => sampleGroups.filter(samples => samples.some(predicate)).length;
  const isOverstated = ({ zone, nearestLevel }) => zone?.level === 'prohibited' && nearestLevel !== 'prohibited';
  const isEstimate = ({ zone }) => zone?.isEstimate;
  return [
    createCheck('Settlements prohibited against their legal level', countSettlements(isOverstated), { max: 0 }),
    createCheck('Settlements shown as an estimate', countSettlements(isEstimate), { max: 0 })
  ];
}

/** Returns `{ name, measured, required, isMet }` per requirement. A requirement without input points is not met. */
export function checkRequirements(zones, { settlements, referencePoints }) {
  const searchZones = createPolygonSearch(zones.features);
  const findZone = position => getHighestZone(searchZones(position));
  const isCovered = point => getLevelRank(findZone(point)?.level) >= getLevelRank(point.level);
  const computeCoveredPercent = points => (100 * points.filter(isCovered).length) / points.length;
  return [
    createCheck('Settlements at their legal level or above, %', computeCoveredPercent(settlements), { min: 100 }),
    ...checkInhabitedLand(settlements, findZone),
    ...BAND_REQUIREMENTS.map(({ band, level, ...limits }) => {
      const points = referencePoints.filter(point => point.band === band).map(point => ({ ...point, level }));
      return createCheck(`Band ${band} at ${level} or above, %`, computeCoveredPercent(points), limits);
    }),
    createCheck('File size, kB', Buffer.byteLength(JSON.stringify(zones)) / 1000, { max: MAX_SIZE_KB })
  ];
}
