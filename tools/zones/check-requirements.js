import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { getHighestZone, getLevelRank } from 'helpers/zones/zone-levels';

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

/** Returns `{ name, measured, required, isMet }` per requirement. A requirement without input points is not met. */
export function checkRequirements(zones, { settlements, referencePoints }) {
  const searchZones = createPolygonSearch(zones.features);
  const isCovered = point => getLevelRank(getHighestZone(searchZones(point))?.level) >= getLevelRank(point.level);
  const computeCoveredPercent = points => (100 * points.filter(isCovered).length) / points.length;
  return [
    createCheck('Settlements at their legal level or above, %', computeCoveredPercent(settlements), { min: 100 }),
    ...BAND_REQUIREMENTS.map(({ band, level, ...limits }) => {
      const points = referencePoints.filter(point => point.band === band).map(point => ({ ...point, level }));
      return createCheck(`Band ${band} at ${level} or above, %`, computeCoveredPercent(points), limits);
    }),
    createCheck('File size, kB', Buffer.byteLength(JSON.stringify(zones)) / 1000, { max: MAX_SIZE_KB })
  ];
}
