export const PASSCODE = '4826';

export async function enterPasscode(app, passcode, submitLabel = 'Done') {
  for (const name of [...passcode, submitLabel]) {
    await app.getButton(name).click();
  }
}

/** Completes the open set-up screen and resolves to the recovery code. */
export async function completeProtectionSetup(app, biometricsChoice = 'Passcode only') {
  await enterPasscode(app, PASSCODE);
  await enterPasscode(app, PASSCODE);
  await app.getButton(biometricsChoice).click();
  const recoveryCode = await app.screen.getByTestId('recovery-code').innerText();
  await app.getButton('I have written it down').click();
  await app.screen.getByLabel('Last 8 digits').fill(recoveryCode.split('\n').at(-1));
  await app.getButton('Continue').click();
  await app.screen.getByRole('switch', { checked: true }).first().waitFor();
  // A button of the screen underneath lies where Continue was, and would discard an immediate tap.
  await app.screen.page().waitForTimeout(400);
  return recoveryCode;
}

/** Turns protection on from Settings and returns to the Map, unlocked. */
export async function protectSecrets(app) {
  await app.openTab('Settings');
  await app.screen.getByText('Protect secret places').click();
  await app.screen.getByRole('switch', { name: 'Protect secret places' }).click();
  const recoveryCode = await completeProtectionSetup(app);
  await app.getButton('Back').click();
  await app.openTab('Map');
  return recoveryCode;
}
