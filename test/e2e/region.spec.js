import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

/** Both are coordinates to which the area picker rounds its centre. */
const POSITION_A = { lat: 53.9, lon: 26.55 };
const POSITION_B = { lat: 53.9, lon: 28.3 };

const listRegions = app => app.querySql('SELECT id, status FROM offline_regions ORDER BY status DESC');

const listArchivePaths = page =>
  page.evaluate(async () => (await window.device.platform.files.listFiles('regions')).map(file => file.path));

const expectRenderedKinds = (app, regionId, kinds) =>
  expect
    .poll(async () => (await app.getRenderedFeatures(`region-scheme-${regionId}`)).map(feature => feature.kind))
    .toEqual(expect.arrayContaining(kinds));

/** Waits until the main map is centred on the position, where the area picker then opens. */
async function followPosition(app) {
  const { lat, lon } = await app.getPosition();
  await app.getButton('Show my position').click();
  await expect
    .poll(async () => (await app.getState()).map.viewport)
    .toMatchObject({ center: [expect.closeTo(lon), expect.closeTo(lat)], zoom: 15 });
}

/** Zooms the picker in until its frame is about 1.2 km wide, and starts the download. */
async function downloadSmallArea(app) {
  for (let step = 0; step < 4; step += 1) {
    await app.getButton('Zoom in').click();
  }
  await expect(app.screen.getByText(/^[23]\skm² · about/)).toBeVisible();
  await app.getButton('Download').click();
}

async function installFirstRegion(app) {
  await app.launch({ position: POSITION_A });
  await followPosition(app);
  await app.screen.getByText('No detailed map yet.').click();
  await downloadSmallArea(app);
  await expect(app.screen.getByText(/^Downloaded \d+ \w+ \d{4}$/)).toBeVisible();
  await app.getButton('Back').click();
  return (await listRegions(app))[0];
}

test('acceptance 8: region B replaces region A only when its download succeeds', async ({ app, page }) => {
  const regionA = await installFirstRegion(app);

  await app.jumpTo(POSITION_B);
  await app.screen.getByText('Outside your map.').click();
  await app.setDeviceValue('tileServer', 'refusing');
  await downloadSmallArea(app);
  await expect(app.screen.getByRole('alert')).toHaveText(/refused the download.*Your old map is intact/);
  expect(await listRegions(app)).toMatchObject([regionA, { status: 'failed' }]);

  await app.setDeviceValue('tileServer', 'stalled');
  await app.getButton('Retry').click();
  await expect(app.screen.getByRole('progressbar')).toBeVisible();
  await app.jumpTo(POSITION_A);
  await app.relaunch();
  await followPosition(app);
  await expectRenderedKinds(app, regionA.id, ['forest']);

  await app.jumpTo(POSITION_B);
  await app.screen.getByText('The map download failed.').click();
  await expect(app.screen.getByRole('alert')).toHaveText(/The app closed before the download ended/);
  await app.setDeviceValue('tileServer', 'working');
  await app.getButton('Retry').click();
  await expect.poll(() => listRegions(app)).toEqual([{ id: expect.not.stringMatching(regionA.id), status: 'ready' }]);
  const [regionB] = await listRegions(app);
  await app.getButton('Back').click();
  await expectRenderedKinds(app, regionB.id, ['forest']);

  await app.relaunch();
  await expect.poll(() => listArchivePaths(page)).toEqual(Array(2).fill(expect.stringContaining(regionB.id)));
});

