import { selectIsLocked, selectIsPasscodeMissing } from 'redux-modules/secrets';
import { changePasscode, disableProtection, setBiometricsEnabled } from 'redux-modules/secrets/protection';
import { confirmRecoveryCode, issueRecoveryCode } from 'redux-modules/secrets/recovery-code';
import { lockSecrets } from 'redux-modules/secrets/session';
import {
  checkPasscodeSlot,
  unlockWithBiometrics,
  unlockWithPasscode,
  unlockWithRecoveryCode
} from 'redux-modules/secrets/unlock';
import { countUnreadableRecords, deleteDamagedRecords } from 'redux-modules/secrets/unreadable-records';
import { VaultClosedError } from 'storage/secrets/vault';
import { saveNewFind } from '../support/finds';
import { backgroundAndReturn, installProtection, PASSCODE, protectSecrets, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

let device;
let app;
let findId;

const dispatch = action => app.store.dispatch(action);
const selectState = selector => selector(app.store.getState());
const listVisibleFinds = () => app.database.execute('SELECT id FROM visible_finds');

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  app = await device.launchApp();
  await installProtection(app);
  findId = await saveNewFind(app, { isSecret: true });
  dispatch(lockSecrets());
});

afterEach(() => jest.useRealTimers());

describe('unlock', () => {
  it('ends after 5 minutes, whatever the wall clock does, and on background', async () => {
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
    app.platform.clock.advanceWallTime(-86400000);
    await jest.advanceTimersByTimeAsync(5 * 60000 - 1);
    expect(listVisibleFinds()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(listVisibleFinds()).toEqual([]);
    await expect(app.journal.runWithPrivateKey(() => {})).rejects.toBeInstanceOf(VaultClosedError);
    await dispatch(unlockWithBiometrics());
    backgroundAndReturn(app);
    expect(selectState(selectIsLocked)).toBe(true);
  });

  it.each([
    ['passcode', unlockWithPasscode(PASSCODE)],
    ['recovery code', unlockWithRecoveryCode(RECOVERY_CODE)]
  ])('stays locked when the app is backgrounded and returns during the %s check', async (credential, thunk) => {
    const attempt = dispatch(thunk);
    backgroundAndReturn(app);
    expect(await attempt).toBe('cancelled');
    await expect(app.journal.runWithPrivateKey(() => {})).rejects.toBeInstanceOf(VaultClosedError);
  });

  it('locks out for 30 s, across a kill during the third check and a changed wall clock', async () => {
    await dispatch(unlockWithPasscode('0000'));
    await dispatch(unlockWithPasscode('0000'));
    const thirdAttempt = dispatch(unlockWithPasscode('0000')).catch(() => null);
    app = await device.launchApp();
    await thirdAttempt;
    app.platform.clock.advanceWallTime(86400000);
    await jest.advanceTimersByTimeAsync(29999);
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('lockedOut');
    await jest.advanceTimersByTimeAsync(1);
    app = await device.launchApp();
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
  });

  it('does not check a passcode whose attempt cannot be stored', async () => {
    app.platform.faults.setFaultSelector(() => 'diskFull');
    await expect(dispatch(unlockWithPasscode(PASSCODE))).rejects.toThrow('disk is full');
    expect(selectState(selectIsLocked)).toBe(true);
  });

  it('accepts the passcode after a failed keychain read', async () => {
    app.platform.keychain.getItem = () => Promise.reject(new Error('Keystore operation failed'));
    await dispatch(checkPasscodeSlot());
    expect(selectState(selectIsPasscodeMissing)).toBe(false);
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
  });

  it('falls back to the passcode after each kind of biometric failure', async () => {
    const expectedResults = {
      cancelled: 'cancelled',
      lockedOut: 'biometricsUnavailable',
      unenrolled: 'biometricsInvalidated',
      invalidated: 'biometricsInvalidated'
    };
    for (const [biometrics, expectedResult] of Object.entries(expectedResults)) {
      device.deviceState.set('biometrics', biometrics);
      expect(await dispatch(unlockWithBiometrics())).toBe(expectedResult);
      expect(selectState(selectIsLocked)).toBe(true);
    }
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
  });
});

describe('protection', () => {
  it('notices a lost keychain at launch and recovers with the recovery code', async () => {
    device.deviceState.set('keychain', {});
    app = await device.launchApp();
    expect(selectState(selectIsPasscodeMissing)).toBe(true);
    expect(await dispatch(unlockWithRecoveryCode('1234'))).toBe('wrongRecoveryLength');
    expect(await dispatch(unlockWithRecoveryCode('1'.repeat(32)))).toBe('wrongRecoveryCode');
    expect(await dispatch(unlockWithRecoveryCode(RECOVERY_CODE.replace(/..../g, '$& ')))).toBe('unlocked');
    await dispatch(changePasscode('135790'));
    await dispatch(issueRecoveryCode('7'.repeat(32)));
    await dispatch(confirmRecoveryCode());
    app = await device.launchApp();
    expect(await dispatch(unlockWithRecoveryCode(RECOVERY_CODE))).toBe('wrongRecoveryCode');
    expect(await dispatch(unlockWithPasscode('135790'))).toBe('unlocked');
    expect(listVisibleFinds()).toMatchObject([{ id: findId }]);
  });

  it('refuses every change and deletion while locked', async () => {
    for (const thunk of [
      disableProtection(),
      changePasscode('1111'),
      issueRecoveryCode('7'.repeat(32)),
      confirmRecoveryCode(),
      setBiometricsEnabled(false)
    ]) {
      await expect(dispatch(thunk)).rejects.toBeInstanceOf(VaultClosedError);
    }
    await expect(app.journal.deleteFind(findId)).rejects.toBeInstanceOf(VaultClosedError);
    await expect(protectSecrets(app, { passcode: '1111' })).rejects.toThrow('already on');
    expect(await dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
  });

  it('clears stale keychain entries only when the database holds no public key', async () => {
    const keychain = device.deviceState.get('keychain');
    await device.launchApp();
    expect(device.deviceState.get('keychain')).toEqual(keychain);
    const reinstalledDevice = createTestDevice();
    reinstalledDevice.deviceState.set('keychain', keychain);
    await reinstalledDevice.launchApp();
    expect(reinstalledDevice.deviceState.get('keychain')).toEqual({});
  });

  it('reports a damaged ciphertext without blocking the others or turning protection off', async () => {
    const intactFindId = await saveNewFind(app, { isSecret: true });
    app.database.execute('UPDATE documents SET content = substr(content, 1, 60) WHERE id = ?', [findId]);
    await dispatch(unlockWithBiometrics());
    expect(dispatch(countUnreadableRecords())).toEqual({ damagedCount: 1, newerCount: 0 });
    await dispatch(disableProtection());
    app = await device.launchApp();
    expect(listVisibleFinds()).toMatchObject([{ id: intactFindId }]);
    expect(dispatch(countUnreadableRecords())).toEqual({ damagedCount: 1, newerCount: 0 });
    await dispatch(deleteDamagedRecords());
    expect(app.database.execute('SELECT id FROM documents')).toEqual([{ id: intactFindId }]);
  });
});
