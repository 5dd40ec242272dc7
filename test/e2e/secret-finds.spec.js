import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { expect, test } from './support/fixtures';
import { choosePhoto } from './support/photos';
import { completeProtectionSetup, enterPasscode, PASSCODE, protectSecrets } from './support/secrets';

test('acceptance 6: a secret find hides on background and reappears after either kind of unlock', async ({
  app,
  page
}) => {
  await app.launch({ position: SAMPLE_POSITIONS.clear });
  await app.waitForPosition();
  await app.getButton('Add find').click();
  await app.getButton('Unknown mushroom').click();
  await choosePhoto(page, app.getButton('Gallery'));
  const secretSwitch = app.screen.getByRole('switch', { name: 'Secret find' });
  await secretSwitch.click();
  await expect(app.screen.getByText('Choose a passcode')).toBeVisible();
  await app.getButton('Back').click();
  await expect(secretSwitch).not.toBeChecked();
  await secretSwitch.click();
  await completeProtectionSetup(app, 'Use fingerprint or face');
  await app.getButton('Save').click();
  await expect.poll(() => app.getRenderedFeatures('find')).not.toEqual([]);

  await app.backgroundAndReturn();
  await expect.poll(() => app.getRenderedFeatures('position')).not.toEqual([]);
  await expect.poll(() => app.getRenderedFeatures('find')).toEqual([]);
  await app.getButton('Unlock secret finds').click();
  await expect.poll(() => app.getRenderedFeatures('find')).not.toEqual([]);

  await app.openTab('Finds');
  await app.getButton('Lock secret finds').click();
  await expect(app.screen.getByText('No finds yet')).toBeVisible();
  await app.setDeviceValue('biometrics', 'cancelled');
  await app.getButton('Unlock secret finds').click();
  await enterPasscode(app, PASSCODE);
  await expect(app.screen.getByRole('button', { name: /Unknown mushroom/ }).getByTestId('find-photo')).toBeVisible();
});

test('acceptance 7: three wrong passcodes lock input for 30 s; the recovery code sets a new one', async ({ app }) => {
  await app.launch();
  const recoveryCode = await protectSecrets(app);
  await app.getButton('Lock secret finds').click();
  await app.getButton('Unlock secret finds').click();
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await enterPasscode(app, '1111');
  }
  await expect(app.screen.getByRole('timer')).toHaveText(/^0:\d\d$/);
  await expect(app.getButton('1')).toBeHidden();
  expect(await app.querySql('SELECT lockoutDurationMs FROM protection')).toEqual([{ lockoutDurationMs: 30000 }]);

  await app.relaunch();
  await app.getButton('Unlock secret finds').click();
  await expect(app.screen.getByRole('timer')).toBeInViewport();
  await expect(app.getButton('1')).toBeHidden();
  await app.getButton('Forgot your passcode?').click();
  await app.screen.getByLabel('All 32 digits').fill(recoveryCode);
  await app.getButton('Continue').click();
  await enterPasscode(app, '135790');
  await enterPasscode(app, '135790');
  await expect(app.getButton('Lock secret finds')).toBeVisible();
});
