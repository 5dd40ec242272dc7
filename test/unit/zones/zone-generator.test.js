import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { point } from '@turf/helpers';
import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { unitePolygons } from '../../../tools/geodata/geometry-operations';
import { buildContours } from '../../../tools/zones/build-contours';
import { buildZones } from '../../../tools/zones/build-zones';
import { checkRequirements } from '../../../tools/zones/check-requirements';
import { excludeInhabitedLand } from '../../../tools/zones/inhabited-land';
import { readSettlements } from '../../../tools/zones/read-inputs';
import { offsetPosition } from '../../support/routes';

const getPosition = eastKm => offsetPosition({ lat: 53, lon: 28 }, { eastM: eastKm * 1000, northM: eastKm * 10 });

function createTown(name, eastKm) {
  const { lat, lon } = getPosition(eastKm);
  return point([lon, lat], { ru: name, be: name, en: name });
}

describe('zone generator', () => {
  const settlements = [{ ...getPosition(0), level: 'high' }];
  const uninhabitedAreas = [{ ...getPosition(12), level: 'prohibited', radiusKm: 3 }];
  const contours = buildContours({ settlements, uninhabitedAreas });
  const zones = buildZones({ contours, settlements, towns: [createTown('West', -5), createTown('East', 9)] });

  it.each([
    [-10.5, []],
    [-9.5, ['west-low']],
    [-4.5, ['west-elevated']],
    [0, ['west-high']],
    [3, ['east-high']],
    [12, ['east-prohibited-estimate']],
    [16, ['east-high-estimate']],
    [22, ['east-low-estimate']]
  ])('at %d km east of the settlement produces %j', (eastKm, expectedIds) => {
    const foundZones = createPolygonSearch(zones.features)(getPosition(eastKm));
    expect(foundZones.map(zone => zone.id)).toEqual(expectedIds);
  });

  it('follows the nearest listed settlement within 1 km of it, inside a prohibited estimate', () => {
    const villages = [
      { ...getPosition(11), level: 'elevated' },
      { ...getPosition(12), level: 'prohibited' },
      { ...getPosition(18), level: 'high' }
    ];
    const areas = [{ ...getPosition(12), level: 'prohibited', radiusKm: 10 }];
    const searchZones = createPolygonSearch(
      buildZones({
        contours: excludeInhabitedLand(buildContours({ settlements: villages, uninhabitedAreas: areas }), villages),
        settlements: villages,
        towns: [createTown('West', -50), createTown('East', 9)]
      }).features
    );
    expect([9.8, 10, 11.45, 11.6, 19, 19.2].map(eastKm => searchZones(getPosition(eastKm))[0].id)).toEqual([
      'east-prohibited',
      'east-high',
      'east-high',
      'east-prohibited',
      'east-high',
      'east-prohibited-estimate'
    ]);
  });

  it('leaves no gap between neighbouring zones', () => {
    const { geometry } = unitePolygons(zones.features);
    expect([geometry.type, geometry.coordinates.length]).toEqual(['Polygon', 1]);
  });

  it('reports a missed requirement and one without reference points', () => {
    const referencePoints = [
      { ...getPosition(-50), band: 0 },
      { ...getPosition(0), band: 5 },
      { ...getPosition(0), band: 15 }
    ];
    const failedChecks = checkRequirements(zones, { settlements, referencePoints }).filter(check => !check.isMet);
    expect(failedChecks.map(check => check.name)).toEqual([
      'Band 1 at elevated or above, %',
      'Band 15 at prohibited or above, %'
    ]);
  });

  it('rejects an invalid input value with its row and column', () => {
    const inputDirectory = mkdtempSync(path.join(tmpdir(), 'baravik-'));
    writeFileSync(path.join(inputDirectory, 'settlements.csv'), 'legal_zone,lat,lon\n1,53,28\n1,28,53\n');
    expect(() => readSettlements(inputDirectory)).toThrow('row 2: invalid lat "28"');
    rmSync(inputDirectory, { recursive: true });
  });
});
