import { expect, test } from './support/fixtures';

test.use({ blocksChangedAreas: true });

test('a double tap acts once, whatever appears under the finger', async ({ app }) => {
  await app.launch({ isOnboarded: false });
  await app.getButton('I understand and accept').dblclick();
  await app.getButton('Allow location').dblclick();
  await app.waitForPosition();
  await app.getButton('Record').dblclick();
  await app.walk({ northM: 100 });
  await app.getButton('Pause').dblclick();
  await expect(app.getButton('Resume')).toBeVisible();
  await app.getButton('Stop').dblclick();
  await expect(app.screen.getByRole('dialog')).toHaveAccessibleName(/Save/);
});

test('a sheet that has just opened ignores a tap anywhere, and a stepper takes fast taps', async ({ app }) => {
  await app.launch();
  await app.getButton('Menu').click({ trial: true });
  const tappedTestId = await app.getButton('Menu').evaluate(async button => {
    button.click();
    await new Promise(resolve => setTimeout(resolve, 200));
    return document.elementFromPoint(100, 500).dataset.testid;
  });
  expect(tappedTestId).toBe('changed-area');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await app.openTab('Settings');
  await app.getButton('Longer stop').dblclick();
  await expect(app.screen.getByText('20 minutes')).toBeVisible();
});
