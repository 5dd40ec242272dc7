import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AUDIO_CACHE_DIRECTORY } from 'config/constants';
import { editDraft } from 'redux-modules/find-editor/draft';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { openSmsScreen } from 'redux-modules/sms';
import { createFind, openNewFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, protectSecrets } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const POSITION = { lat: 54.30137, lon: 26.90173 };
const WAIT_OPTIONS = { timeout: 20000 };

let app;

beforeEach(async () => {
  app = await renderApp(createTestDevice());
  await runStep(() => protectSecrets(app));
});

it('keeps the voice note of a secret find when a lock interrupts its recording', async () => {
  const audioBytes = Uint8Array.of(9, 8, 7, 6);
  app.deviceState.set('microphoneBytes', audioBytes);
  await runStep(() => openNewFind(app, POSITION));
  await runStep(() => app.store.dispatch(editDraft({ isSecret: true })));
  await pressText('Record a voice note');
  await runStep(() => app.platform.audio.emitProgress(3000));
  await runStep(() => backgroundAndReturn(app));
  expect(screen.queryByText('Record a voice note')).toBeNull();
  expect(await app.platform.files.listFiles(AUDIO_CACHE_DIRECTORY)).toEqual([]);

  await runStep(() => app.store.dispatch(unlockWithBiometrics()));
  fireEvent.press(await screen.findByLabelText('Play voice note', {}, WAIT_OPTIONS));
  await waitFor(() => expect(app.platform.audio.getPlayingBytes()).toEqual(audioBytes), WAIT_OPTIONS);
});

it('hides the SMS of a secret find and of a chosen point on lock, and sends each after unlock', async () => {
  const find = createFind({ ...POSITION, isSecret: true });
  await runStep(() => app.journal.saveFind(find));

  for (const target of [{ findId: find.id }, { position: POSITION }]) {
    app.deviceState.set('smsDraft', null);
    await runStep(() => void app.store.dispatch(openSmsScreen(target)));
    expect(screen.getByText(/^Lat, Lon/)).toBeTruthy();
    await runStep(() => backgroundAndReturn(app));
    expect(screen.getByText('This place is hidden')).toBeTruthy();
    expect(screen.queryByText(/^Lat, Lon/)).toBeNull();

    await runStep(() => app.store.dispatch(unlockWithBiometrics()));
    await pressText('Дача');
    expect(app.deviceState.get('smsDraft').body).toContain('Lat, Lon: 54.30137, 26.90173');
  }
});
