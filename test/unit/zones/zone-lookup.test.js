import bboxPolygon from '@turf/bbox-polygon';
import { bearing, coordAll, destination, distance, getCoord, midpoint, rhumbDestination } from '@turf/turf';
import outlinesJson from 'assets/data/radiation-zone-outlines.json';
import zoneCollection from 'assets/data/radiation-zones.json';
import { computeDistance } from 'helpers/geo/compute-distance';
import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { findOblastId, OBLASTS } from 'helpers/geo/find-oblast';
import { findHighestZoneLevel } from 'helpers/zones/find-highest-zone-level';
import { findNearbyLevel } from 'helpers/zones/find-nearby-level';
import { findNearestZone } from 'helpers/zones/find-nearest-zone';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';
import { getHighestZone, isWarningLevel, ZONE_LEVELS } from 'helpers/zones/zone-levels';
import { SAMPLE_POSITIONS } from '../../../dev/simulation/sample-positions';
import { createPositionsInBelarus, findZoneWithoutIndex } from '../../support/zones';

const findStatus = position => getZoneStatus(position, findZone(position));

describe('radiation-zones.json', () => {
  const zones = zoneCollection.features.map(feature => feature.properties);

  it('is under 500 kB and gives each zone a unique id, three names, a level and a source date', () => {
    expect(Buffer.byteLength(JSON.stringify(zoneCollection))).toBeLessThan(500000);
    expect(new Set(zones.map(zone => zone.id)).size).toBe(zones.length);
    expect(new Set(zones.map(zone => zone.level))).toEqual(new Set(ZONE_LEVELS));
    zones.forEach(zone =>
      expect(zone).toMatchObject({
        name: { ru: expect.stringMatching(/[а-я]/), be: expect.stringMatching(/[а-я]/), en: expect.any(String) },
        sourceDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/)
      })
    );
  });

  it('has the level of each outline on the left of that outline', () => {
    JSON.parse(outlinesJson).features.forEach(({ geometry, properties }) => {
      const edges = geometry.coordinates.filter(([from, to]) => distance(from, to) > 0.2);
      const levels = edges.map(([from, to]) => {
        const [lon, lat] = getCoord(destination(midpoint(from, to), 0.012, bearing(from, to) - 90));
        return findZone({ lat, lon })?.level;
      });
      expect(new Set(levels)).toEqual(new Set([properties.level]));
    });
  });
});

describe('findZone', () => {
  it('returns the same zone as a search without the index', () => {
    const positions = createPositionsInBelarus(300);
    expect(positions.map(findZone)).toEqual(positions.map(findZoneWithoutIndex));
  });

  it('names a zone after the nearest town and marks uninhabited land as an estimate', () => {
    expect(findZone({ lat: 52.43, lon: 30.98 })).toMatchObject({
      name: { ru: 'Гомель', be: 'Гомель', en: 'Gomel' },
      sourceDate: '2010-02-01',
      isEstimate: false
    });
    expect(findZone({ lat: 51.7, lon: 27.35 })).toMatchObject({ sourceDate: '2006-01-01', isEstimate: true });
  });

  it('gives the town of Vetka its legal level, from the list', () => {
    expect(findZone({ lat: 52.5611, lon: 31.1791 })).toMatchObject({ level: 'high', isEstimate: false });
  });

  it('selects the highest level among overlapping polygons', () => {
    const features = ['low', 'high', 'elevated'].map(level => bboxPolygon([0, 0, 2, 2], { properties: { level } }));
    expect(getHighestZone(createPolygonSearch(features)({ lat: 1, lon: 1 }))).toEqual({ level: 'high' });
  });
});

