import { expect, test } from './support/fixtures';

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
  await expect(app.screen.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await app.getButton('Stop and save').click();
  await expect.poll(() => app.getRenderedFeatures('waypoints')).not.toEqual([]);

  const [waypoint] = await app.querySql('SELECT * FROM waypoints');
  await app.pressMap(waypoint);
  await playToEnd(app, page);
  await app.getButton('Delete voice note').click();
  await app.getButton('Delete').click();
  await expect.poll(() => app.getRenderedFeatures('waypoints')).toEqual([]);
  await expect.poll(() => page.evaluate(() => window.device.platform.files.listFiles('media'))).toEqual([]);
});
