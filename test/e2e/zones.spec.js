import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { expect, test } from './support/fixtures';

test('names the zone at the position, explains a tapped zone, hides the layer and warns on entry and on saving', async ({
  app,
  page,
  baseURL
}) => {
  const requestOrigins = new Set();
  page
    .context()
    .on('request', request => request.url().startsWith('http') && requestOrigins.add(new URL(request.url()).origin));
  const chip = app.screen.getByTestId('zone-status');
  const dialog = app.screen.getByRole('dialog');
  const closeDialog = () => dialog.getByRole('button', { name: 'Close' }).click();

  await app.launch({ position: SAMPLE_POSITIONS.clear });
  await expect(chip).toContainText('No known contamination');

  await app.jumpTo(SAMPLE_POSITIONS.abroad);
  await expect(chip).toContainText('No data');
  await expect.poll(() => app.getRenderedFeatures('overview-labels')).toContainEqual({ kind: 'noData' });
  await chip.click();
  await expect(dialog).toContainText('The map covers only Belarus.');
  await closeDialog();

  await app.jumpTo(SAMPLE_POSITIONS.high);
  await expect(chip).toContainText('High level');
  const warning = app.screen.getByRole('alert').filter({ hasText: 'Gathering is forbidden.' });
  await warning.getByRole('button', { name: 'Close' }).click();
  await expect(warning).toBeHidden();
  expect(await app.getDeviceValue('vibrationCount')).toBe(1);

  await expect
    .poll(() => app.getRenderedFeatures('zones'))
    .toContainEqual(expect.objectContaining({ id: 'yelsk-high' }));
  await app.pressMap(SAMPLE_POSITIONS.high);
  await expect(dialog).toContainText(/Yelsk.*High level.*Gathering is forbidden here.*1 February 2010/);
  await closeDialog();

  await app.getButton('Map layers').click();
  await expect(dialog).toContainText(/boundaries are approximate.*1 February 2010.*estimate from 2006 maps/);
  await dialog.getByRole('switch', { name: 'Radiation zones' }).click();
  await expect.poll(() => app.getRenderedFeatures('zone')).toEqual([]);
  await closeDialog();
  await expect(chip).toContainText('High level');

  await app.getButton('Add find').click();
  await app.screen.getByText('Choose species').click();
  await app.screen.getByRole('textbox').fill('imleria');
  await app.screen.getByText('Imleria badia').click();
  await app.getButton('Save').click();
  await expect(dialog).toContainText(/High level.*highest caesium uptake/);
  await app.getButton('Save anyway').click();

  await app.setDeviceValue('gpsSignal', 'disabled');
  await expect(chip).toContainText('Position unknown');
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('labels the overview map in the selected language, and adds villages when zoomed in', async ({ app }) => {
  const getLabelTexts = () =>
    app.screen
      .getByTestId('map')
      .evaluate(
        ({ map }) => map?.queryRenderedFeatures().map(({ layer }) => String(layer.layout?.['text-field'])) ?? []
      );

  await app.launch({ position: { lat: 53.9, lon: 30.34 } });
  await app.waitForPosition();
  await expect.poll(getLabelTexts).toContain('Mogilev');
  await app.openTab('Settings');
  await app.screen.getByRole('button', { name: 'Language' }).click();
  await app.screen.getByRole('radio', { name: 'Беларуская' }).click();
  await app.openTab('Карта');
  await expect.poll(getLabelTexts).toContain('Магілёў');
  await app.getButton('Наблізіць').click();
  await expect.poll(() => app.getRenderedFeatures('overview-villages')).toContainEqual({ name: 'Вейно' });
});
