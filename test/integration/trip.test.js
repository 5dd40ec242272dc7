import { selectMapSheet } from 'redux-modules/map';
import { selectMessage } from 'redux-modules/messages';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { loadTrackList, selectTrackList } from 'redux-modules/tracks';
import { loadTrip, openTrip, saveTrip } from 'redux-modules/trip';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { createFind, readStoredFind } from '../support/finds';
import { createAttachment, createTrack } from '../support/records';
import { offsetPosition } from '../support/routes';
import { installProtection } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

let app;

const listWeights = () =>
  app.database.execute('SELECT weightGrams FROM visible_finds ORDER BY 1').map(row => row.weightGrams);

/** Saves and opens `track` with a find at its start for each of `findFields`. Resolves to its id. */
async function openSavedTrip(findFields, track = createTrack(SAMPLE_POSITIONS.clear)) {
  const finds = findFields.map(fields =>
    createFind({ ...SAMPLE_POSITIONS.clear, weightGrams: null, trackId: track.id, ...fields })
  );
  await app.journal.saveRecords({ tracks: [track], finds });
  await app.store.dispatch(openTrip(track.id));
  return track.id;
}

beforeEach(async () => {
  app = await createTestDevice().launchApp();
});

describe('a trip', () => {
  it("shares a weight exactly among a species' unweighed finds, keeps their photos, and can undo it", async () => {
    const { dispatch, getState } = app.store;
    const photoFind = { id: 'photo', attachments: [createAttachment('photo', 'pixels')] };
    const trackId = await openSavedTrip([photoFind, {}, {}, { weightGrams: 70 }, { speciesId: 'suillus_luteus' }]);

    await dispatch(saveTrip(trackId, { gramsBySpecies: { boletus_edulis: 1000 } }));
    expect(listWeights()).toEqual([null, 70, 333, 333, 334]);
    expect((await readStoredFind(app, 'photo')).contents).toEqual(['pixels']);
    expect(dispatch(loadTrip(trackId)).speciesTotals).toMatchObject([
      { speciesId: 'boletus_edulis', findCount: 4, weightGrams: 1070, unweighedCount: 0 },
      { speciesId: 'suillus_luteus', unweighedCount: 1 }
    ]);

    await dispatch(selectMessage(getState()).actions[0].action);
    expect(listWeights()).toEqual([null, null, null, null, 70]);
  });

  it('weighs and renames a secret trip, and closes it on a lock', async () => {
    const { dispatch, getState } = app.store;
    await installProtection(app);
    const trackId = await openSavedTrip([{ isSecret: true }, {}]);
    await dispatch(saveTrip(trackId, { name: 'Renamed', gramsBySpecies: { boletus_edulis: 500 } }));
    expect(selectMapSheet(getState())).toEqual({ type: 'trip', trackId });

    dispatch(lockSecrets());
    expect(selectMapSheet(getState())).toBeNull();
    expect(await dispatch(openTrip(trackId))).toBe(false);

    await dispatch(unlockWithBiometrics());
    expect(dispatch(loadTrip(trackId))).toMatchObject({ track: { name: 'Renamed' }, totals: { weightGrams: 500 } });
  });

  it("counts a secret find in an ordinary track's row only while unlocked", async () => {
    const { dispatch, getState } = app.store;
    await installProtection(app);
    await openSavedTrip([{}, { isSecret: true, ...offsetPosition(SAMPLE_POSITIONS.clear, { eastM: 500 }) }]);
    dispatch(loadTrackList());
    expect(selectTrackList(getState())).toMatchObject([{ findCount: 2 }]);
    dispatch(lockSecrets());
    expect(selectTrackList(getState())).toMatchObject([{ findCount: 1 }]);
  });

  it.each([
    ['clear', [], 'clear'],
    ['abroad', [], 'noData'],
    ['high', [], 'high'],
    ['clear', [SAMPLE_POSITIONS.elevated], 'elevated']
  ])('reports the highest level of a track resumed at the %s position with finds %j', async (name, finds, expected) => {
    const track = createTrack(SAMPLE_POSITIONS.clear);
    Object.assign(track.points.at(-1), SAMPLE_POSITIONS[name], { segment: 1 });
    expect(app.store.dispatch(loadTrip(await openSavedTrip(finds, track))).zoneStatus).toBe(expected);
  });
});
