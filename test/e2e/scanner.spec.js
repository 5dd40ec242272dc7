import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import species from '../../app/assets/data/species.json';
import { formatConfidence } from '../../app/helpers/scanner/format-confidence';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { createFakeLogits } from '../fakes/scanner';
import { expect, test } from './support/fixtures';
import { choosePhoto } from './support/photos';

/** The first scan also fetches and compiles the runtime and the model. */
const SCAN_TIMEOUT_MS = 80000;

async function openNewFind(app, deviceValues, buttonName = 'Add find') {
  await app.launch({ position: SAMPLE_POSITIONS.clear, ...deviceValues });
  await app.waitForPosition();
  await app.getButton(buttonName).click();
}

async function chooseGalleryFile(app, page, buffer) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.getButton('Gallery').click()]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 10: confirming the scan of a gallery photo fills the species and stores the confidence', async ({
  app,
  page
}) => {
  const modelUrls = [];
  page.on('request', request => request.url().endsWith('.tflite') && modelUrls.push(request.url()));
  const candidates = app.screen.getByRole('radio');
  await openNewFind(app);
  await app.getButton('Scan').click();
  await expect(app.getButton('Take photo')).toBeEnabled();
  expect(modelUrls).toHaveLength(0);

  await app.getButton('Take photo').click();
  await expect(app.screen.getByText('No mushroom in this photo')).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
  await expect(candidates).toHaveCount(0);
  await app.getButton('New photo').click();
  await choosePhoto(page, app.getButton('Gallery'));
  await expect(candidates).toHaveText([/\d%/, /\d%/, /\d%/], { timeout: SCAN_TIMEOUT_MS });
  await expect(app.screen.getByText('For reference only')).toBeInViewport({ ratio: 1 });
  await expect(app.screen).not.toContainText(/edible/i);
  expect(modelUrls).toHaveLength(1);
  const { violations } = await new AxeBuilder({ page }).include('[data-testid="top-screen"]').analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  const [name, scientificName, ...otherTexts] = (await candidates.first().innerText()).split('\n');
  await app.getButton('Confirm').click();
  await expect(app.screen.getByTestId('species-row')).toContainText(name);
  await expect(app.getButton('Photo 1')).toBeVisible();
  await app.getButton('Save').click();
  await expect(app.getButton('Add find')).toBeVisible();
  const [{ speciesId, scannerConfidence }] = await app.querySql('SELECT speciesId, scannerConfidence FROM finds');
  expect(speciesId).toBe(scientificName.toLowerCase().replace(' ', '_'));
  expect(scannerConfidence).toBeGreaterThan(0);
  expect(otherTexts).toContain(formatConfidence(scannerConfidence));
  expect(await app.querySql('SELECT width, height FROM photos')).toEqual([{ width: 640, height: 480 }]);
});

test('a denied camera leaves the gallery, which explains an unreadable and a tiny image', async ({ app, page }) => {
  await openNewFind(app, { 'permission.camera': 'denied' });
  await app.getButton('Scan').click();
  await expect(app.screen.getByText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Take photo')).toHaveCount(0);

  await chooseGalleryFile(app, page, Buffer.from('not an image'));
  await expect(app.screen.getByRole('alert')).toContainText('Could not read the photo');
  const tinyImage = sharp({ create: { width: 8, height: 8, channels: 3, background: 'brown' } });
  await chooseGalleryFile(app, page, await tinyImage.jpeg().toBuffer());
  await expect(app.screen.getByRole('alert')).toContainText('too small');

  await app.getButton('Open phone settings').click();
  expect(await app.getDeviceValue('settingsOpenCount')).toBe(1);
  await app.setDeviceValue('permission.camera', 'granted');
  await app.backgroundAndReturn();
  await expect(app.getButton('Take photo')).toBeEnabled();
  const cameraStream = await app.screen.locator('video').evaluateHandle(video => video.srcObject);
  await app.getButton('Back').click();
  await expect.poll(() => cameraStream.evaluate(stream => stream.active)).toBe(false);
});

test('hides the scanner entry on an OS version that the runtime does not support', async ({ app }) => {
  await openNewFind(app, { isOsOutdated: true });
  await expect(app.getButton('Unknown mushroom')).toBeVisible();
  await expect(app.getButton('Scan')).toHaveCount(0);
});

test.describe('in Russian with 130% text', () => {
  test.use({ locale: 'ru' });

  test('shows the longest deadly warning and the reference notice without scrolling', async ({ app, page }) => {
    const deadlySpecies = species.filter(({ isDeadly }) => isDeadly);
    await openNewFind(app, { textScale: 1.3 }, 'Находка');
    await page.evaluate(
      logits => Object.assign(window.device.platform.classifier, { computeLogits: async () => logits }),
      createFakeLogits(Object.fromEntries(deadlySpecies.map(({ id }) => [id, 1])))
    );
    await app.getButton('Сканер').click();
    await choosePhoto(page, app.getButton('Галерея'));

    const warning = app.screen.getByTestId('deadly-warning');
    for (const { names } of deadlySpecies) {
      await expect(warning).toContainText(names.ru);
    }
    await expect(warning).toBeInViewport({ ratio: 1 });
    await expect(app.screen.getByText('Только для справки')).toBeInViewport({ ratio: 1 });
  });
});
