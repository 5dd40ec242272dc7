import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tileToBBOX } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { assertProgramsInstalled, buildTiles, runProgram } from './build-tiles';

// Builds tiles from one generated object per case, and compares the features of the tile that holds them all.

const TILE = { z: 14, x: 9416, y: 5235 };
const NAMES = { name: 'Залессе', 'name:ru': 'Залесье', 'name:be': 'Залессе' };
const NAME_ATTRIBUTES = 'name=Залессе name_be=Залессе name_ru=Залесье';

/** Each case is a shape, its tags, and the expected features as a layer with sorted attributes. */
const CASES = [
  ['area', { landuse: 'forest', leaf_type: 'needleleaved' }, ['land kind=forest leaf_type=needleleaved']],
  ['area', { natural: 'wood', wood: 'deciduous' }, ['land kind=forest leaf_type=broadleaved']],
  ['relation', { type: 'multipolygon', natural: 'wood', leaf_type: 'mixed' }, ['land kind=forest leaf_type=mixed']],
  ['area', { natural: 'wetland' }, ['land kind=marsh']],
  ['area', { natural: 'wetland', wetland: 'bog', landuse: 'forest' }, ['land kind=forest', 'land kind=bog']],
  ['area', { natural: 'water', ...NAMES }, ['water_polygons kind=water', `water_polygons_labels ${NAME_ATTRIBUTES}`]],
  ['area', { building: 'house' }, ['buildings']],
  ['area', { boundary: 'forest_compartment', ref: '42' }, ['forest_compartments', 'forest_compartment_labels ref=42']],
  ['relation', { type: 'boundary', boundary: 'forestry_compartment', ref: '43' }, ['forest_compartment_labels ref=43']],
  ['area', { landuse: 'forest', ref: '44' }, ['forest_compartment_labels ref=44']],
  ['line', { man_made: 'cutline', highway: 'track' }, ['cutlines', 'streets kind=track']],
  ['line', { highway: 'primary_link', ...NAMES }, ['streets kind=primary', `street_labels ${NAME_ATTRIBUTES}`]],
  ['line', { waterway: 'ditch' }, ['water_lines kind=ditch']],
  ['line', { highway: 'proposed' }, []],
  ['node', { place: 'hamlet', ...NAMES }, [`place_labels kind=hamlet ${NAME_ATTRIBUTES}`]]
];

/** Returns the objects of a case in osmium's OPL format, on a small square on the tile's diagonal. */
function createOplLines([shape, tags], caseIndex) {
  const [west, south, east, north] = tileToBBOX([TILE.x, TILE.y, TILE.z]);
  const getCoordinate = (from, to, offset) => from + ((to - from) * (caseIndex + 1 + offset / 2)) / (CASES.length + 2);
  const id = caseIndex + 1;
  const tagField = `T${Object.entries(tags).map(entry => entry.join('='))}`;
  const nodeIds = [0, 1, 2, 3].map(cornerIndex => `n${4 * id + cornerIndex}`);
  const nodes = nodeIds.map((nodeId, cornerIndex) => {
    const lon = getCoordinate(west, east, [0, 1, 1, 0][cornerIndex]);
    const lat = getCoordinate(south, north, [0, 0, 1, 1][cornerIndex]);
    return `${nodeId} x${lon.toFixed(7)} y${lat.toFixed(7)}`;
  });
  const ring = `w${id} N${nodeIds},${nodeIds[0]}`;
  return {
    node: [`${nodes[0]} ${tagField}`],
    line: [...nodes, `w${id} N${nodeIds} ${tagField}`],
    area: [...nodes, `${ring} ${tagField}`],
    relation: [...nodes, ring, `r${id} Mw${id}@outer ${tagField}`]
  }[shape];
}

async function describeFeatures(pmtilesPath) {
  const bytes = new Uint8Array(readFileSync(pmtilesPath));
  const getBytes = async (offset, length) => ({ data: bytes.buffer.slice(offset, offset + length) });
  const { data } = await new PMTiles({ getKey: () => pmtilesPath, getBytes }).getZxy(TILE.z, TILE.x, TILE.y);
  return Object.values(new VectorTile(new PbfReader(data)).layers).flatMap(layer =>
    Array.from({ length: layer.length }, (_, index) => {
      const attributes = Object.entries(layer.feature(index).properties).map(entry => entry.join('='));
      return [layer.name, ...attributes.sort()].join(' ');
    })
  );
}

async function checkProfile(directory) {
  assertProgramsInstalled();
  const [oplPath, extractPath, pmtilesPath] = ['opl', 'osm.pbf', 'pmtiles'].map(extension =>
    path.join(directory, `sample.${extension}`)
  );
  writeFileSync(oplPath, CASES.flatMap(createOplLines).join('\n'));
  runProgram('osmium', ['sort', oplPath, '--output', extractPath]);
  buildTiles(extractPath, pmtilesPath, { isQuiet: true });
  const listDistinct = values => [...new Set(values)].sort();
  const expectedFeatures = CASES.flatMap(([, , features]) => features);
  assert.deepEqual(listDistinct(await describeFeatures(pmtilesPath)), listDistinct(expectedFeatures));
  console.log(`The tile profile passes ${CASES.length} cases`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'baravik-tiles-'));
checkProfile(temporaryDirectory)
  .catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, { recursive: true }));
