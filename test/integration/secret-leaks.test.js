import { screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { selectDraft } from 'redux-modules/find-editor';
import { addVoiceNote } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
import { readAttachment } from 'redux-modules/find-records';
import { moveCamera, openMapSheet, viewportChanged } from 'redux-modules/map';
import { finishRecording, startRecording } from 'redux-modules/recording';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { openSmsScreen } from 'redux-modules/sms';
import { playVoiceNote } from 'redux-modules/voice-notes';
import { attachPhoto, createPhoto, openNewFind, openSavedFind, readStoredFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createScannablePhoto, openScanner, scanGalleryPhotos } from '../support/scanner';
import { backgroundAndReturn, protectSecrets, readDiskBytes } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';
import { createViewport } from '../support/viewports';
import { saveVoiceWaypoint } from '../support/voice-waypoints';
import { waitForState } from '../support/wait-for-state';

const FIND_POSITION = { lat: 54.30137137, lon: 26.90173173 };
const WAYPOINT_POSITION = { lat: 54.30159159, lon: 26.9018 };
const PHOTO_CONTENT = 'MARKER-PHOTO';

function encodeDouble(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

/** Each marker with the encodings under which it could appear. */
const MARKERS = {
  species: ['MARKER-SPECIES'],
  notes: ['MARKER-NOTES'],
  coordinates: ['54.30137', '26.90173', encodeDouble(FIND_POSITION.lat), encodeDouble(FIND_POSITION.lon)],
  photo: [PHOTO_CONTENT, Buffer.from(PHOTO_CONTENT).toString('base64')],
  voiceNote: ['MARKER-VOICE'],
  track: ['MARKER-TRACK'],
  waypoint: ['54.30159', encodeDouble(WAYPOINT_POSITION.lat)]
};

const SCAN_CONTENT = 'MARKER-SCANNED-JPEG';
const SCAN_PROBABILITIES = { amanita_virosa: 0.737373, amanita_citrina: 0.262627 };

/** The species list is public, so a candidate is recognised by its confidence. */
const SCAN_MARKERS = {
  photo: [SCAN_CONTENT, Buffer.from(SCAN_CONTENT).toString('base64'), JSON.stringify(createPhoto(SCAN_CONTENT).bytes)],
  candidate: ['"74%"', '0.73737'],
  warning: ['deadly-warning']
};

/** Returns the names of the markers found in each place where a secret could leak. */
function searchMarkers(device, app, markers = MARKERS) {
  const contents = {
    renderedTree: JSON.stringify(screen.toJSON(), (key, value) => (key === '_owner' ? undefined : value)),
    mapSources: JSON.stringify(screen.UNSAFE_queryAllByType('GeoJSONSource').map(source => source.props.data)),
    store: JSON.stringify(app.store.getState()),
    disk: readDiskBytes(device),
    widgetSummary: JSON.stringify(device.deviceState.get('widgetSummary'))
  };
  const listMarkerNames = content =>
    Object.keys(markers).filter(name => markers[name].some(marker => Buffer.from(content).includes(marker)));
  return Object.fromEntries(Object.entries(contents).map(([name, content]) => [name, listMarkerNames(content)]));
}

async function pressSave(app) {
  await pressText('Save');
  await runStep(() => app.journal.runExclusive(() => {}));
}

/** Records a track with a marked find and a voice waypoint beside it. */
async function saveMarkedFind(app, isSecret) {
  const { dispatch } = app.store;
  await runStep(() => dispatch(startRecording()));
  await runStep(() => feedSections(app, TRACK_START, { northM: 150, eastM: 90 }));
  await runStep(() => saveVoiceWaypoint(app, WAYPOINT_POSITION, 'waypoint audio'));
  const findId = await runStep(() => openNewFind(app, FIND_POSITION));
  await runStep(async () => {
    dispatch(editDraft({ customSpeciesName: 'MARKER-SPECIES', notes: 'MARKER-NOTES', isSecret }));
    await attachPhoto(app, PHOTO_CONTENT);
    await dispatch(addVoiceNote({ bytes: new Uint8Array(Buffer.from('MARKER-VOICE')), durationSec: 3 }));
  });
  await pressSave(app);
  await runStep(() => dispatch(finishRecording('MARKER-TRACK')));
  await runStep(() => app.journal.runExclusive(() => {}));
  return findId;
}

/** Leaves every screen that can show the find open, one under another, with its voice note playing. */
async function openEveryView(app, findId) {
  const { dispatch, getState } = app.store;
  for (const screenName of [SCREENS.tracks, SCREENS.finds, SCREENS.map]) {
    await runStep(() => app.router.selectTab(screenName));
  }
  await runStep(() => {
    const viewport = createViewport(FIND_POSITION, 16);
    dispatch(moveCamera(viewport));
    dispatch(viewportChanged(viewport));
    dispatch(openMapSheet({ type: 'point', position: FIND_POSITION }));
  });
  await runStep(() => openSavedFind(app, findId));
  await screen.findByTestId('find-photo', {}, { timeout: 20000 });
  const voiceNote = selectDraft(getState()).attachments[1];
  const voiceBytes = await dispatch(readAttachment(findId, voiceNote));
  await runStep(() => dispatch(playVoiceNote(voiceNote.id, async () => voiceBytes)));
  await runStep(() => void dispatch(openSmsScreen({ findId })));
}

/** Locks, then pans the map back to the find, as a borrower might. */
async function lockAndSearch(device, app) {
  await runStep(() => backgroundAndReturn(app));
  await runStep(() => app.journal.runExclusive(() => {}));
  const markersAtLock = searchMarkers(device, app);
  await runStep(() => app.store.dispatch(viewportChanged(createViewport(TRACK_START, 14))));
  return [markersAtLock, searchMarkers(device, app)];
}

describe('marker search', () => {
  let device;
  let app;

  beforeEach(async () => {
    device = createTestDevice();
    app = await renderApp(device);
    await runStep(() => protectSecrets(app));
  });

  it('finds an ordinary find everywhere while locked', async () => {
    await openEveryView(app, await saveMarkedFind(app, false));
    const [, markers] = await lockAndSearch(device, app);
    expect(markers).toEqual({
      renderedTree: ['species', 'notes', 'coordinates', 'track', 'waypoint'],
      mapSources: ['coordinates', 'waypoint'],
      store: ['species', 'notes', 'coordinates', 'track', 'waypoint'],
      disk: Object.keys(MARKERS),
      widgetSummary: ['species']
    });
  });

  it.each(['at once', 'later'])('finds nothing of a find made secret %s, once locked', async timing => {
    const findId = await saveMarkedFind(app, timing === 'at once');
    if (timing === 'later') {
      await runStep(() => openSavedFind(app, findId));
      await runStep(() => app.store.dispatch(editDraft({ isSecret: true })));
      await pressSave(app);
    }
    await openEveryView(app, findId);
    const visibleMarkers = ['species', 'notes', 'coordinates', 'photo', 'track', 'waypoint'];
    expect(searchMarkers(device, app)).toMatchObject({ renderedTree: visibleMarkers, widgetSummary: [] });

    const expectedMarkers = {
      renderedTree: [],
      mapSources: [],
      store: [],
      disk: [],
      widgetSummary: []
    };
    expect(await lockAndSearch(device, app)).toEqual([expectedMarkers, expectedMarkers]);
    expect(app.platform.audio.getPlayingBytes()).toBeNull();

    await runStep(() => app.store.dispatch(unlockWithBiometrics()));
    expect(searchMarkers(device, app).store).toEqual(['species', 'notes', 'coordinates', 'track', 'waypoint']);
  });

  it('finds nothing of a scan while its editor is locked, and keeps the photo for the unlock', async () => {
    const noMarkers = { renderedTree: [], mapSources: [], store: [], disk: [], widgetSummary: [] };
    const searchScanMarkers = () => searchMarkers(device, app, SCAN_MARKERS);
    const findId = await runStep(() => openNewFind(app, FIND_POSITION));
    await runStep(() => app.store.dispatch(editDraft({ speciesId: 'boletus_edulis', isSecret: true })));
    await pressSave(app);
    await runStep(() => openSavedFind(app, findId));
    await openScanner(app);

    // Android's gallery backgrounds the app, so the photo arrives after the lock.
    let resolvePicker;
    device.deviceState.set('scanProbabilities', SCAN_PROBABILITIES);
    await scanGalleryPhotos(app, new Promise(resolve => (resolvePicker = resolve)));
    await runStep(() => backgroundAndReturn(app));
    await runStep(() => resolvePicker([createScannablePhoto(SCAN_CONTENT)]));
    expect(searchScanMarkers()).toEqual(noMarkers);
    expect(screen.UNSAFE_queryByType('CameraPreview')).toBeNull();

    await runStep(() => app.store.dispatch(unlockWithBiometrics()));
    expect(searchScanMarkers()).toEqual({ ...noMarkers, renderedTree: Object.keys(SCAN_MARKERS) });
    await runStep(() => backgroundAndReturn(app));
    expect(searchScanMarkers()).toEqual(noMarkers);
    expect(screen.queryByText(/Destroying angel|Amanita/, { includeHiddenElements: true })).toBeNull();

    await runStep(() => app.store.dispatch(unlockWithBiometrics()));
    await pressText('Confirm');
    await runStep(() => waitForState(app.store, state => selectDraft(state).attachments[0]?.filePath));
    expect(searchScanMarkers()).toMatchObject({ store: ['candidate'], disk: [] });
    await pressSave(app);
    expect(await readStoredFind(app, findId)).toMatchObject({ speciesId: 'amanita_virosa', contents: [SCAN_CONTENT] });
    await runStep(() => backgroundAndReturn(app));
    expect(searchScanMarkers()).toEqual(noMarkers);
  });
});
