import { expect, test } from './support/fixtures';

const listTexts = messages =>
  Object.values(messages).flatMap(value => (typeof value === 'string' ? value : listTexts(value)));

async function loadTexts(page, language) {
  return new Set(listTexts(await page.evaluate(code => window.device.app.i18n.getResourceBundle(code), language)));
}

/** Returns each line of text and each accessible name of the visible screen. */
const readScreenTexts = app =>
  app.screen.evaluate(screen => [
    ...screen.innerText.split('\n'),
    ...[...screen.querySelectorAll('[aria-label]:not(canvas)')].map(element => element.ariaLabel)
  ]);

test('acceptance 12: switching to Belarusian translates every screen at once', async ({ app, page }) => {
  await app.launch();
  const englishTexts = await loadTexts(page, 'en');
  const belarusianTexts = await loadTexts(page, 'be');
  const translateKey = key => page.evaluate(name => window.device.app.i18n.t(name, { lng: 'be' }), key);
  const pressButton = async key =>
    app.screen
      .getByRole('button', { name: await translateKey(key) })
      .first()
      .click();

  async function expectBelarusianScreen(visibleKey) {
    await expect(app.screen.getByText(await translateKey(visibleKey), { exact: true }).first()).toBeVisible();
    const texts = await readScreenTexts(app);
    expect(texts.filter(text => englishTexts.has(text) && !belarusianTexts.has(text))).toEqual([]);
  }

  // Each tab is mounted in English first.
  for (const name of ['Finds', 'Tracks', 'Settings']) {
    await app.openTab(name);
  }
  await app.screen.getByRole('button', { name: 'Language' }).click();
  await app.screen.getByRole('radio', { name: 'Беларуская' }).click();
  await expect(page.getByRole('tab')).toHaveText(['Карта', 'Знаходкі', 'Трэкі', 'Налады']);
  await expect(app.screen.getByText('10 хвілін')).toBeVisible();

  for (const [buttonKey, visibleKey] of [
    ['secrets.settings.protect', 'secrets.title'],
    ['settings.offlineMap', 'region.download'],
    ['about.title', 'about.credits']
  ]) {
    await pressButton(buttonKey);
    await expectBelarusianScreen(visibleKey);
    await pressButton('common.back');
    await expectBelarusianScreen('settings.language');
  }

  await app.openTab('Трэкі');
  await expectBelarusianScreen('tabs.tracks');
  await app.openTab('Знаходкі');
  await expectBelarusianScreen('tabs.finds');
  await app.openTab('Карта');
  await expectBelarusianScreen('map.addFind');
  await pressButton('map.menu');
  await pressButton('sms.sendMyPosition');
  await expectBelarusianScreen('sms.title');
  await pressButton('common.back');
  await app.waitForPosition();
  await pressButton('map.addFind');
  await expectBelarusianScreen('editor.newTitle');
  await pressButton('editor.chooseSpecies');
  await expectBelarusianScreen('speciesPicker.title');
});
