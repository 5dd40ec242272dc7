import { expect, test } from './support/fixtures';

const GPX = `<gpx><wpt lat="53.98" lon="26.5"><name>Porcini</name></wpt>
  <rte><name>Old route</name><rtept lat="53.975" lon="26.5"/><rtept lat="53.98" lon="26.5"/></rte></gpx>`;

async function chooseFile(page, app, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.getButton('Choose a file').click()]);
  await fileChooser.setFiles(file);
}

test('imports a file, backs it up, and restores a deleted find', async ({ page, app }) => {
  const openRow = title => app.screen.getByText(title, { exact: true }).click();
  await app.launch();
  await app.openTab('Settings');
  await openRow('Import');
  await chooseFile(page, app, { name: 'spots.gpx', mimeType: 'application/octet-stream', buffer: Buffer.from(GPX) });
  await app.getButton('Add to the journal').click();
  await app.getButton('Done').click();

  await openRow('Backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.getButton('Save a backup').click()]);
  await app.getButton('Done').click();
  await expect(app.screen.getByText('No new finds since then')).toBeVisible();

  const [{ id }] = await app.querySql('SELECT id FROM finds');
  await page.evaluate(findId => window.device.app.journal.deleteFind(findId), id);
  await openRow('Restore from a backup');
  await chooseFile(page, app, await download.path());
  await app.getButton('Restore').click();
  await app.getButton('Done').click();
  await app.relaunch();
  expect(await app.querySql('SELECT id, speciesId FROM finds')).toEqual([{ id, speciesId: 'boletus_edulis' }]);
  expect(await app.querySql('SELECT name FROM tracks')).toEqual([{ name: 'Old route' }]);
});
