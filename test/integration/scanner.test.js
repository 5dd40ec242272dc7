import { fireEvent, screen, within } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { MAX_PHOTO_COUNT } from 'helpers/find-editor/draft';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectDraft } from 'redux-modules/find-editor';
import { addPhoto } from 'redux-modules/find-editor/attachments';
import { readAttachment } from 'redux-modules/find-records';
import { attachScannedPhoto } from 'redux-modules/scanner';
import { createPhoto, openNewFind, waitForEditor } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createScannablePhoto, openScanner, scanGalleryPhotos } from '../support/scanner';
import { createTestDevice } from '../support/test-device';

describe('scanner', () => {
  let device;
  let app;

  function scanWithProbabilities(probabilities) {
    app.deviceState.set('scanProbabilities', probabilities);
    return scanGalleryPhotos(app, [createScannablePhoto('scanned photo')]);
  }

  const getDraft = () => selectDraft(app.store.getState());
  const pressLabel = label => runStep(() => void fireEvent.press(screen.getAllByLabelText(label).at(-1)));

  function readPhotoContents() {
    const { id, attachments } = getDraft();
    return Promise.all(
      attachments.map(async photo => Buffer.from(await app.store.dispatch(readAttachment(id, photo))).toString())
    );
  }

  beforeEach(async () => {
    device = createTestDevice();
    app = await renderApp(device);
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
      [
        'Field mushroom',
        'Agaricus campestris',
        '70%',
        'Deadly look-alikes: Deathcap, Destroying angel, Deadly fibrecap'
      ],
      ['Deathcap', 'Amanita phalloides', '20%', 'Deadly poisonous'],
      ['Woolly milkcap', 'Lactarius torminosus', '10%', 'Deadly look-alike: Brown rollrim']
    ]);
    expect(screen.queryByText(/edible|safe/i)).toBeNull();
    expect(screen.getByTestId('deadly-warning')).toHaveTextContent(/It could be: Deathcap$/);

    await pressText('Woolly milkcap');
    await pressText('Confirm');
    expect(getDraft()).toMatchObject({ speciesId: 'lactarius_torminosus', scannerConfidence: expect.closeTo(0.1) });
    expect(await readPhotoContents()).toEqual(['scanned photo']);
  });

  it('names an improbable deadly look-alike on its row, without the banner', async () => {
    await scanWithProbabilities({ russula_virescens: 1 });
    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Deadly look-alike: Deathcap$/);
    expect(screen.queryByTestId('deadly-warning')).toBeNull();
  });

  it("opens a candidate's species page and returns to the same selection", async () => {
    await scanWithProbabilities({ agaricus_campestris: 0.7, amanita_phalloides: 0.3 });
    await pressLabel('About Deathcap');
    expect(selectActiveScreenName(app.store.getState())).toBe(SCREENS.speciesPage);
    await pressLabel('Back');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Field mushroom/);
  });

  it('states each verdict on a mushroom with three candidates', async () => {
    for (const [title, probabilities] of [
      ['Possible matches', { boletus_edulis: 0.98 }],
      ['The scanner is not sure', { boletus_edulis: 0.01, leccinum_scabrum: 0.009, suillus_luteus: 0.009 }],
      ['Probably an unlisted species', { boletus_edulis: 0.01, other_fungus: 0.97 }]
    ]) {
      await scanWithProbabilities({ ...probabilities, imleria_badia: 0.01, tylopilus_felleus: 0.01 });
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(/^For reference only/)).toBeOnTheScreen();
      expect(screen.getAllByRole('radio')).toHaveLength(3);
      expect(screen.queryByTestId('deadly-warning')).toBeNull();
      await pressText('New photo');
    }
  });

  it('offers nothing to confirm without a mushroom, and keeps the photo for Choose manually', async () => {
    await scanWithProbabilities({ not_fungus: 0.9, amanita_phalloides: 0.1 });
    expect(screen.getByText('No mushroom in this photo')).toBeOnTheScreen();
    expect(screen.getByText('New photo')).toBeEnabled();
    expect(screen.queryByText(/Confirm|Deathcap|%/)).toBeNull();

    await pressText('Choose manually');
    expect(getDraft()).toMatchObject({ speciesId: null, scannerConfidence: null });
    expect(await readPhotoContents()).toEqual(['scanned photo']);
  });

  it('keeps the photo through a kill during classification', async () => {
    app.platform.classifier.computeLogits = () => new Promise(() => {});
    await scanGalleryPhotos(app, [createScannablePhoto('scanned photo')]);
    expect(screen.getByText('Scanning…')).toBeOnTheScreen();

    app = await device.launchApp();
    await waitForEditor(app);
    expect(await readPhotoContents()).toEqual(['scanned photo']);
  });

  it('replaces its photo on a retake, but not by a cancelled or unusable one', async () => {
    await scanGalleryPhotos(app, [createScannablePhoto('first')]);
    await pressText('New photo');
    await scanGalleryPhotos(app, []);
    await scanGalleryPhotos(app, [createPhoto('4x3 pixels')]);
    expect(await readPhotoContents()).toEqual(['first']);

    await scanGalleryPhotos(app, [createScannablePhoto('second')]);
    expect(await readPhotoContents()).toEqual(['second']);
  });

  it('scans an attached photo without copying it, and a retake does not replace it', async () => {
    await runStep(() => app.store.dispatch(addPhoto(createScannablePhoto('attached'))));
    const decodePhoto = jest.spyOn(app.platform.imageDecoder, 'decodePhoto');
    await pressLabel('Photo 1');
    expect(Buffer.from(decodePhoto.mock.lastCall[0].bytes).toString()).toBe('attached');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(await readPhotoContents()).toEqual(['attached']);

    await pressText('New photo');
    await scanGalleryPhotos(app, [createScannablePhoto('new')]);
    expect(await readPhotoContents()).toEqual(['attached', 'new']);
  });

  it('scans for a find without a free photo slot, and removes none of its photos', async () => {
    const contents = Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => `photo ${index}`);
    await runStep(() => Promise.all(contents.map(content => app.store.dispatch(addPhoto(createPhoto(content))))));
    await scanGalleryPhotos(app, [createScannablePhoto('first')]);
    await pressText('New photo');
    await scanGalleryPhotos(app, [createScannablePhoto('second')]);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByText(/^The photo was not added/)).toBeOnTheScreen();
    expect(await readPhotoContents()).toEqual(contents);
  });

  it('does not attach a late photo to another find', async () => {
    await runStep(() => app.store.dispatch(attachScannedPhoto('closed-find-id', createScannablePhoto('late'), null)));
    expect(await readPhotoContents()).toEqual([]);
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
    await scanGalleryPhotos(app, [null]);
    expect(screen.getByText(/^Could not read/)).toBeOnTheScreen();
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
