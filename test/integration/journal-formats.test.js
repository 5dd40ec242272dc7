import { loadPendingRecoveryCode } from 'redux-modules/secrets/recovery-code';
import { unlockWithBiometrics, unlockWithPasscode, unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { describeJournal, readAttachmentTexts } from '../support/journal-contents';
import { expectJournalIntegrity } from '../support/journal-integrity';
import { createFormat2Device, FORMAT_1_BACKUP_PATH, PENDING_RECOVERY_CODE } from '../support/released-journal';
import { offsetPosition } from '../support/routes';
import { PASSCODE, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { restoreFile } from '../support/transfer';

const SECRET_POSITION = { lat: 54.30269796109117, lon: 26.9 };
const LAST_SECRET_POINT = { seq: 50, ...SECRET_POSITION, accuracyM: 8, t: 1789366183000, segment: 0, isAfterGap: 0 };

async function expectAllRecords(app) {
  expect(await describeJournal(app)).toEqual({
    finds: ['SECRET cep, SECRET photo, SECRET voice', 'ordinary, ordinary photo, ordinary voice'],
    tracks: ['Ordinary walk: 34 points', 'SECRET walk: 51 points'],
    waypoints: ['voice, SECRET waypoint', 'voice, ordinary waypoint']
  });
  const find = app.database.queryRow('SELECT * FROM visible_finds WHERE isSecret');
  expect(find).toMatchObject({ ...SECRET_POSITION, speciesId: 'boletus_edulis' });
  expect((await app.journal.readTrackPoints(find.trackId)).at(-1)).toEqual(LAST_SECRET_POINT);
  await expectJournalIntegrity(app);
}

describe('a journal of format 2', () => {
  it.each([
    ['passcode', unlockWithPasscode(PASSCODE)],
    ['biometric', unlockWithBiometrics()],
    ['recovery', unlockWithRecoveryCode(RECOVERY_CODE)],
    ['pending recovery', unlockWithRecoveryCode(PENDING_RECOVERY_CODE)]
  ])('opens whole through its %s slot', async (slotName, unlockThunk) => {
    const app = await createFormat2Device().launchApp();
    const { drafts } = app.journal;
    expect(await app.store.dispatch(unlockThunk)).toBe('unlocked');
    await expectAllRecords(app);
    const draft = await drafts.loadDraft(drafts.listStoredDrafts()[0].findId);
    expect([draft.notes, ...(await readAttachmentTexts(app, draft))]).toEqual(['SECRET draft', 'SECRET draft photo']);
    expect(await app.store.dispatch(loadPendingRecoveryCode())).toBe(PENDING_RECOVERY_CODE);
  });

  it('reads its secret positions with the device key while locked', async () => {
    const { journal } = await createFormat2Device().launchApp();
    const isNearFind = eastM => journal.isNearSecretFind([offsetPosition(SECRET_POSITION, { eastM })]);
    expect([journal.isLocked(), isNearFind(90), isNearFind(110)]).toEqual([true, true, false]);
  });
});

it.each([
  ['confirmed', RECOVERY_CODE],
  ['pending', PENDING_RECOVERY_CODE]
])('restores a backup of format 1 whole with its %s recovery code', async (codeName, recoveryCode) => {
  const app = await createTestDevice().launchApp();
  await restoreFile(app, FORMAT_1_BACKUP_PATH, { recoveryCode });
  await expectAllRecords(app);
});
