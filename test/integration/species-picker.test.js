import { fireEvent, screen } from '@testing-library/react-native';
import { selectDraft } from 'redux-modules/find-editor';
import { persistDraft } from 'redux-modules/find-editor/draft';
import { pickSpecies } from 'redux-modules/find-editor/species';
import { openNewFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createTestDevice } from '../support/test-device';

it('reopens the picker with its typed name after a kill, and forgets the text once it is chosen', async () => {
  const device = createTestDevice();
  const killedApp = await renderApp(device);
  await runStep(() => openNewFind(killedApp));
  await runStep(() => void killedApp.store.dispatch(pickSpecies()));
  await runStep(() => fireEvent.changeText(screen.getByLabelText('Search or type a name'), 'Lurid bolete'));
  await runStep(() => killedApp.store.dispatch(persistDraft()));

  const { store } = await renderApp(device);
  await screen.findByDisplayValue('Lurid bolete', {}, { timeout: 20000 });
  await pressText('Use this name');

  expect(selectDraft(store.getState())).toMatchObject({
    customSpeciesName: 'Lurid bolete',
    texts: { speciesQuery: '' }
  });
}, 60000);
