import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { createTrack } from '../support/records';
import { expect, test } from './support/fixtures';
import { insertFinds } from './support/insert-finds';

test('combines the species, region, season and year filters', async ({ app, page }) => {
  const rows = app.screen.getByTestId('find-row');
  const totals = app.screen.getByTestId('find-totals');
  async function chooseFilter(filterName, choiceName) {
    await app.screen.getByRole('button', { name: new RegExp(`^${filterName}`) }).click();
    await app.screen.getByRole('radio', { name: choiceName }).click();
  }
  await app.launch();
  await app.openTab('Finds');
  await expect(app.screen.getByText('No finds yet')).toBeVisible();
  await insertFinds(page, [
    ...Array.from({ length: 24 }, () => ({})),
    { speciesId: 'cantharellus_cibarius', weightGrams: 250, foundAt: Date.UTC(2025, 6, 1), monthDay: 701 },
    // Already 1 September in the browser's time zone.
    {
      weightGrams: 450,
      foundAt: Date.UTC(2024, 7, 31, 22),
      utcOffsetMinutes: 0,
      monthDay: 831,
      year: 2024,
      lat: 52.2,
      lon: 24.4,
      oblastId: 'brest'
    }
  ]);
  await expect(totals).toHaveText(/26 finds.*Total 3.1\skg/);
  await expect(async () => {
    await app.screen.getByTestId('find-list').evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(app.screen.getByRole('heading').last()).toHaveText('31 August 2024', { timeout: 500 });
  }).toPass();

  await chooseFilter('Season', 'Summer');
  await expect(rows).toHaveText([/Chanterelle.*250\sg/, /Cep.*450\sg/]);
  await chooseFilter('Species', 'Cep');
  await expect(totals).toHaveText(/1 find.*Total 450\sg/);
  await chooseFilter('Region', 'Minsk oblast');
  await expect(app.screen.getByText('No matching finds')).toBeVisible();
  await chooseFilter('Season', 'September');
  await chooseFilter('Year', '2025');
  await expect(totals).toHaveText(/24 finds.*Total 2.4\skg/);
  await chooseFilter('Region', 'Brest oblast');
  await app.getButton('Reset filters').click();
  await expect(totals).toContainText('26 finds');
});

test('expands a cluster and opens the card of one of two finds at the same position', async ({ app, page }) => {
  const listMarkerCounts = async () =>
    [...new Set((await app.getRenderedFeatures('finds')).map(marker => marker.findCount))].sort();
  await app.launch();
  await app.waitForPosition();
  const position = await app.getPosition();
  const { lat, lon } = position;
  await insertFinds(page, [
    { lat, lon },
    { lat, lon, speciesId: 'suillus_luteus', weightGrams: 700 },
    { lat, lon: lon + 0.002 }
  ]);
  await expect.poll(listMarkerCounts).toEqual([3]);

  await app.pressMap(position);
  await expect.poll(listMarkerCounts).toEqual([1, 2]);
  await app.pressMap(position);
  await app.screen.getByRole('dialog', { name: '2 finds at this spot' }).getByText('Slippery jack').click();
  await expect(app.screen.getByRole('dialog', { name: 'Slippery jack' })).toContainText(/12 September 2025.*700\sg/);
  await app.getButton('Open').click();
  await expect(app.screen.getByRole('textbox', { name: 'Weight' })).toHaveValue('700');
});

test('reaches the card of a contaminated find from its row, and its species page from the card', async ({
  app,
  page
}) => {
  await app.launch();
  await insertFinds(page, [{ ...SAMPLE_POSITIONS.high, speciesId: 'imleria_badia' }]);
  await app.openTab('Finds');
  await expect(app.screen.getByTestId('find-row')).toContainText('High level');

  await app.getButton('Show on the map').click();
  const card = app.screen.getByRole('dialog', { name: 'Bay bolete' });
  await expect(card).toContainText(/High level.*Do not eat.*highest caesium uptake/);
  await expect(card).not.toContainText('Edible');

  await app.getButton('About this species').click();
  await expect(app.screen).toContainText(/Imleria badia.*Bitter bolete.*1 find/);
});

test('weighs the basket and renames the track in the sheet of a trip', async ({ app, page }) => {
  const track = createTrack(SAMPLE_POSITIONS.clear);
  const weightField = app.screen.getByRole('textbox', { name: 'Weight, g: Cep' });
  await app.launch();
  await page.evaluate(tracks => window.device.app.journal.saveRecords({ tracks }), [track]);
  await insertFinds(page, Array(3).fill({ ...SAMPLE_POSITIONS.clear, trackId: track.id, weightGrams: null }));
  await app.openTab('Tracks');
  await app.screen.getByText('3 finds').click();

  await weightField.fill('1,2');
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('dialog').getByRole('alert')).toContainText('grams or kilograms');
  await weightField.fill('1,005 kg');
  await app.screen.getByRole('textbox', { name: 'Track name' }).fill('Behind the lake');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(app.screen.getByRole('dialog')).toBeHidden();

  expect(await app.querySql('SELECT name FROM tracks')).toEqual([{ name: 'Behind the lake' }]);
  await app.openTab('Finds');
  await expect(app.screen.getByTestId('find-totals')).toHaveText(/3 finds.*1.005\skg/);
});
