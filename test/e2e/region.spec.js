import { expect, test } from './support/fixtures';

const POSITION_A = { lat: 53.9, lon: 26.55 };
const REGION_A = { id: 'first', bbox: [26.541, 53.895, 26.559, 53.905], style: 'scheme' };

/** The area picker rounds its centre to these coordinates. */
const POSITION_B = { lat: 53.9, lon: 28.3 };

const listRegions = app => app.querySql('SELECT id, status FROM offline_regions ORDER BY status DESC');

const expectRenderedKinds = (app, regionId, kinds) =>
  expect
    .poll(async () => (await app.getRenderedFeatures(`region-scheme-${regionId}`)).map(feature => feature.kind))
    .toEqual(expect.arrayContaining(kinds));

/** Centres the main map on the position, at a zoom at which the region is drawn. */
async function followPosition(app) {
  const { lat, lon } = await app.getPosition();
  await app.getButton('Show my position').click();
  await expect
    .poll(async () => (await app.getState()).map.viewport)
    .toMatchObject({ center: [expect.closeTo(lon), expect.closeTo(lat)], zoom: 15 });
}

async function launchWithRegionA(app, page) {
  await app.launch({ position: POSITION_A });
  await page.evaluate(
    payload => window.device.app.store.dispatch({ type: 'region/downloadStarted', payload }),
    REGION_A
  );
  await expect.poll(() => listRegions(app)).toEqual([{ id: REGION_A.id, status: 'ready' }]);
}

test('acceptance 8: region B replaces region A only when its download succeeds', async ({ app, page }) => {
  await launchWithRegionA(app, page);
  await app.jumpTo(POSITION_B);
  await app.screen.getByText('Outside your map.').click();
  await expect(app.screen.getByText(/^8\d\skm² · about\s\d+\sMB$/)).toBeVisible();
  for (let step = 0; step < 3; step += 1) {
    await app.getButton('Zoom in').click();
  }
  await expect(app.screen.getByText(/^2\skm²/)).toBeVisible();
  const corner = await app.screen.getByLabel('Top left corner of the frame').boundingBox();
  await page.mouse.move(corner.x + 20, corner.y + 20);
  await page.mouse.down();
  await page.mouse.move(corner.x + 55, corner.y + 55, { steps: 4 });
  await page.mouse.up();
  await expect(app.screen.getByText(/^1\skm²/)).toBeVisible();

  await app.setDeviceValue('tileServer', 'status403');
  await app.getButton('Download').click();
  await expect(app.screen.getByText(/refused the download.*Your old map is intact/)).toBeVisible();
  expect(await listRegions(app)).toMatchObject([{ id: REGION_A.id, status: 'ready' }, { status: 'failed' }]);
  await app.jumpTo(POSITION_A);
  await app.relaunch();
  await followPosition(app);
  await expectRenderedKinds(app, REGION_A.id, ['forest']);

  await app.jumpTo(POSITION_B);
  await app.screen.getByText('The map download failed.').click();
  await app.setDeviceValue('tileServer', 'working');
  await app.getButton('Retry').click();
  await expect.poll(() => listRegions(app)).toEqual([{ id: expect.not.stringMatching(REGION_A.id), status: 'ready' }]);
  const [regionB] = await listRegions(app);
  await app.getButton('Back').click();
  await expectRenderedKinds(app, regionB.id, ['forest']);
});

test('makes no network request during a walk, and keeps the camera and overlays across styles', async ({
  app,
  page,
  baseURL
}) => {
  await launchWithRegionA(app, page);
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
  await expectRenderedKinds(app, REGION_A.id, ['forest', 'track', 'path']);

  const schemeMap = await readMap();
  await app.getButton('Map layers').click();
  await app.screen.getByRole('radio', { name: 'Satellite' }).click();
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.waitForFunction(regionId => {
    const { map } = document.querySelector('[data-testid=map]');
    return map.getLayoutProperty(`region-imagery-${regionId}`, 'visibility') === 'visible' && map.areTilesLoaded();
  }, REGION_A.id);
  expect(await readMap()).toEqual(schemeMap);
  await expect.poll(() => app.getRenderedFeatures('track')).not.toEqual([]);
  await expect(app.screen.getByText('Sample data · © OpenStreetMap')).toBeVisible();

  // This leg leaves the region.
  await app.walk({ northM: 500 });
  await followPosition(app);
  await app.walk({ northM: -800 });
  await app.getButton('Stop').click();
  await app.getButton('Save').click();
  await expect.poll(() => app.querySql('SELECT state FROM tracks')).toEqual([{ state: 'finished' }]);
  expect(remoteUrls).toEqual([]);
});
