import { fireEvent, screen, within } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectDraft } from 'redux-modules/find-editor';
import { findsChanged } from 'redux-modules/events';
import { openFindMarker, selectFindMarkers } from 'redux-modules/find-markers';
import { openCredentialChange } from 'redux-modules/secrets/setup-screens';
import { writeFind } from 'storage/finds/find-repository';
import { createFind, createPhoto, openNewFind, openSavedFind, readStoredFind } from '../support/finds';
import { renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, installProtection, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { waitForState } from '../support/wait-for-state';

let app;

const getTopScreen = () => within(screen.getByTestId('top-screen'));
const pressElement = element => runStep(() => void fireEvent.press(element));
const pressText = text => pressElement(getTopScreen().getByText(text));
const waitForWrites = () => runStep(() => app.mediaStore.drainDeletionQueue());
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
    writeFind(app.database, createFind({ id, ...fields }));
    await runStep(() => dispatch(findsChanged()));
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
  writeFind(app.database, find);
  await runStep(() => openSavedFind(app, find.id));
  await pressText('Secret find');
  await pressText('Boletus edulis');
  expect(getScreenName()).toBe(SCREENS.speciesPicker);
  await runStep(() => backgroundAndReturn(app));
  await waitForWrites();
  expect(getScreenName()).toBe(SCREENS.findEditor);
  expect(getTopScreen().getByText('This find is not secret yet')).toBeOnTheScreen();
});

it('asks for a new passcode once when the change is authenticated with the recovery code', async () => {
  await runStep(() => installProtection(app));
  app.deviceState.set('biometrics', 'cancelled');
  await runStep(() => void app.store.dispatch(openCredentialChange('passcode')));
  await pressText('Forgot your passcode?');
  await runStep(() => fireEvent.changeText(getTopScreen().getByLabelText('All 32 digits'), RECOVERY_CODE));
  await pressText('Continue');
  await screen.findByText('New passcode', {}, { timeout: 20000 });
  await enterPasscode('1357');
  await enterPasscode('1357');
  await waitForState(app.store, state => selectActiveScreenName(state) !== SCREENS.unlock);
  await waitForWrites();
  expect(getScreenName()).toBe(SCREENS.map);
});