test('makes no network request during a walk, and keeps the camera and overlays across styles', async ({
  app,
  page,
  baseURL
}) => {
  const region = await installFirstRegion(app);
  // The page's own origin stands for the app bundle: its scripts, fonts and glyphs.
  const remoteUrls = [];
  page
    .context()
    .on(
      'request',
      request =>
        /^https?:/.test(request.url()) && !request.url().startsWith(`${baseURL}/`) && remoteUrls.push(request.url())
    );
  const readMap = () =>
    page.getByTestId('map').evaluate(({ map }) => ({
      center: map.getCenter().toArray(),
      zoom: map.getZoom(),
      layerIds: map.getLayersOrder()
    }));

  await app.relaunch();
  await followPosition(app);
  await app.getButton('Record').click();
  await app.walk({ northM: 300 });
  await followPosition(app);
  await expectRenderedKinds(app, region.id, ['forest', 'track', 'path']);

  const schemeMap = await readMap();
  await app.getButton('Map layers').click();
  await app.screen.getByRole('radio', { name: 'Satellite' }).click();
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.waitForFunction(regionId => {
    const { map } = document.querySelector('[data-testid=map]');
    return map.getLayoutProperty(`region-imagery-${regionId}`, 'visibility') === 'visible' && map.areTilesLoaded();
  }, region.id);
  expect(await readMap()).toEqual(schemeMap);
  await expect.poll(() => app.getRenderedFeatures('track')).not.toEqual([]);
  await expect(app.screen.getByText('Sample data · © OpenStreetMap')).toBeVisible();

  await app.walk({ northM: 500 });
  await expect(app.screen.getByText('Outside your map.')).toBeVisible();
  await app.walk({ northM: -800 });
  await app.getButton('Stop').click();
  await app.getButton('Save').click();
  await expect.poll(() => app.querySql('SELECT state FROM tracks')).toEqual([{ state: 'finished' }]);
  expect(remoteUrls).toEqual([]);
});

test('updates the estimate as the frame changes, refuses an area over a limit, cancels and deletes', async ({
  app,
  page
}) => {
  await app.launch({ position: POSITION_A, isDiskFull: true });
  await followPosition(app);
  await app.screen.getByText('No detailed map yet.').click();
  await expect(app.screen.getByRole('alert')).toHaveText(/short of space/);
  await expect(app.getButton('Download')).toBeDisabled();
  await app.setDeviceValue('isDiskFull', false);
  await app.backgroundAndReturn();
  await expect(app.getButton('Download')).toBeEnabled();

  await app.getButton('Zoom out').click();
  await expect(app.screen.getByText(/^14\d\d\skm²/)).toBeVisible();
  await app.getButton('Zoom out').click();
  await expect(app.screen.getByRole('alert')).toHaveText(/over 2500\skm²/);
  await expect(app.getButton('Download')).toBeDisabled();
  const { violations } = await new AxeBuilder({ page }).include('[data-testid=top-screen]').analyze();
  expect(violations.filter(violation => ['serious', 'critical'].includes(violation.impact))).toEqual([]);

  // The drag ends past the opposite corner, so the frame stops at its minimum size.
  await app.screen.getByLabel('Top left corner of the frame').hover();
  await page.mouse.down();
  await page.mouse.move(350, 450, { steps: 12 });
  await page.mouse.up();
  await expect(app.screen.getByText(/^53\d\skm² · about\s\d+\sMB$/)).toBeVisible();
  await app.setDeviceValue('tileServer', 'stalled');
  await app.getButton('Download').click();
  await app.getButton('Cancel').click();
  await expect.poll(() => listRegions(app)).toEqual([]);
  await expect(app.screen.getByText(/^53\d\skm²/)).toBeVisible();

  await app.setDeviceValue('tileServer', 'working');
  await downloadSmallArea(app);
  await app.getButton('Delete map').click();
  await app.getButton('Delete').click();
  await expect(app.getButton('Download')).toBeVisible();
  expect(await listRegions(app)).toEqual([]);
});

test('marks a style without a URL as unavailable, and the whole screen when both are unset', async ({ app, page }) => {
  const unsetConfigValue = name => page.evaluate(key => delete window.device.platform.config[key], name);
  await app.launch();
  await unsetConfigValue('rasterTileUrl');
  await app.getButton('Map layers').click();
  await expect(app.screen.getByRole('radio', { name: 'Satellite Unavailable' })).toBeDisabled();
  await app.getButton('Download a map').click();
  await expect(app.screen.getByText('Scheme only: satellite is unavailable.')).toBeVisible();
  await app.getButton('Back').click();

  await unsetConfigValue('vectorTileUrl');
  await app.screen.getByText('No detailed map yet.').click();
  await expect(app.screen.getByRole('heading', { name: 'Map downloads are unavailable' })).toBeVisible();
});
