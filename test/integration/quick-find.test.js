import { selectDraft } from 'redux-modules/find-editor';
import { editDraft } from 'redux-modules/find-editor/draft';
import { addFindFromMark } from 'redux-modules/find-editor/open-editor';
import { saveDraft } from 'redux-modules/find-editor/save';
import { listSpeciesChoices } from 'redux-modules/find-editor/species';
import { selectMessage } from 'redux-modules/messages';
import { listSameAgainChoices, saveQuickFind } from 'redux-modules/quick-find';
import { selectActiveTrack, startRecording } from 'redux-modules/recording';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { readWaypoint } from 'storage/waypoints';
import { createFind, saveNewFind, waitForEditor } from '../support/finds';
import { createTrack } from '../support/records';
import { offsetPosition } from '../support/routes';
import { installProtection } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { TRACK_START } from '../support/tracks';

const [CEP, CHANTERELLE, BLEWIT, MOREL] = [
  'boletus_edulis',
  'cantharellus_cibarius',
  'lepista_nuda',
  'morchella_esculenta'
];

let device;
let app;

const dispatch = action => app.store.dispatch(action);
const listChoices = () => dispatch(listSameAgainChoices());
const readLastFind = () => app.database.queryRow('SELECT * FROM visible_finds ORDER BY foundAt DESC');

function moveNorth(northM) {
  const position = offsetPosition(TRACK_START, { northM });
  app.platform.location.jumpTo(position);
  return position;
}

const saveFindAt = (northM, fields) => saveNewFind(app, { position: moveNorth(northM), ...fields });

beforeEach(async () => {
  device = createTestDevice();
  app = await device.launchApp();
});

describe('Same again', () => {
  it('saves at the current position on the unfinished track, vibrates, and can be edited or undone', async () => {
    dispatch(startRecording());
    await saveFindAt(0, { speciesId: BLEWIT, scannerConfidence: 0.4, texts: { weight: '300' } });
    const { lat } = moveNorth(50);
    expect(await dispatch(saveQuickFind(listChoices()[0]))).toBe(true);
    const trackId = selectActiveTrack(app.store.getState()).id;
    expect(readLastFind()).toMatchObject({
      speciesId: BLEWIT,
      scannerConfidence: 0.4,
      weightGrams: null,
      trackId,
      lat: expect.closeTo(lat, 4)
    });
    expect(device.deviceState.get('lastVibration')).toBe('confirmation');
    const [undo, edit] = selectMessage(app.store.getState()).actions;
    dispatch(edit.action);
    await waitForEditor(app);
    expect(selectDraft(app.store.getState()).id).toBe(readLastFind().id);
    await dispatch(undo.action);
    expect(readLastFind().weightGrams).toBe(300);
  });

  it("offers this walk's last three species in a stable order, and none of yesterday's", async () => {
    for (const [index, speciesId] of [MOREL, CEP, CHANTERELLE, BLEWIT, CEP].entries()) {
      await saveFindAt(index, { speciesId });
    }
    expect(listChoices().map(choice => choice.speciesId)).toEqual([CEP, CHANTERELLE, BLEWIT]);
    app.platform.clock.advanceWallTime(86400000);
    expect(listChoices()).toEqual([]);
  });

  it('saves nothing without a trusted position', async () => {
    expect(await dispatch(saveQuickFind({ speciesId: CEP }))).toBe(false);
    expect(readLastFind()).toBeNull();
  });

  it('stays secret after a secret find, also locked and after a kill, without naming a species that is only secret', async () => {
    await installProtection(app);
    await saveFindAt(0, { speciesId: CEP });
    await saveFindAt(300, { speciesId: MOREL, isSecret: true });
    await saveFindAt(310, { speciesId: CEP, isSecret: true });
    app = await device.launchApp();
    expect(JSON.stringify(listChoices())).not.toContain(MOREL);
    for (const [index, choice] of listChoices().entries()) {
      moveNorth(1000 * (index + 1));
      await dispatch(saveQuickFind(choice));
    }
    expect(JSON.stringify(selectMessage(app.store.getState()))).not.toMatch(/morel/i);
    await dispatch(unlockWithBiometrics());
    expect(app.database.execute('SELECT speciesId, isSecret FROM visible_finds ORDER BY foundAt').slice(3)).toEqual([
      { speciesId: CEP, isSecret: 1 },
      { speciesId: MOREL, isSecret: 1 }
    ]);
  });
});

describe('a new find in the editor', () => {
  it('has six species that keep their order during a walk, and follow the journal afterwards', async () => {
    const initialChoices = dispatch(listSpeciesChoices());
    expect(initialChoices).toHaveLength(6);
    await saveFindAt(0, { speciesId: MOREL });
    expect(dispatch(listSpeciesChoices())).toEqual(initialChoices);
    app.platform.clock.advanceWallTime(86400000);
    expect(dispatch(listSpeciesChoices())).toMatchObject([{ speciesId: MOREL }, ...initialChoices.slice(0, 5)]);
  });

  it('does not belong to an unfinished track that is over 100 m away', async () => {
    dispatch(startRecording());
    moveNorth(0);
    await saveNewFind(app, { position: offsetPosition(TRACK_START, { eastM: 150 }) });
    expect(readLastFind().trackId).toBeNull();
  });

  it("takes a mark's time and track, and dismisses it across a kill", async () => {
    const track = createTrack(TRACK_START);
    await app.journal.saveRecords({ tracks: [track] });
    const createdAt = createFind().foundAt - 86400000;
    const mark = await app.journal.saveWaypoint({
      id: 'mark',
      kind: 'promising',
      trackId: track.id,
      createdAt,
      ...TRACK_START
    });
    dispatch(addFindFromMark(mark));
    await app.journal.runExclusive(() => {});
    app = await device.launchApp();
    await waitForEditor(app);
    dispatch(editDraft({ speciesId: CEP }));
    await dispatch(saveDraft());
    expect(readLastFind()).toMatchObject({ foundAt: createdAt, trackId: track.id, ...TRACK_START });
    expect(readWaypoint(app.database, mark.id).dismissed).toBe(1);
  });
});
