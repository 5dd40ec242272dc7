import { fireEvent, screen } from '@testing-library/react-native';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { openSmsScreen } from 'redux-modules/sms';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { backgroundAndReturn, protectSecrets } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const POSITION = { lat: 54.3, lon: 26.9 };

let app;

const openScreen = target => runStep(() => void app.store.dispatch(openSmsScreen(target)));
const getRecipientField = () => screen.getByLabelText('To: name or number');
const typeRecipient = text => runStep(() => fireEvent.changeText(getRecipientField(), text));

async function composeMessage(recipient) {
  await typeRecipient(recipient);
  await pressText('Write SMS');
  return app.deviceState.get('smsDraft');
}

async function loseSignalFor50Minutes() {
  await runStep(() => app.platform.location.jumpTo(POSITION));
  await runStep(() => backgroundAndReturn(app));
  app.platform.clock.advanceWallTime(50 * 60000);
}

beforeEach(async () => {
  app = await renderApp(createTestDevice());
});

it('sends the rough position with its own accuracy under a weak signal', async () => {
  await loseSignalFor50Minutes();
  const fixes = [0, 2, 4, 6, 8, 10].map(elapsedSec => ({ elapsedSec, lat: 54.327, lon: 26.9, accuracyM: 120 }));
  await runStep(() => app.platform.location.feedRoute(fixes));
  await openScreen();
  expect((await composeMessage('112')).body).toMatch(/^Lat, Lon: 54\.32700, 26\.90000 \(±120 m\)\nhttps/);
});

it('sends the last position with its time when there is no signal', async () => {
  await loseSignalFor50Minutes();
  await openScreen();
  expect((await composeMessage('112')).body).toMatch(
    /^Lat, Lon: 54\.30000, 26\.90000 \(±8 m\)\nLast known position: 12 September 2026, \d\d:00\nhttps/
  );
});

it('completes a number from the one contact that ends in it, and refuses it otherwise', async () => {
  app.deviceState.set('contacts', [{ id: '1', name: 'Сын', phones: [{ number: '+375 29 765-43-21' }] }]);
  await openScreen({ position: POSITION });
  expect(await composeMessage('765-43-22')).toBeFalsy();
  expect(screen.getByText(/^Too few or too many digits/)).toBeTruthy();
  expect((await composeMessage('765-43-21')).phoneNumber).toBe('+375297654321');
});

it('keeps the typed recipient across a lock', async () => {
  await runStep(() => protectSecrets(app));
  await openScreen({ position: POSITION });
  await typeRecipient('8 29 123');
  await runStep(() => backgroundAndReturn(app));
  expect(screen.queryByText(/^Lat, Lon/)).toBeNull();
  await runStep(() => app.store.dispatch(unlockWithBiometrics()));
  expect(getRecipientField().props.value).toBe('8 29 123');
});
