import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { useWarnings } from 'containers/pocket-mode/use-warnings';
import { selectActiveTrack, startRecording } from 'redux-modules/recording';
import { startReturn } from 'redux-modules/guidance';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

function readWarnings({ store, i18n }) {
  const { result, unmount } = renderHook(useWarnings, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </Provider>
    )
  });
  unmount();
  return result.current;
}

it('explains each vibration and an interruption while the map is covered', async () => {
  const app = await createTestDevice().launchApp();
  app.store.dispatch(startRecording());
  const endPosition = feedSections(app, TRACK_START, { northM: 60 });
  app.store.dispatch(startReturn(selectActiveTrack(app.store.getState()).id));
  const offRoutePosition = feedSections(app, endPosition, { eastM: 60 });
  expect(readWarnings(app)).toEqual([expect.stringContaining('off the track')]);

  feedSections(app, offRoutePosition, { eastM: -60, northM: -60 });
  expect(readWarnings(app)).toEqual(['You are back at the start of the track.']);

  app.platform.location.emitFix(SAMPLE_POSITIONS.high);
  app.deviceState.set('isBackgrounded', true);
  app.platform.clock.advanceWallTime(420000);
  app.deviceState.set('isBackgrounded', false);
  expect(readWarnings(app).join(' ')).toMatch(/Gathering is forbidden.*interrupted for 7\smin/);
});
