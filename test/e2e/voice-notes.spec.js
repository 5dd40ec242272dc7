import { expect, test } from './support/fixtures';
import { enterPasscode, PASSCODE, protectSecrets } from './support/secrets';

const listFiles = (page, directory) => page.evaluate(path => window.device.platform.files.listFiles(path), directory);

const waitForRecordedSecond = app => expect(app.screen.getByRole('timer')).toHaveText(/^0:(?!00)/);

/** Plays the visible voice note to its end, which proves that the stored bytes decode as audio. */
async function playToEnd(app, page) {
  const playback = await page.evaluateHandle(() => {
    const { store } = window.device.app;
    const progress = { positionMs: 0 };
    store.subscribe(
      () => (progress.positionMs = store.getState().voiceNotes.player?.positionMs ?? progress.positionMs)
    );
    return progress;
  });
  await app.getButton('Play voice note').click();
  await expect.poll(async () => (await playback.jsonValue()).positionMs).toBeGreaterThan(0);
  await expect(app.getButton('Play voice note')).toBeVisible();
}

test('explains a denied microphone, then records, plays and deletes a voice waypoint', async ({ app, page }) => {
  await app.launch({ 'permission.microphone': 'blocked' });
  await app.waitForPosition();
  await app.getButton('Voice').click();
  await expect(app.screen.getByText('No access to the microphone')).toBeVisible();
  await app.getButton('Open phone settings').click();
  await expect.poll(() => app.getDeviceValue('settingsOpenCount')).toBe(1);

  await app.setDeviceValue('permission.microphone', 'granted');
  await app.getButton('Voice').click();
  await waitForRecordedSecond(app);
  await app.getButton('Stop and save').click();
  await expect.poll(() => app.getRenderedFeatures('waypoints')).not.toEqual([]);

  const [waypoint] = await app.querySql('SELECT * FROM waypoints');
  await app.pressMap(waypoint);
  await playToEnd(app, page);
  await app.getButton('Delete voice note').click();
  await app.getButton('Delete').click();
  await expect.poll(() => app.getRenderedFeatures('waypoints')).toEqual([]);
  await expect.poll(() => listFiles(page, 'media')).toEqual([]);
});

test('a lock keeps the voice note of a secret find and hides its SMS and that of a point', async ({ app, page }) => {
  async function unlockSecrets() {
    await app.getButton('Unlock').click();
    await enterPasscode(app, PASSCODE);
  }

  await app.launch();
  await protectSecrets(app);
  await app.waitForPosition();
  await app.getButton('Add find').click();
  await app.getButton('Unknown mushroom').click();
  await app.screen.getByRole('switch', { name: 'Secret find' }).click();
  await app.getButton('Record a voice note').click();
  await waitForRecordedSecond(app);
  await app.backgroundAndReturn();
  await unlockSecrets();
  await playToEnd(app, page);
  await expect.poll(() => listFiles(page, 'audio-cache')).toEqual([]);
  await app.getButton('Save').click();

  await app.openTab('Finds');
  await app.screen.getByRole('button', { name: 'Unknown mushroom' }).click();
  await app.getButton('Send by SMS').click();
  await expect(app.screen.getByText('Lat, Lon')).toBeVisible();
  await app.backgroundAndReturn();
  await expect(app.screen.getByText('This place is hidden')).toBeVisible();
  await expect(page.getByText('Lat, Lon')).toHaveCount(0);
  await unlockSecrets();
  await app.screen.getByRole('button', { name: 'Дача' }).click();
  await expect.poll(async () => (await app.getDeviceValue('smsDraft'))?.body).toContain('(±8 m)');
  await expect(app.getButton('Delete find')).toBeVisible();
  await app.getButton('Back').click();

  await app.openTab('Map');
  await app.screen.getByTestId('map').click({ delay: 800 });
  await app.getButton('Send by SMS').click();
  await expect(app.screen.getByText('Lat, Lon')).toBeVisible();
  await app.backgroundAndReturn();
  await expect(app.screen.getByText('This place is hidden')).toBeVisible();
  await expect(app.screen.getByText('Lat, Lon')).toHaveCount(0);
});
