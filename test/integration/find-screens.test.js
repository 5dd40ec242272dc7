import { fireEvent, screen, waitForElementToBeRemoved, within } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectDraft } from 'redux-modules/find-editor';
import { journalChanged } from 'redux-modules/events';
import { openFindMarker, selectFindMarkers } from 'redux-modules/find-markers';
import { requireAuthentication } from 'redux-modules/secrets';
import { openPasscodeChange } from 'redux-modules/secrets/setup-screens';
import { insertRecordRows } from 'storage/journal/record-rows';
import { createFind, createPhoto, openNewFind, openSavedFind, readStoredFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, installProtection, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { waitForState } from '../support/wait-for-state';

let app;

const getTopScreen = () => within(screen.getByTestId('top-screen'));
const pressElement = element => runStep(() => void fireEvent.press(element));
const typeText = (label, text) => runStep(() => fireEvent.changeText(getTopScreen().getByLabelText(label), text));
const waitForWrites = () => runStep(() => app.journal.runExclusive(() => {}));
const getScreenName = () => selectActiveScreenName(app.store.getState());

async function enterPasscode(passcode) {
  for (const digit of passcode) {
    await pressText(digit);
  }
  await pressElement(getTopScreen().getByLabelText('Done'));
}

beforeEach(async () => {
  app = await renderApp(createTestDevice());
});

it('picks a listed species by search and a custom name', async () => {
  const findId = await runStep(() => openNewFind(app));
  await pressText('Choose species');
  await typeText('Search or type a name', 'БЛЕДНАЯ');
  const row = getTopScreen().getByRole('button', { name: /^Deathcap/ });
  expect(row).toHaveTextContent(/Deadly poisonous/);
  await pressElement(row);
  expect(getScreenName()).toBe(SCREENS.findEditor);

  await pressText('Deathcap');
  await typeText('Search or type a name', 'x'.repeat(81));
  expect(getTopScreen().getByText('Shorten the name to 80 characters.')).toBeOnTheScreen();
  expect(getTopScreen().queryByText('Use this name')).toBeNull();
  await typeText('Search or type a name', ' Lurid  bolete ');
  await pressText('Use this name');
  await pressText('Save');
  await waitForWrites();
  expect((await readStoredFind(app, findId)).customSpeciesName).toBe('Lurid bolete');
  await runStep(() => app.router.selectTab(SCREENS.finds));
  expect(getTopScreen().getByTestId('find-row')).toHaveTextContent(/Lurid bolete/);
});

it('shares the Mushroom of the day and changes it at midnight', async () => {
  app.deviceState.set('wallTimeMs', new Date(2026, 8, 12, 23, 59, 59).getTime());
  await runStep(() => app.router.selectTab(SCREENS.settings));
  await pressText('Share');
  const [, name] = /^My mushroom today: (.+) \(/.exec(app.deviceState.get('sharedText'));
  expect(getTopScreen().getByText(name)).toBeOnTheScreen();

  app.platform.clock.advanceWallTime(1000);
  await waitForElementToBeRemoved(() => getTopScreen().getByText(name), { timeout: 20000 });
  expect(getTopScreen().getByText('Which mushroom are you today?')).toBeOnTheScreen();
});

it('leaves the draft unmodified after a cancelled set-up, and does not save before a picked photo arrives', async () => {
  const findId = await runStep(() => openNewFind(app));
  await pressText('Secret find');
  await pressElement(getTopScreen().getByLabelText('Back'));
  expect(selectDraft(app.store.getState())).toMatchObject({ isSecret: false, isModified: false });

  let resolvePicker;
  app.deviceState.set('pickedPhotos', new Promise(resolve => (resolvePicker = resolve)));
  for (const text of ['Unknown mushroom', 'Gallery', 'Save']) {
    await pressText(text);
    await waitForWrites();
  }
  await runStep(() => resolvePicker([createPhoto('photo')]));
  await waitForWrites();
  await pressText('Save');
  await waitForWrites();
  expect((await readStoredFind(app, findId)).contents).toEqual(['photo']);
});

it("shows a scanner's guess on the map card with a warning, but never as edible", async () => {
  const { dispatch, getState } = app.store;
  const { id } = createFind();
  async function hasBadge(fields, badgeText) {
    insertRecordRows(app.database, 'find', [createFind({ id, ...fields })]);
    await runStep(() => dispatch(journalChanged()));
    await runStep(() => dispatch(openFindMarker(selectFindMarkers(getState())[0])));
    return getTopScreen().queryByText(badgeText) !== null;
  }
  expect(await hasBadge({}, 'Edible')).toBe(true);
  expect(await hasBadge({ scannerConfidence: 0.9 }, 'Edible')).toBe(false);
  expect(await hasBadge({ scannerConfidence: 0.9, speciesId: 'amanita_virosa' }, 'Deadly poisonous')).toBe(true);
});

it('closes the species picker on a lock, and says that a find with an unsaved secret switch is visible', async () => {
  await runStep(() => installProtection(app));
  const find = createFind();
  insertRecordRows(app.database, 'find', [find]);
  await runStep(() => openSavedFind(app, find.id));
  await pressText('Secret find');
  await pressText('Choose another species');
  expect(getScreenName()).toBe(SCREENS.speciesPicker);
  await runStep(() => backgroundAndReturn(app));
  await waitForWrites();
  expect(getScreenName()).toBe(SCREENS.findEditor);
  expect(getTopScreen().getByText('This find is not secret yet')).toBeOnTheScreen();
});

it('clears an unsubmitted passcode and a complete recovery code in the background', async () => {
  async function renderInBackground() {
    await runStep(() => app.deviceState.set('isBackgrounded', true));
    await runStep(() => app.deviceState.set('isBackgrounded', false));
  }
  await runStep(() => installProtection(app));
  app.deviceState.set('biometrics', 'cancelled');
  await runStep(() => void app.store.dispatch(requireAuthentication()));
  await pressText('4');
  await renderInBackground();
  expect(getTopScreen().getByLabelText('Digits entered: 0')).toBeOnTheScreen();

  await pressText('Forgot your passcode?');
  for (const [text, expectedText] of [
    ['1029 3847', '1029 3847'],
    [RECOVERY_CODE, '']
  ]) {
    await typeText('All 32 digits', text);
    await renderInBackground();
    expect(getTopScreen().getByLabelText('All 32 digits')).toHaveDisplayValue(expectedText);
  }
});

it('asks for a new passcode once when the change is authenticated with the recovery code', async () => {
  await runStep(() => installProtection(app));
  app.deviceState.set('biometrics', 'cancelled');
  await runStep(() => void app.store.dispatch(openPasscodeChange()));
  await pressText('Forgot your passcode?');
  await typeText('All 32 digits', RECOVERY_CODE);
  await pressText('Continue');
  await screen.findByText('New passcode', {}, { timeout: 20000 });
  await enterPasscode('1357');
  await enterPasscode('1357');
  await waitForState(app.store, state => selectActiveScreenName(state) !== SCREENS.unlock);
  await waitForWrites();
  expect(getScreenName()).toBe(SCREENS.map);
});
