import { createStraightRoute } from '../support/routes';
import { expect, test } from './support/fixtures';
import { leavePocketMode, openPocketMode } from './support/pocket-mode';

test('acceptance 3: a pause splits the track into two segments and adds no distance', async ({ app }) => {
  const panel = app.screen.getByTestId('track-panel');
  await app.launch();
  await app.waitForPosition();
  await app.getButton('Record').click();
  await app.walk({ northM: 200 });
  await app.getButton('Pause').click();
  await app.walk({ eastM: 100 });
  await expect(panel).toContainText(/Paused.*200\sm.*Start: 224\sm south-?west/);
  await app.getButton('Resume').click();
  await app.walk({ northM: 100 });
  await app.getButton('Stop').click();
  await app.screen.getByLabel('Name').fill('Pine ridge');
  await app.getButton('Save').click();
  expect(await app.querySql('SELECT DISTINCT segment FROM track_points')).toHaveLength(2);

  await app.screen.getByRole('dialog', { name: 'Pine ridge' }).getByRole('button', { name: 'Close' }).click();
  await app.getButton('Close the track').click();
  await app.openTab('Tracks');
  await app.screen.getByRole('button', { name: /^Pine ridge.*300\sm/ }).click();
  await expect(app.screen.getByTestId('opened-track-panel')).toContainText(/Pine ridge.*300\sm/);
  await expect.poll(() => app.getRenderedFeatures('track-selected')).toContainEqual({ isGap: false });

  await app.openTab('Tracks');
  await app.getButton('Delete the track “Pine ridge”').click();
  await app.getButton('Delete').click();
  await expect(app.screen.getByText('No tracks yet')).toBeVisible();
});

test('acceptance 4: standing still for 10 minutes, here in pocket mode, creates one promising mark', async ({
  app,
  page
}) => {
  await app.launch();
  await app.waitForPosition();
  await app.getButton('Record').click();
  await expect(app.screen.getByText('Locking the phone interrupts the track')).toBeVisible();
  await openPocketMode(app);
  await app.walk({ durationSec: 600 });
  await expect(app.screen.getByText(/^0:1\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('map')).toHaveCount(0);
  await leavePocketMode(app);

  await expect.poll(() => app.getRenderedFeatures('waypoints')).not.toEqual([]);
  const marks = await app.querySql('SELECT * FROM waypoints');
  expect(marks).toMatchObject([{ kind: 'promising' }]);
  await app.pressMap(marks[0]);
  await expect(app.getButton('Add find here')).toBeVisible();
  await app.getButton('Dismiss').click();
  await expect.poll(() => app.getRenderedFeatures('waypoints')).toEqual([]);
});

test('records a file from the device panel across a kill', async ({ app, page }) => {
  const rows = createStraightRoute({ lat: 54.3, lon: 26.9 }, { northM: 300 }).map(fix => [
    fix.elapsedSec,
    fix.lat,
    fix.lon
  ]);
  const buffer = Buffer.from(['elapsed_s,lat,lon', ...rows].join('\n'));
  await app.launch();
  await page.getByRole('button', { name: 'Device', exact: true }).click();
  await page.getByLabel('GPX or CSV file').setInputFiles({ name: 'walk.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Loaded walk.csv')).toBeVisible();
  await page.getByRole('button', { name: 'Device', exact: true }).click();
  await app.getButton('Record').click();
  await expect.poll(() => app.querySql('SELECT id FROM tracks WHERE distanceM > 0')).toHaveLength(1);

  await app.relaunch();
  await expect(app.getButton('Finish')).toBeVisible();
  await app.setDeviceValue('replaySpeed', 100);
  await app.getButton('Continue').click();
  await expect(app.screen.getByTestId('track-panel')).toContainText(/Recording.*(29\d|300)\sm/);
});

test('says that GPS is being disturbed, and keeps the interference out of the track', async ({ app }) => {
  const panel = app.screen.getByTestId('track-panel');
  await app.launch();
  await app.waitForPosition();
  await app.getButton('Record').click();
  await app.walk({ northM: 300 });
  await app.setDeviceValue('gpsInterference', 'circling');
  await app.walk({ northM: 120 });
  await expect(app.screen.getByText('GPS is being disturbed. Last position: 2 min ago.')).toBeVisible();
  await expect(panel).not.toContainText(/Recording|Start/);
  await app.setDeviceValue('gpsInterference', 'off');
  await app.walk({ northM: 200 });
  await expect(panel).toContainText(/Recording.*6[012]\d\sm.*Start: 620\sm south/);
});
