import { readRecording } from '../../../dev/simulation/read-recording';

const EXPECTED_ROUTE = [
  { elapsedSec: 0, lat: 53.9, lon: 27.5, accuracyM: 10 },
  { elapsedSec: 2.5, lat: 53.91, lon: 27.51, accuracyM: 10 }
];

const createGpx = (...segments) =>
  `<?xml version="1.0"?><gpx><trk>${segments.map(points => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;
const FIRST_POINT = '<trkpt lat="53.9" lon="27.5"><time>2026-09-12T06:00:00Z</time></trkpt>';
const SECOND_POINT = '<trkpt lat="53,91" lon="27.51"><time>2026-09-12T09:00:02.5+03:00</time></trkpt>';

describe('readRecording', () => {
  it.each([
    ['plain CSV', 'elapsed_s,lat,lon,accuracy_m\n0,53.9,27.5,10\n2.5,53.91,27.51,10\n'],
    [
      'a spreadsheet export',
      '\uFEFFMy walk\r\n\r\nLongitude;Latitude;Elapsed (s)\r\n27,5;53,9;1 000\r\n;;\r\n27,51;53,91;1 002,5'
    ],
    [
      'CSV with ISO times',
      'time,lat,lon,accuracy\n2026-09-12T06:00:00Z,53.9,27.5,\n2026-09-12T06:00:02.5Z,53.91,27.51,'
    ],
    ['GPX', `\uFEFF${createGpx(FIRST_POINT + SECOND_POINT)}`]
  ])('reads %s', (name, text) => {
    expect(readRecording(text)).toEqual(EXPECTED_ROUTE);
  });

  it('reads speed_mps where a row has it', () => {
    const route = readRecording('elapsed_s,lat,lon,speed_mps\n0,53.9,27.5,0.4\n2.5,53.91,27.51,');
    expect(route).toEqual([{ ...EXPECTED_ROUTE[0], speedMps: 0.4 }, EXPECTED_ROUTE[1]]);
  });

  it('reads every GPX segment', () => {
    const points = FIRST_POINT + SECOND_POINT;
    const route = readRecording(createGpx(points, points.replaceAll('09-12', '09-13')));
    expect(route.map(fix => fix.elapsedSec)).toEqual([0, 2.5, 86400, 86402.5]);
  });

  it.each([
    ['', 'expected GPX, or CSV with the header'],
    ['elapsed_s,lat,lon\n', 'no track points'],
    ['elapsed_s,lat,lon\n0,53.9,27.5\n\n2,93.9,27.5', 'line 4: lat must be a number in -90..90, got "93.9"'],
    ['elapsed_s,lat,lon\n0,53.9,', 'line 2: lon must be a number'],
    ['elapsed_s,lat,lon\n0,53,9,27,5', 'line 2: expected 3 values, got 5'],
    ['elapsed_s,lat,lon\n4,53.9,27.5\n2,53.9,27.5\n0,53.9,27.5', 'must be in time order'],
    ['time,lat,lon\n01/02/2026 10:00,53.9,27.5', 'line 2: time must be ISO 8601'],
    [createGpx(`${FIRST_POINT}<trkpt lat="53.9" lon="27.5"/>`), 'point 2: time must be ISO 8601'],
    [createGpx('<trkpt lat="53.9" lon="27.5"/>'.repeat(2)), 'each <trkpt> needs a <time>'],
    [createGpx(FIRST_POINT).slice(0, -9), 'not well-formed']
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => readRecording(text)).toThrow(expectedMessage);
  });
});
