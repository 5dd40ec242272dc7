import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { expect, test } from './support/fixtures';

async function recordWalk(app, displacements) {
  await app.waitForPosition();
  await app.getButton('Record').click();
  for (const displacement of displacements) {
    await app.walk(displacement);
  }
}

/** Returns the distance left in metres. */
async function readDistance(app) {
  const text = await app.screen.getByTestId('return-distance').textContent();
  return parseFloat(text) * (text.includes('km') ? 1000 : 1);
}

/** Returns the arrow's clockwise rotation in -180..180 degrees. */
function readArrowRotation(app) {
  return app.screen.getByTestId('return-arrow').evaluate(element => {
    const { a: cosine, b: sine } = new DOMMatrix(getComputedStyle(element).transform);
    return (Math.atan2(sine, cosine) * 180) / Math.PI;
  });
}

const expectDistance = (app, expectedM) => expect.poll(() => readDistance(app)).toBeCloseTo(expectedM, -1.8);
const expectArrowRotation = (app, expectedDeg) =>
  expect.poll(() => readArrowRotation(app)).toBeCloseTo(expectedDeg, -0.6);

test('acceptance 5: the distance left decreases along a finished track, and arrival ends the mode', async ({ app }) => {
  await app.launch();
  await recordWalk(app, [{ northM: 150 }, { eastM: 150 }]);
  await app.getButton('Stop').click();
  await app.screen.getByRole('textbox', { name: 'Name' }).fill('Pine ridge');
  await app.getButton('Save').click();
  await app.openTab('Tracks');
  await app.screen.getByText('Pine ridge').click();
  await app.getButton('Return').click();
  await expectDistance(app, 300);
  await expect(app.screen.getByRole('region', { name: 'To start: Pine ridge' })).toContainText(
    /21\d\sm direct, south-west/
  );
  await expect.poll(() => app.getRenderedFeatures('return-route')).toContainEqual({ isLink: false });

  await app.walk({ eastM: -80 });
  await expectDistance(app, 220);
  await expectArrowRotation(app, 0);
  await app.walk({ eastM: -70 });
  await expectDistance(app, 150);
  await expectArrowRotation(app, -90);

  await app.walk({ northM: -135 });
  await expect(app.screen.getByText('You are back at the start of the track.')).toBeVisible();
  await expect(app.screen.getByTestId('return-distance')).toBeHidden();
  await app.getButton('Return').click();
  await expect(app.screen.getByText('You are already at the start of the track.')).toBeVisible();
});

test('guides along a recording without a compass: shortest way, warning, lost signal and ending', async ({ app }) => {
  const arrow = app.screen.getByTestId('return-arrow');
  await app.launch({ hasCompass: false });
  await recordWalk(app, [{ northM: 200 }, { eastM: 100 }, { northM: -100 }, { eastM: -250 }, { durationSec: 12 }]);
  await app.getButton('Return').click();
  await expectDistance(app, 640);
  await expect(app.screen.getByText('Walk east to see the arrow')).toBeVisible();
  await expect(app.screen.getByRole('img', { name: 'Head east' })).toBeVisible();
  await expect(arrow).toBeHidden();

  await app.screen.getByText(/^2\d\d\sm instead of 6\d\d\sm$/).click();
  await expect(app.screen.getByRole('switch', { name: 'Shortest way' })).toBeChecked();
  await expectDistance(app, 245);

  await app.walk({ northM: 70 });
  await expect(app.screen.getByText(/You are \d+\sm off the track/)).toBeVisible();
  expect(await app.getDeviceValue('vibrationCount')).toBe(1);

  const interruptionNotice = app.screen.getByText('Recording was interrupted');
  await app.setDeviceValue('isBackgrounded', true);
  await app.walk({ durationSec: 120 });
  await app.setDeviceValue('isBackgrounded', false);
  await expect(interruptionNotice).toBeVisible();

  await app.setDeviceValue('gpsSignal', 'disabled');
  await expect(interruptionNotice).toBeHidden();
  await expect(app.screen.getByText('No signal, distances are out of date')).toBeVisible();
  await expect(app.screen.getByRole('img', { name: /^Head / })).toBeHidden();

  await app.getButton('End return').click();
  await app.getButton('End').click();
  await expect(app.getButton('Return')).toBeVisible();
});

test('arrival offers to finish the track', async ({ app }) => {
  await app.launch({ position: SAMPLE_POSITIONS.clear });
  await recordWalk(app, [{ northM: 150 }]);
  await app.getButton('Return').click();
  await app.walk({ northM: -140 });
  await expect(app.screen.getByTestId('track-panel')).toContainText('At the start');
  await app.screen.getByText('Finish the track').click();
  await expect(app.screen.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('Go here warns of a higher level on the line, and survives a relaunch', async ({ app }) => {
  const { lat, lon } = SAMPLE_POSITIONS.elevated;
  await app.launch({ position: SAMPLE_POSITIONS.low });
  await app.waitForPosition();
  await app.getButton('Menu').click();
  await app.getButton('Go to coordinates').click();
  await app.screen.getByRole('textbox').fill(`${lat}, ${lon}`);
  await expect(app.screen.getByText(/^12\.6\skm east$/)).toBeVisible();
  await expect(app.screen.getByText('The straight line enters an elevated radiation level.')).toBeVisible();
  await app.getButton('Go here').click();
  await app.relaunch();
  await expect(app.screen.getByRole('region', { name: '53.88000, 26.68000' })).toContainText(/12\.6\skm/);
  await expect.poll(() => app.getRenderedFeatures('return-route')).toContainEqual({ isLink: true });
});
