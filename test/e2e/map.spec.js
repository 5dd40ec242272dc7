import { expect, test } from './support/fixtures';

/** Returns the share of the window, tab bar included, in which nothing is drawn over the map. */
function measureClearShare() {
  const map = document.querySelector('[data-testid="map"]');
  const opaqueBoxes = [...document.querySelectorAll('[data-testid="map-controls"] *, [role="tablist"]')]
    .filter(element => getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)')
    .map(element => element.getBoundingClientRect());
  // A gap of a few points between two controls shows nothing of use.
  const margin = 6;
  let clearCount = 0;
  for (let y = 0; y < map.clientHeight; y += 1) {
    for (let x = 0; x < map.clientWidth; x += 1) {
      const isHidden = opaqueBoxes.some(
        box =>
          x >= box.left - margin && x < box.right + margin && y >= box.top - margin / 2 && y < box.bottom + margin / 2
      );
      clearCount += isHidden ? 0 : 1;
    }
  }
  return clearCount / (window.innerWidth * window.innerHeight);
}

/** Returns the names of the map's buttons of which an edge is off the screen or under something else. */
function listObscuredButtons() {
  return [...document.querySelectorAll('[data-testid="map-controls"] [role="button"]')]
    .filter(button => {
      button.scrollIntoView({ block: 'nearest', container: 'nearest' });
      const { left, right, top, bottom, x, y, width, height } = button.getBoundingClientRect();
      const edgePoints = [
        [left + 2, y + height / 2],
        [right - 2, y + height / 2],
        [x + width / 2, top + 2],
        [x + width / 2, bottom - 2]
      ];
      return !edgePoints.every(point => button.contains(document.elementFromPoint(...point)));
    })
    .map(button => button.ariaLabel ?? button.textContent);
}

test.describe('with 130% Russian text, guidance and one notice', () => {
  test.use({ locale: 'ru' });

  test('40% of a 360×640 screen is clear map, and no button is obscured at 320×568', async ({ app, page }) => {
    const pressButton = async key => app.getButton(await app.translateKey(key)).click();
    await app.launch({ textScale: 1.3 });
    await page.addStyleTag({ content: '#panel { display: none }' });
    await app.waitForPosition();
    await pressButton('recording.buttons.record');
    await app.dismissNotices();
    await app.walk({ eastM: 600, northM: 100 });
    await pressButton('guidance.start');
    await expect(app.screen.getByText(await app.translateKey('zones.entryWarnings.elevated'))).toBeVisible();
    await expect(app.getButton(await app.translateKey('guidance.end'))).toBeVisible();
    expect(await page.evaluate(measureClearShare)).toBeGreaterThanOrEqual(0.4);

    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => page.evaluate(listObscuredButtons)).toEqual([]);
  });
});

test('zooms without leaving the position, and turns back to north', async ({ app, page }) => {
  const getMapState = async () => (await app.getState()).map;
  await app.launch();
  await app.waitForPosition();
  await app.getButton('Show my position').click();
  await expect(app.screen.getByLabel(/^Scale: 100\sm/)).toBeVisible();
  await expect.poll(() => app.getRenderedFeatures('grid')).not.toEqual([]);

  await app.getButton('Zoom in').dblclick();
  await expect(app.screen.getByLabel(/^Scale: 20\sm/)).toBeVisible();
  expect(await getMapState()).toMatchObject({ viewport: { zoom: 17 }, cameraTarget: { isFollowing: true } });

  await expect(app.getButton('Turn the map north up')).toBeHidden();
  await page.getByTestId('map').evaluate(({ map }) => void map.setBearing(40));
  await app.getButton('Turn the map north up').click();
  await expect.poll(getMapState).toMatchObject({ viewport: { bearing: 0, zoom: 17 } });
});
