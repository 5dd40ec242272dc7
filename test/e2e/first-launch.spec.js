import { expect, test } from './support/fixtures';

test('acceptance 1: the first run shows the position and the empty finds list', async ({ app }) => {
  await app.launch({ isOnboarded: false });
  await app.getButton('I understand and accept').click();
  await app.getButton('Allow location').click();
  await expect.poll(() => app.getRenderedFeatures('position')).not.toEqual([]);
  await app.openTab('Finds');
  await expect(app.screen.getByText('No finds yet')).toBeVisible();
});

test('disables the location buttons and offers a link when location is denied', async ({ app }) => {
  await app.launch({ 'permission.location': 'denied' });
  await expect(app.getButton('Add find')).toBeDisabled();
  await app.setDeviceValue('permission.location', 'granted');
  await app.screen.getByText('Enable location').click();
  await expect(app.getButton('Add find')).toBeEnabled();
});

test.describe('with a Belarusian device locale', () => {
  test.use({ locale: 'be-BY' });

  test('starts in the device language and stores the accepted disclaimer', async ({ app, page }) => {
    await app.launch({ isOnboarded: false });
    await app.getButton('Разумею і прымаю').click();
    await app.getButton('Не цяпер').click();
    await app.relaunch();
    await expect(page.getByRole('tab', { name: 'Знаходкі' })).toBeVisible();
  });
});
