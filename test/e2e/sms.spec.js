import { expect, test } from './support/fixtures';

test('acceptance 11: a chosen contact opens the composer with the coordinates', async ({ app }) => {
  await app.launch();
  await app.waitForPosition();
  await app.jumpTo({ lat: 53.90123, lon: 27.55678 });
  await app.getButton('Menu').click();
  await app.getButton('Send my position by SMS').click();
  await expect(app.screen.getByText('Lat, Lon: 53.90123, 27.55678')).toBeVisible();
  await app.screen.getByLabel('To: name or number').fill('СЫН');
  await expect(app.screen.getByText('Лесничество')).toBeHidden();
  await app.screen.getByRole('button', { name: 'Сын' }).click();
  await app.screen.getByRole('dialog').getByText('8 000 000-00-02').click();
  await expect
    .poll(() => app.getDeviceValue('smsDraft'))
    .toMatchObject({
      phoneNumber: '+375000000002',
      body: expect.stringContaining('Lat, Lon: 53.90123, 27.55678 (±8 m)\nhttps://osm.org/go/')
    });
});

test('sends a long-pressed point to a typed number when contacts are denied', async ({ app }) => {
  await app.launch({ 'permission.contacts': 'blocked' });
  await app.waitForPosition();
  await app.longPressMap();
  await app.getButton('Send by SMS').click();
  await app.screen.getByText('Allow access to contacts').click();
  await expect.poll(() => app.getDeviceValue('settingsOpenCount')).toBe(1);

  await app.screen.getByLabel('Phone number').fill('8 029 123');
  await app.getButton('Write SMS').click();
  await expect(app.screen.getByText('Too few or too many digits')).toBeVisible();
  await app.screen.getByLabel('Phone number').fill('+375 (29) 123-45-67');
  await app.getButton('Write SMS').click();
  await expect
    .poll(() => app.getDeviceValue('smsDraft'))
    .toMatchObject({
      phoneNumber: '+375291234567',
      body: expect.stringMatching(/^Lat, Lon: \d\d\.\d{5}, \d\d\.\d{5}\nhttps:\/\/osm\.org\/go\/[^&,+%]+\?m$/)
    });
});
