const getButtonByKey = async (app, key) => app.getButton(await app.translateKey(key));

export async function openPocketMode(app) {
  await (await getButtonByKey(app, 'map.menu')).click();
  await (await getButtonByKey(app, 'pocketMode.title')).click();
  await (await getButtonByKey(app, 'pocketMode.exit')).waitFor();
}

export async function leavePocketMode(app) {
  const thumb = await getButtonByKey(app, 'pocketMode.exit');
  const { mouse } = thumb.page();
  await thumb.hover();
  const { y } = await thumb.boundingBox();
  await mouse.down();
  await mouse.move(thumb.page().viewportSize().width - 1, y, { steps: 3 });
  await mouse.up();
  await thumb.waitFor({ state: 'hidden' });
}

/** Holds a button of pocket mode until it asks to be released. */
export async function holdButton(app, name) {
  const button = app.getButton(name);
  const releaseText = await app.translateKey('pocketMode.release');
  await button.hover();
  await button.page().mouse.down();
  await button.page().waitForFunction(text => document.body.textContent.includes(text), releaseText);
  await button.page().mouse.up();
}
