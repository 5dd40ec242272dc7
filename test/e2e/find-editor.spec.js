import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { expect, test } from './support/fixtures';
import { choosePhoto } from './support/photos';

async function openNewFind(app, deviceValues) {
  await app.launch({ position: SAMPLE_POSITIONS.clear, ...deviceValues });
  await app.waitForPosition();
  await app.getButton('Add find').click();
}

test('acceptance 2: a find with a species, a photo and 450 g appears on the map and in the list', async ({
  app,
  page
}) => {
  await openNewFind(app);
  await app.screen.getByText('Choose species').click();
  await app.screen.getByRole('textbox').fill('boletus ed');
  await app.screen.getByText('Boletus edulis').click();
  await choosePhoto(page, app.getButton('Camera'));
  await expect(app.getButton('Photo 1')).toBeVisible();
  await app.screen.getByLabel('Weight, g').fill('450 g');
  await app.getButton('Save').click();
  await expect.poll(() => app.getRenderedFeatures('find')).not.toEqual([]);

  await app.openTab('Finds');
  const [{ foundAt }] = await app.querySql('SELECT foundAt FROM finds');
  expect(Math.abs((await page.evaluate(() => window.device.platform.clock.getWallTimeMs())) - foundAt)).toBeLessThan(
    3600000
  );
  const row = app.screen.getByRole('button', { name: /450\sg/ });
  const dateText = new Date(foundAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'Europe/Minsk' });
  await expect(app.screen.getByRole('heading', { name: dateText })).toBeVisible();
  await expect(row.getByTestId('find-photo')).toBeVisible();

  await row.click();
  await app.getButton('Delete find').click();
  await app.getButton('Delete').click();
  await expect(app.screen.getByText('No finds yet')).toBeVisible();
});

test('acceptance 9: a find inside a high zone warns and can still be saved', async ({ app }) => {
  await openNewFind(app, { position: SAMPLE_POSITIONS.high });
  await app.getButton('Unknown mushroom').click();
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('dialog')).toContainText(/high/i);
  expect(await app.querySql('SELECT id FROM finds')).toEqual([]);
  await app.getButton('Save anyway').click();
  await expect(app.getButton('Add find')).toBeVisible();
  expect(await app.querySql('SELECT speciesId FROM finds')).toEqual([{ speciesId: 'unknown' }]);
});

test('keeps typed text through errors, a denied camera and a kill, and asks before discarding it', async ({
  app,
  page
}) => {
  await openNewFind(app, { 'permission.camera': 'blocked' });
  await app.screen.getByLabel('Weight, g').fill('60 kg');
  await app.screen.getByText('When and where').click();
  await app.screen.getByLabel('Latitude').fill('53,9 27,5');
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toHaveText([/Choose a species/, /from 0 to 50,000/]);
  await expect(app.screen.getByLabel('Longitude')).toHaveValue('27.5');

  await app.getButton('Camera').click();
  await expect(app.screen.getByText('Camera access is off')).toBeVisible();
  await choosePhoto(page, app.getButton('Gallery'));
  await expect.poll(() => app.querySql('SELECT filePath FROM document_files')).toHaveLength(1);
  await app.relaunch();
  await expect(app.screen.getByLabel('Weight, g')).toHaveValue('60 kg');
  await expect(app.screen.getByTestId('find-photo')).toBeVisible();

  await page.evaluate(() => window.device.pressHardwareBack());
  await app.getButton('Discard').click();
  await expect(app.getButton('Add find')).toBeVisible();
  expect(await app.querySql('SELECT id FROM documents')).toEqual([]);
});

test('picks an earlier date, and offers to swap coordinates that lie in Belarus only when swapped', async ({ app }) => {
  await openNewFind(app);
  await app.screen.getByRole('radio').first().click();
  await app.screen.getByText('When and where').click();
  await app.screen.getByText(/^Date:/).click();
  await app.screen.getByLabel('System date picker').fill('2025-09-08');
  await app.getButton('Done').click();
  await app.screen.getByLabel('Latitude').fill('27.556780,53.901230');
  await app.getButton('Save').click();
  await app.getButton('Swap them').click();
  await expect(app.getButton('Add find')).toBeVisible();
  expect(
    await app.querySql("SELECT lat, lon, date(foundAt / 1000 + utcOffsetMinutes * 60, 'unixepoch') AS date FROM finds")
  ).toEqual([{ lat: 53.90123, lon: 27.55678, date: '2025-09-08' }]);
});
