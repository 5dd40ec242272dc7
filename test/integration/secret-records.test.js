import { SIGNAL_OUTAGE_TIMEOUT_MS } from 'listeners/secrets/stale-position';
import { selectDraft } from 'redux-modules/find-editor';
import { discardDraft, editDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { selectLastPosition } from 'redux-modules/location';
import { selectViewport, viewportChanged } from 'redux-modules/map';
import { disableProtection } from 'redux-modules/secrets/protection';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { VaultClosedError } from 'storage/secrets/vault';
import { readWaypoint } from 'storage/waypoints';
import { createFind, openNewFind, openSavedFind } from '../support/finds';
import { describeJournal } from '../support/journal-contents';
import { expectJournalIntegrity } from '../support/journal-integrity';
import { createTrack, createVoiceWaypoint } from '../support/records';
import { offsetPosition } from '../support/routes';
import { backgroundAndReturn, installProtection, readDiskBytes, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { saveVoiceWaypoint } from '../support/voice-waypoints';

const SECRET_POSITION = { lat: 54.3, lon: 26.9 };

let device;
let app;

const moveEast = (eastM, northM = 0) => offsetPosition(SECRET_POSITION, { eastM, northM });
const lockJournal = () => app.store.dispatch(lockSecrets());
const unlockJournal = () => app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE));
const saveSecretFind = (position = SECRET_POSITION) =>
  app.journal.saveFind(createFind({ ...position, isSecret: true }));
const listPlaintext = (...texts) => texts.filter(text => readDiskBytes(device).includes(text));

/** Saves a track whose one edge passes `eastM` from the secret position, and an unlinked waypoint there. */
async function saveNeighbours(eastM) {
  const track = createTrack(moveEast(eastM, -500), { lengthM: 1000, spacingM: 1000, name: `track-${eastM}` });
  const waypoint = createVoiceWaypoint(moveEast(eastM), { content: `voice-${eastM}` });
  await app.journal.saveRecords({ tracks: [track], waypoints: [waypoint] });
  return { track, waypoint };
}

beforeEach(async () => {
  device = createTestDevice();
  app = await device.launchApp();
  await installProtection(app);
});

afterEach(() => jest.useRealTimers());

describe('tracks and waypoints within 100 m of a secret find', () => {
  it.each(['before', 'after'])('are encrypted while locked when they were made %s it', async order => {
    const steps = [() => saveNeighbours(98), () => saveNeighbours(102), saveSecretFind];
    for (const runStep of order === 'before' ? steps : steps.reverse()) {
      app = await device.launchApp();
      await runStep();
    }
    expect(listPlaintext('track-98', 'voice-98', 'track-102', 'voice-102')).toEqual(['track-102', 'voice-102']);
    expect(await describeJournal(app)).toEqual({
      finds: [],
      tracks: ['track-102: 2 points'],
      waypoints: ['voice, voice-102']
    });
    await unlockJournal();
    expect((await describeJournal(app)).waypoints).toEqual(['voice, voice-102', 'voice, voice-98']);
    await expectJournalIntegrity(app);
  });

  it.each([
    ['is deleted', find => app.journal.deleteFind(find.id)],
    ['becomes ordinary', find => app.journal.saveFind({ ...find, isSecret: false })],
    ['is moved away', find => app.journal.saveFind({ ...find, ...moveEast(5000) })]
  ])('become ordinary, unchanged, when the last such find %s', async (description, changeFind) => {
    const { track } = await saveNeighbours(50);
    const readRows = () =>
      ['tracks', 'track_points', 'waypoints'].map(table => app.database.execute(`SELECT * FROM ${table}`));
    const expectedRows = readRows();
    const { id } = await app.journal.saveFind(createFind({ ...moveEast(50, 400), trackId: track.id }));
    const finds = [await saveSecretFind(), await saveSecretFind(moveEast(60, 30))];
    await changeFind(finds[0]);
    expect(listPlaintext('track-50', 'voice-50')).toEqual([]);
    await changeFind(finds[1]);
    expect(listPlaintext('track-50', 'voice-50')).toHaveLength(2);
    expect(readRows()).toEqual(expectedRows);
    expect(app.database.queryRow('SELECT trackId FROM finds WHERE id = ?', [id]).trackId).toBe(track.id);
    await expectJournalIntegrity(app);
  });

  it('follow protection off and on', async () => {
    await saveNeighbours(50);
    await saveSecretFind();
    await app.store.dispatch(disableProtection());
    expect(listPlaintext('track-50', 'voice-50')).toHaveLength(2);
    await installProtection(app);
    expect(listPlaintext('track-50', 'voice-50')).toEqual([]);
    await expectJournalIntegrity(app);
  });

  it('cannot be deleted while locked, directly or with a visible track', async () => {
    const { track, waypoint } = await saveNeighbours(50);
    const visibleTrack = createTrack(moveEast(300));
    const linkedWaypoint = createVoiceWaypoint(SECRET_POSITION, { trackId: visibleTrack.id });
    await app.journal.saveRecords({ tracks: [visibleTrack], waypoints: [linkedWaypoint] });
    await saveSecretFind();
    lockJournal();
    await expect(app.journal.deleteTrack(track.id)).rejects.toBeInstanceOf(VaultClosedError);
    await expect(app.journal.deleteWaypoint(waypoint.id)).rejects.toBeInstanceOf(VaultClosedError);
    await app.journal.deleteTrack(visibleTrack.id);
    await unlockJournal();
    expect(await describeJournal(app)).toMatchObject({
      tracks: ['track-50: 2 points'],
      waypoints: ['voice, audio', 'voice, voice-50']
    });
  });

  it('include a hidden mark, which the next unlock dismisses for the find made from it', async () => {
    await saveSecretFind();
    const mark = await app.journal.saveWaypoint({ id: 'mark', kind: 'promising', createdAt: 0, ...SECRET_POSITION });
    lockJournal();
    await app.journal.saveFind(createFind({ ...SECRET_POSITION, isSecret: true, markId: mark.id }));
    await unlockJournal();
    expect(readWaypoint(app.database, mark.id)).toMatchObject({ dismissed: 1, isSecret: 1 });
  });
});

