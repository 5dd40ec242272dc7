import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1000, height: 900 } });

test('the device panel triggers the three shortcuts and shows the summary', async ({ app, page }) => {
  const runShortcut = phrase => page.getByRole('button', { name: `Say “${phrase}”` }).click();
  const liveActivity = page.getByTestId('live-activity');
  await app.launch();
  await expect(page.getByTestId('widget')).toContainText('0 finds');
  await expect(liveActivity).toHaveText('None');

  await app.openTab('Settings');
  await runShortcut('Start track');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.waitForPosition();
  await app.walk({ northM: 250 });
  await app.setDeviceValue('isBackgrounded', true);
  await expect(liveActivity).toContainText(/Recording interrupted · 2\d\d\sm/);

  await runShortcut('Stop track');
  await expect(liveActivity).toHaveText('None');

  await runShortcut('Mark find here');
  await expect(page.getByTestId('widget')).toContainText('Last find: Unknown mushroom');
});
