import { createPolyline } from './return-tracks';
import { createTestDevice } from './test-device';

/** Returns a running app's commands for guidance tests. Positions are `eastM,northM` pairs, as in `createPolyline`. */
export async function launchGuidanceApp() {
  const device = createTestDevice();
  const driver = {
    device,
    app: await device.launchApp(),
    selectValue: selector => selector(driver.app.store.getState()),
    dispatch: action => driver.app.store.dispatch(action),
    getVibrationCount: () => device.deviceState.get('vibrationCount', 0),
    advanceTime: durationMs => driver.app.platform.clock.advanceWallTime(durationMs),
    jumpTo: corner => driver.app.platform.location.jumpTo(createPolyline(corner)[0]),
    walkThrough: corners =>
      driver.app.platform.location.feedRoute(
        createPolyline(corners, 5).map((position, index) => ({ ...position, elapsedSec: index * 4 }))
      ),
    async restartApp() {
      driver.app = await device.launchApp();
    }
  };
  return driver;
}