describe('while locked', () => {
  beforeEach(async () => {
    await saveSecretFind();
    lockJournal();
  });

  it('treats everything new as secret without the device key, until the next unlock', async () => {
    device.deviceState.set('keychain', {});
    app = await device.launchApp();
    for (const eastM of [50, 500]) {
      await saveNeighbours(eastM);
      await app.journal.saveFind(createFind({ ...moveEast(eastM), notes: `find-${eastM}.` }));
    }
    expect(await describeJournal(app)).toEqual({ finds: [], tracks: [], waypoints: [] });
    await unlockJournal();
    app = await device.launchApp();
    expect(await describeJournal(app)).toEqual({
      finds: ['find-500.'],
      tracks: ['track-500: 2 points'],
      waypoints: ['voice, voice-500']
    });
    expect(app.journal.areSecretPositionsKnown()).toBe(true);
  });

  it('reveals nothing about a pressed point, and encrypts its waypoint at the next unlock', async () => {
    app.platform.location.jumpTo(moveEast(3000));
    await saveVoiceWaypoint(app, SECRET_POSITION, 'pressed-voice');
    openNewFind(app, SECRET_POSITION);
    expect(selectDraft(app.store.getState())).toMatchObject({ isSecret: false, isAtSecretPosition: false });
    // 127 m away, so the waypoint is within the bounds of this find and outside its radius.
    await saveSecretFind(moveEast(90, 90));
    expect(listPlaintext('pressed-voice')).toHaveLength(1);
    await unlockJournal();
    expect(listPlaintext('pressed-voice')).toEqual([]);
  });

  it('encrypts a track that passes a secret draft, until the draft is discarded', async () => {
    const findId = openNewFind(app, moveEast(2000));
    app.store.dispatch(editDraft({ isSecret: true }));
    await app.store.dispatch(persistDraft());
    app = await device.launchApp();
    await saveNeighbours(2000);
    await unlockJournal();
    expect(listPlaintext('track-2000', 'voice-2000')).toEqual([]);
    await openSavedFind(app, findId);
    await app.store.dispatch(discardDraft());
    await unlockJournal();
    expect(listPlaintext('track-2000', 'voice-2000')).toHaveLength(2);
  });

  it('makes a find secret by default where the phone stands at a secret find', () => {
    app.platform.location.jumpTo(moveEast(60));
    openNewFind(app, moveEast(60));
    expect(selectDraft(app.store.getState()).isSecret).toBe(true);
  });

  it.each([
    ['the app goes to the background', () => backgroundAndReturn(app)],
    ['the signal stays lost', () => jest.advanceTimersByTimeAsync(SIGNAL_OUTAGE_TIMEOUT_MS + 40000)]
  ])('drops a position and a camera at a secret find, and no other, when %s', async (description, outdatePosition) => {
    jest.useFakeTimers();
    app = await device.launchApp();
    for (const eastM of [3000, 60]) {
      await jest.advanceTimersByTimeAsync(0);
      const { lat, lon } = moveEast(eastM);
      app.platform.location.jumpTo({ lat, lon });
      app.store.dispatch(viewportChanged({ center: [lon, lat], zoom: 16, bounds: [lon, lat, lon, lat] }));
      expect(selectLastPosition(app.store.getState())).not.toBeNull();
      await outdatePosition();
      const remains = [selectLastPosition, selectViewport].filter(select => select(app.store.getState()));
      expect(remains).toHaveLength(eastM === 60 ? 0 : 2);
    }
  });
});
