import { expect, test } from './support/fixtures';

test.use({ blocksChangedAreas: true });

test('a double tap acts once, whatever appears under the finger', async ({ app }) => {
  await app.launch({ isOnboarded: false });
  await app.screen.getByRole('button').last().dblclick();
  await app.getButton('Allow location').dblclick();
  await app.waitForPosition();
  await app.getButton('Record').dblclick();
  await app.walk({ northM: 100 });
  await app.getButton('Pause').dblclick();
  await expect(app.getButton('Resume')).toBeVisible();
  await app.getButton('Stop').dblclick();
  await expect(app.screen.getByRole('dialog')).toHaveAccessibleName(/Save/);
});
