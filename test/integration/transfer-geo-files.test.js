import fs from 'node:fs';
import { selectCurrentReading, selectGuidanceStatus, startReturn } from 'redux-modules/guidance';
import { saveExport } from 'redux-modules/transfer/geo-files';
import { readFind } from 'storage/finds/find-repository';
import { listJournal } from '../../tools/journal/list-journal';
import { createFind } from '../support/finds';
import { launchGuidanceApp } from '../support/guidance';
import { createTrack } from '../support/records';
import { createPolyline } from '../support/return-tracks';
import { installProtection, readDiskBytes } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { createZip, importContent, listStagedFiles, saveToHostFile } from '../support/transfer';

const createGpx = body => `<?xml version="1.0"?>\n<gpx version="1.1" creator="test">\n${body}</gpx>`;
const createKml = body => `<kml xmlns:gx="gx"><Document><name>Document</name><Folder>${body}</Folder></Document></kml>`;
const createWaypoint = (children, lat = 53.9) => `<wpt lat="${lat}" lon="26.5">${children}</wpt>`;
const createPlacemark = (children, coordinates = '26.5,53.9') =>
  `<Placemark>${children}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

const CEP_GPX = createGpx(createWaypoint('<name>Белый гриб</name>'));
const CEP_KML = createKml(createPlacemark('<name>Белый гриб</name>'));
const ROUTE = '<rte><rtept lat="53.9" lon="26.5"/><rtept lat="53.901" lon="26.5"/></rte>';

const encodeWindows1251 = text =>
  Buffer.from([...text].map(letter => letter.charCodeAt(0) - (letter >= 'А' ? 0x350 : 0)));

let device;
let app;

beforeEach(async () => {
  device = createTestDevice();
  app = await device.launchApp();
});

afterEach(() => jest.useRealTimers());

const listFinds = () => app.database.execute('SELECT * FROM visible_finds ORDER BY isSecret, seq');
const exportText = async options => fs.readFileSync(await saveToHostFile(app, saveExport(options)), 'utf8');

describe('import', () => {
  it('reads the same point from each container, encoding and notation', async () => {
    await importContent(app, CEP_GPX);
    for (const content of [
      `\ufeff${CEP_GPX}\0\0`,
      Buffer.from(`\ufeff${CEP_GPX}`, 'utf16le'),
      encodeWindows1251(CEP_GPX.replace('?>', ' encoding="windows-1251"?>')),
      CEP_GPX.replace('53.9', ' 53,9 ').replace('Белый гриб', '<![CDATA[ БЕЛЫЙ  ГРИБ ]]>'),
      CEP_GPX.replace(/<(\/?)(?=\w)/g, '<$1g:'),
      CEP_KML.replace('26.5,53.9', '\n 26.5, 53.9, 0 '),
      createZip({ 'doc.kml': createKml('<NetworkLink/>'), 'files/Грыбы.KML': CEP_KML, '__MACOSX/._doc.kml': 'x' })
    ]) {
      expect(await importContent(app, content)).toMatchObject({ findCount: 0, duplicateCount: 1 });
    }
    expect(listFinds()).toMatchObject([{ speciesId: 'boletus_edulis', lat: 53.9, lon: 26.5 }]);
  });

  it('takes a species only from a whole name or alias', async () => {
    const longName = 'ы'.repeat(90);
    const names = ['porcini', 'Chanterelles', 'Опята у просеки', '', longName, 'Tom & &xxe;'];
    await importContent(app, createGpx(names.map(name => createWaypoint(`<name>${name}</name>`)).join('')));
    expect(listFinds()).toMatchObject([
      { speciesId: 'boletus_edulis' },
      { speciesId: 'cantharellus_cibarius' },
      { speciesId: null, customSpeciesName: 'Опята у просеки' },
      { speciesId: 'unknown' },
      { customSpeciesName: longName.slice(0, 80), notes: longName },
      { customSpeciesName: 'Tom & &xxe;' }
    ]);
  });

  it('converts a description to plain text', async () => {
    const descriptions = [
      '<![CDATA[<style>p {}</style><p>ель &amp; мох<br/>у&nbsp;канавы &#x1F344;</p>]]>',
      'one<br/><b>two</b>',
      '3 &lt; 5 &lt;near&gt;'
    ];
    await importContent(
      app,
      createKml(descriptions.map(text => createPlacemark(`<description>${text}</description>`)))
    );
    expect(listFinds().map(find => find.notes)).toEqual(['ель & мох\nу канавы 🍄', 'one\ntwo', '3 < 5 <near>']);
  });

  it('keeps the segments and times of a track, and skips invalid points and lone ones', async () => {
    const createPoint = (lat, minute) =>
      `<trkpt lat="${lat}" lon="26.5"><time>2024-09-10T10:0${minute}:00+03:00</time></trkpt>`;
    const gpx = createGpx(`${createWaypoint('<time>2024-09-10T07:01:00Z</time>')}${createWaypoint('', '')}
      <trk><name>Walk</name><trkseg>${createPoint(53.9, 0)}${createPoint(100, 1)}${createPoint(53.901, 1)}</trkseg>
      <trkseg>${createPoint(54, 5)}${createPoint(54.001, 6)}</trkseg></trk>
      <trk><trkseg>${createPoint(53, 0)}</trkseg></trk>`);
    expect(await importContent(app, gpx)).toMatchObject({ findCount: 1, trackCount: 1, invalidPointCount: 2 });
    const track = app.database.queryRow('SELECT * FROM tracks');
    expect(track).toMatchObject({ name: 'Walk', startedAt: Date.UTC(2024, 8, 10, 7), durationMs: 120000 });
    expect([Math.round(track.distanceM), listFinds()[0].trackId]).toEqual([222, track.id]);
  });

  it('makes one track of each placemark with lines, and none of a polygon', async () => {
    const line = '<coordinates>26.5,53.9 26.5,53.901</coordinates>';
    const track = '<gx:Track><gx:coord>27 54 0</gx:coord><gx:coord/><gx:coord>27 54.001 0</gx:coord></gx:Track>';
    const geometries = [`<LineString>${line}</LineString>`, track + track, `<LinearRing>${line}</LinearRing>`];
    await importContent(app, createKml(geometries.map(geometry => `<Placemark>${geometry}</Placemark>`)));
    expect((await listJournal(app)).tracks.map(({ pointCount }) => pointCount).sort()).toEqual([2, 4]);
  });

  it('gives Return a route of three points without times', async () => {
    const driver = await launchGuidanceApp();
    const corners = ['0,0', '0,300', '300,300'].flatMap(corner => createPolyline(corner));
    const points = corners.map(({ lat, lon }) => `<rtept lat="${lat}" lon="${lon}"/>`);
    await importContent(driver.app, createGpx(`<rte>${points.join('')}</rte>`));
    await driver.dispatch(startReturn(driver.app.database.queryRow('SELECT id FROM tracks').id));
    driver.walkThrough('200,300 150,300');
    expect(driver.selectValue(selectCurrentReading).distanceM).toBeCloseTo(450, -1.5);
    driver.walkThrough('150,300 0,300 0,0');
    expect([driver.selectValue(selectGuidanceStatus), driver.getVibrationCount()]).toEqual(['arrived', 1]);
  });

  it('skips what an earlier import brought, also after an edit and on another day', async () => {
    const body = createWaypoint('<name>Spot</name>') + ROUTE;
    await importContent(app, createGpx(body));
    const find = readFind(app.database, listFinds()[0].id);
    await app.journal.saveFind({ ...find, customSpeciesName: 'Renamed', updatedAt: find.createdAt + 1 });
    app.platform.clock.advanceWallTime(86400000);
    const counts = await importContent(app, createGpx(body + createWaypoint('<name>Spot</name>', 53.90001)));
    expect(counts).toMatchObject({ findCount: 1, trackCount: 0, duplicateCount: 2 });
  });

  it('encrypts a secret import, and any later point at the same position', async () => {
    await installProtection(app);
    const gpx = createGpx(createWaypoint('<name>SECRET</name>') + ROUTE);
    await importContent(app, gpx, { isSecret: true });
    const counts = await importContent(
      app,
      gpx.replace('<rte>', `${createWaypoint('<name>SECRET</name>', 53.9001)}$&`)
    );
    expect(counts).toMatchObject({ findCount: 1, secretFindCount: 1, duplicateCount: 2 });
    app.journal.lock();
    expect(await listJournal(app)).toEqual({ finds: [], tracks: [], waypoints: [] });
    expect(readDiskBytes(device).includes('SECRET')).toBe(false);
  });

  it('refuses each kind of bad file with its cause, and writes nothing', async () => {
    const oversizedKmz = Buffer.from(createZip({ 'doc.kml': CEP_KML }));
    oversizedKmz.writeUInt32LE(50000001, oversizedKmz.indexOf('PK\x01\x02') + 24);
    const cases = [
      ['notGeoFile', ''],
      ['notGeoFile', 'lat,lon\n53.9,26.5'],
      ['notGeoFile', '<html></html>'],
      ['isBackup', createZip({ 'journal.db': '' })],
      ['noRecords', createGpx(createWaypoint('', 'north'))],
      ['truncatedXml', CEP_GPX.slice(0, -6)],
      ['malformedXml', CEP_GPX.replace('</name>', '')],
      ['wrongEncoding', encodeWindows1251(CEP_GPX)],
      ['damagedArchive', createZip({ 'doc.kml': CEP_KML }).subarray(0, 99)],
      ['tooLarge', oversizedKmz]
    ];
    const codes = [];
    for (const [, content] of cases) {
      codes.push(await importContent(app, content).catch(error => error.code ?? error));
    }
    expect(codes).toEqual(cases.map(([code]) => code));
    expect([listFinds(), listStagedFiles(app)]).toEqual([[], []]);
  });
});

describe('export', () => {
  it('writes text that an import reads back, less the characters that XML forbids', async () => {
    const notes = '<b>3 & 5</b> ]]> &amp; "🍄"\nnext';
    await app.journal.saveRecords({
      finds: [createFind({ notes: `\u0001${notes}\uffff`, lat: 1e-7 })],
      tracks: [createTrack({ lat: 53.9, lon: 26.5 }, { name: 'A & B' })]
    });
    const gpx = await exportText();
    expect(gpx).toContain('lat="0.000000100000"');
    expect(await importContent(app, gpx)).toMatchObject({ duplicateCount: 2 });
    app = await createTestDevice().launchApp();
    await importContent(app, gpx);
    expect(await listJournal(app)).toMatchObject({
      finds: [{ speciesId: 'boletus_edulis', notes }],
      tracks: [{ name: 'A & B', pointCount: 51 }]
    });
  });

  it.each([true, false])('leaves secret finds and their tracks out when isProtected is %s', async isProtected => {
    if (isProtected) {
      await installProtection(app);
    }
    const position = { lat: 54.3, lon: 27.9 };
    const track = createTrack({ lat: 53.9, lon: 26.5 });
    await app.journal.saveRecords({
      finds: [createFind({ ...position, isSecret: true }), createFind({ trackId: track.id }), createFind()],
      tracks: [createTrack(position), track]
    });
    const listElements = async options => (await exportText(options)).match(/<(wpt|trk)\b/g).join('');
    expect(await exportText()).not.toContain('27.9');
    expect(await listElements()).toBe('<wpt<wpt<trk');
    expect(await listElements({ trackId: track.id })).toBe('<wpt<trk');
    expect(await listElements({ areSecretsIncluded: true })).toBe('<wpt<wpt<wpt<trk<trk');
  });
});
