import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { expect, test } from './support/fixtures';
import { holdButton, leavePocketMode, openPocketMode } from './support/pocket-mode';

const countFinds = async app => (await app.querySql('SELECT COUNT(*) AS count FROM finds'))[0].count;

async function startRecording(app, position) {
  await app.launch({ position });
  await app.waitForPosition();
  await app.getButton('Record').click();
}

test('starts after an idle minute but not during guidance, dims, points to the start and warns', async ({
  app,
  page
}) => {
  const exitThumb = app.getButton('Slide to leave');
  await page.clock.install();
  await startRecording(app, SAMPLE_POSITIONS.clear);
  await page.clock.fastForward(40000);
  await page.getByTestId('map').click();
  await page.clock.fastForward(40000);
  await expect(exitThumb).toBeHidden();
  await page.clock.fastForward(20000);
  await expect.poll(() => app.getDeviceValue('isDimmed')).toBe(true);

  await app.walk({ northM: 300 });
  await expect(app.screen.getByTestId('pocket-arrow')).toBeVisible();
  await expect(app.screen).toContainText(/Straight to the start(29|30)\d\sm/);
  await app.setDeviceValue('batteryPercent', 20);
  await expect(app.screen.getByText('Battery at 20%. Time to head back.')).toBeVisible();
  await holdButton(app, 'Return now');
  await leavePocketMode(app);
  await expect(app.getButton('End return')).toBeVisible();
  expect(await app.getDeviceValue('isDimmed')).toBe(false);
  await page.clock.fastForward(70000);
  await expect(exitThumb).toBeHidden();
});

test('a tap or steady pressure neither leaves it nor saves a find', async ({ app }) => {
  await startRecording(app, SAMPLE_POSITIONS.clear);
  await app.getButton('Add find').click();
  await app.screen.getByRole('radio', { name: 'Chanterelle' }).click();
  await app.getButton('Save').click();
  await openPocketMode(app);
  for (const [name, delay] of [
    ['Slide to leave', 1500],
    ['Chanterelle', 100],
    ['Chanterelle', 3500]
  ]) {
    await app.getButton(name).click({ delay });
  }
  expect(await countFinds(app)).toBe(1);
  await holdButton(app, 'Chanterelle');
  await expect.poll(() => countFinds(app)).toBe(2);
  await holdButton(app, 'Undo');
  await expect.poll(() => countFinds(app)).toBe(1);
});

test('25 finds of three species in an elevated zone take at most 45 gestures from it', async ({ app, page }) => {
  test.slow();
  await page.clock.install();
  await startRecording(app, SAMPLE_POSITIONS.elevated);
  await page.evaluate(() => {
    window.gestureCount = 0;
    document.addEventListener('pointerdown', () => (window.gestureCount += 1), true);
  });
  const speciesNames = [];
  for (let index = 0; index < 25; index += 1) {
    if (index <= 3) {
      await app.getButton('Add find').waitFor();
      await expect(async () => {
        await page.clock.fastForward(60000);
        await app.getButton('Slide to leave').waitFor({ timeout: 2000 });
      }).toPass();
    }
    await app.walk({ northM: 10 });
    if (index < 3) {
      await leavePocketMode(app);
      await app.getButton('Add find').click();
      const tile = app.screen.getByRole('radio').nth(index);
      speciesNames.push(await tile.innerText());
      await tile.click();
      await app.getButton('Save').click();
      if (index === 0) {
        await app.getButton('Save anyway').click();
      }
    } else {
      await holdButton(app, speciesNames[index % 3]);
    }
    await expect.poll(() => countFinds(app)).toBe(index + 1);
  }
  expect(await app.querySql('SELECT DISTINCT speciesId FROM finds')).toHaveLength(3);
  expect(await page.evaluate(() => window.gestureCount)).toBeLessThanOrEqual(45);
});