describe('findHighestZoneLevel', () => {
  it('returns the highest level among dense samples of a line', () => {
    const positions = createPositionsInBelarus(400).filter(findZone).slice(0, 25);
    for (const from of positions) {
      const getSample = fraction => ({ lat: from.lat + 0.1 * fraction, lon: from.lon + 0.3 * fraction });
      const samples = Array.from({ length: 301 }, (_, index) => getSample(index / 300));
      const expectedLevel = getHighestZone(samples.map(findZone)).level;
      expect([findHighestZoneLevel([from, getSample(1)]), findHighestZoneLevel(samples)]).toEqual([
        expectedLevel,
        expectedLevel
      ]);
    }
  });

  it('accepts no position, one position and a line outside the zones', () => {
    const { clear, high } = SAMPLE_POSITIONS;
    expect([[], [high], [clear, clear, { lat: 55, lon: 28 }]].map(findHighestZoneLevel)).toEqual([null, 'high', null]);
  });
});

describe('findNearestZone', () => {
  it('points to a zone that is no farther than any vertex', () => {
    const vertices = coordAll(zoneCollection).map(([lon, lat]) => ({ lat, lon }));
    for (const origin of createPositionsInBelarus(15).filter(position => !findZone(position))) {
      const { distanceM, bearingDeg } = findNearestZone(origin);
      const [lon, lat] = getCoord(rhumbDestination([origin.lon, origin.lat], distanceM / 1000, bearingDeg));
      const minVertexDistanceM = Math.min(...vertices.map(vertex => computeDistance(origin, vertex)));
      expect(findNearbyLevel({ lat, lon }, 0.02 * distanceM)).not.toBeNull();
      expect(distanceM).toBeLessThan(1.01 * minVertexDistanceM);
    }
  });

  it('returns null far from Belarus', () => {
    expect(findNearestZone({ lat: 47.14, lon: 9.52 })).toBeNull();
  });
});

describe('getZoneStatus', () => {
  it.each(['clear', ...ZONE_LEVELS])('returns %s at its sample position', status => {
    expect(findStatus(SAMPLE_POSITIONS[status])).toBe(status);
  });

  it.each([
    ['Novozybkov, Russia', SAMPLE_POSITIONS.abroad],
    ['Zlynka, Russia', { lat: 52.37, lon: 31.74 }],
    ['Terespol, Poland', { lat: 52.075, lon: 23.616 }],
    ['Dieveniškės, Lithuania', { lat: 54.195, lon: 25.625 }],
    ['Piedruja, Latvia', { lat: 55.798, lon: 27.447 }],
    ['Ovruch, Ukraine', { lat: 51.32, lon: 28.8 }]
  ])('returns noData and no oblast near %s', (name, position) => {
    expect(findStatus(position)).toBe('noData');
    expect(findOblastId(position)).toBeNull();
  });

  it.each([
    ['the Chernobyl plant', { lat: 51.389, lon: 30.099 }],
    ['the Russian exclave Sankovo-Medvezhye', { lat: 52.48, lon: 31.56 }]
  ])('returns prohibited at %s', (name, position) => {
    expect(findStatus(position)).toBe('prohibited');
  });

  it('returns unknown when position is null', () => {
    expect(getZoneStatus(null, null)).toBe('unknown');
  });
});

describe('isWarningLevel', () => {
  it('is true from elevated upwards', () => {
    expect([undefined, null, ...ZONE_LEVELS].filter(isWarningLevel)).toEqual(['elevated', 'high', 'prohibited']);
  });
});

describe('findOblastId', () => {
  it.each([
    ['brest', 52.09, 23.69],
    ['vitebsk', 55.19, 30.2],
    ['gomel', 52.43, 30.98],
    ['grodno', 53.68, 23.83],
    ['minsk', 53.9, 27.56],
    ['mogilev', 53.9, 30.34]
  ])('returns %s at its centre', (oblastId, lat, lon) => {
    expect(findOblastId({ lat, lon })).toBe(oblastId);
  });

  it('returns an id from OBLASTS everywhere in Belarus', () => {
    const oblastIds = createPositionsInBelarus(500).map(findOblastId);
    expect(new Set(oblastIds)).toEqual(new Set(OBLASTS.map(oblast => oblast.id)));
  });
});
