import { fireEvent, screen, within } from '@testing-library/react-native';
import { selectDraft } from 'redux-modules/find-editor';
import { readAttachment } from 'redux-modules/find-records';
import { createPhoto, openNewFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createScannablePhoto, openScanner, scanGalleryPhotos } from '../support/scanner';
import { createTestDevice } from '../support/test-device';
import { waitForState } from '../support/wait-for-state';

describe('scanner', () => {
  let app;

  function scanWithProbabilities(probabilities) {
    app.deviceState.set('scanProbabilities', probabilities);
    return scanGalleryPhotos(app, [createScannablePhoto('scanned photo')]);
  }

  /** Resolves to the draft once it has an attachment, with that attachment's `photoContent`. */
  async function waitForScannedDraft() {
    await runStep(() => waitForState(app.store, state => selectDraft(state).attachments.length > 0));
    const draft = selectDraft(app.store.getState());
    const bytes = await app.store.dispatch(readAttachment(draft.id, draft.attachments[0]));
    return { ...draft, photoContent: Buffer.from(bytes).toString() };
  }

  beforeEach(async () => {
    app = await renderApp(createTestDevice());
    await runStep(() => openNewFind(app));
    await openScanner(app);
  });

  it('marks only poisonous candidates, names deadly look-alikes and confirms the selected candidate', async () => {
    await scanWithProbabilities({ agaricus_campestris: 0.7, amanita_phalloides: 0.2, lactarius_torminosus: 0.1 });
    const listTexts = element =>
      within(element)
        .getAllByText(/\w/)
        .map(text => text.props.children);
    expect(screen.getAllByRole('radio').map(listTexts)).toEqual([
      ['Field mushroom', 'Agaricus campestris', '70%'],
      ['Deathcap', 'Amanita phalloides', 'Deadly poisonous', '20%'],
      ['Woolly milkcap', 'Lactarius torminosus', '10%']
    ]);
    expect(screen.queryByText(/edible|safe/i)).toBeNull();
    expect(screen.getByTestId('deadly-warning')).toHaveTextContent(
      /: Deathcap, Destroying angel, Brown rollrim, Deadly fibrecap$/
    );

    await pressText('Woolly milkcap');
    await pressText('Confirm');
    expect(await waitForScannedDraft()).toMatchObject({
      speciesId: 'lactarius_torminosus',
      scannerConfidence: expect.closeTo(0.1),
      photoContent: 'scanned photo'
    });
  });

  it('states each verdict with three candidates, and stores no confidence after Choose manually', async () => {
    for (const [title, probabilities] of [
      ['Possible matches', { boletus_edulis: 0.98 }],
      ['The scanner is not sure', { boletus_edulis: 0.01, leccinum_scabrum: 0.009, suillus_luteus: 0.009 }],
      ['Probably an unlisted species', { boletus_edulis: 0.01, other_fungus: 0.97 }],
      ['No mushroom in this photo', { boletus_edulis: 0.01, not_fungus: 0.97 }]
    ]) {
      await scanWithProbabilities({ ...probabilities, imleria_badia: 0.01, tylopilus_felleus: 0.01 });
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(/^For reference only/)).toBeOnTheScreen();
      expect(screen.getAllByRole('radio')).toHaveLength(3);
      expect(screen.queryByTestId('deadly-warning')).toBeNull();
      await pressText('New photo');
    }

    await scanWithProbabilities({ not_fungus: 1 });
    await pressText('Choose manually');
    expect(await waitForScannedDraft()).toMatchObject({
      speciesId: null,
      scannerConfidence: null,
      photoContent: 'scanned photo'
    });
  });

  it('recovers from a camera error, a tiny photo, a cancelled picker and a model error', async () => {
    await runStep(() => fireEvent(screen.UNSAFE_getByType('CameraPreview'), 'error', new Error('camera is in use')));
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
    await pressText('Retry');
    await runStep(() => fireEvent(screen.UNSAFE_getByType('CameraPreview'), 'ready'));
    expect(screen.getByText('Take photo')).toBeEnabled();
    await runStep(() => app.deviceState.set('isBackgrounded', true));
    expect(screen.UNSAFE_queryByType('CameraPreview')).toBeNull();
    await runStep(() => app.deviceState.set('isBackgrounded', false));
    expect(screen.getByText('Take photo')).toBeDisabled();

    await scanGalleryPhotos(app, [createPhoto('4x3 pixels')]);
    expect(screen.getByText(/too small to scan/)).toBeOnTheScreen();
    await scanGalleryPhotos(app, []);
    expect(screen.queryByText(/too small to scan|Could not read/)).toBeNull();

    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await scanWithProbabilities({ boletus_edulis: NaN });
    logError.mockRestore();
    expect(screen.getByText('The scanner did not start')).toBeOnTheScreen();
    app.deviceState.set('scanProbabilities', { boletus_edulis: 1 });
    await pressText('Retry');
    expect(screen.getAllByText(/%$/).map(text => text.props.children)).toEqual(['99%', '<1%', '<1%']);
  });
});
