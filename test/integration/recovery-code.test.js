import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { formatRecoveryCode } from 'helpers/secrets/recovery-code';
import { startRecording } from 'redux-modules/recording';
import { selectIsRecoveryCodePending } from 'redux-modules/secrets';
import { issueRecoveryCode, loadPendingRecoveryCode } from 'redux-modules/secrets/recovery-code';
import { unlockWithBiometrics, unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, installProtection, readDiskBytes, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const NEW_CODE = '11112222333344445555666677778888';

let device;
let app;

const findShownCode = () => screen.findByText(formatRecoveryCode(NEW_CODE), {}, { timeout: 20000 });

beforeEach(async () => {
  device = createTestDevice();
  app = await renderApp(device);
  await runStep(() => installProtection(app));
  await runStep(() => app.store.dispatch(issueRecoveryCode(NEW_CODE)));
  await runStep(() => void app.router.pushScreen(SCREENS.recoveryCode));
  await findShownCode();
});

describe('a new recovery code', () => {
  it('stays the same across Back and a lock, and replaces the old one when it is confirmed', async () => {
    expect(device.deviceState.get('isKeptAwake')).toBe(true);
    await pressText('I have written it down');
    await runStep(() => app.pressHardwareBack());
    await findShownCode();
    await runStep(() => backgroundAndReturn(app));
    expect(screen.queryByTestId('recovery-code')).toBeNull();
    await runStep(() => app.store.dispatch(unlockWithBiometrics()));
    await findShownCode();

    await pressText('I have written it down');
    await runStep(() => fireEvent.changeText(screen.getByLabelText('Last 8 digits'), '77778888'));
    expect(screen.getByDisplayValue('7777 8888')).toBeTruthy();
    await pressText('Continue');
    app = await device.launchApp();
    expect(selectIsRecoveryCodePending(app.store.getState())).toBe(false);
    expect(await app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE))).toBe('wrongRecoveryCode');
    expect(await app.store.dispatch(unlockWithRecoveryCode(NEW_CODE))).toBe('unlocked');
    expect(await app.store.dispatch(loadPendingRecoveryCode())).toBeNull();
  });

  it('can be put off during a recording; after a kill it works beside the old one and is not replaced', async () => {
    expect(screen.queryByText('Write it down at home')).toBeNull();
    await runStep(() => app.store.dispatch(startRecording()));
    await pressText('Write it down at home');
    await runStep(() => app.router.selectTab(SCREENS.finds));
    expect(screen.getByText('You have not written down your recovery code yet.')).toBeTruthy();
    expect(readDiskBytes(device).includes(NEW_CODE)).toBe(false);

    app = await device.launchApp();
    for (const code of [RECOVERY_CODE, NEW_CODE]) {
      expect(await app.store.dispatch(unlockWithRecoveryCode(code))).toBe('unlocked');
    }
    await app.store.dispatch(issueRecoveryCode('9'.repeat(32)));
    expect(await app.store.dispatch(loadPendingRecoveryCode())).toBe(NEW_CODE);
  });
});
