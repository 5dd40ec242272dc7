import { getTimes } from 'suncalc';
import { createStraightRoute } from '../../support/routes';

const HOUR_MS = 3600000;

/** Moves the device's clock out of the hours around sunset, in which a recording gets an extra warning. */
function getDefaultClockOffsetMs() {
  const { sunset } = getTimes(new Date(), 53.9, 27);
  return Math.abs(sunset - Date.now()) < 2 * HOUR_MS ? -4 * HOUR_MS : 0;
}

/** Returns the operations that browser tests perform on the app and on the simulated device. */
export function createAppDriver(page) {
  const screen = page.getByTestId('top-screen');
  const mapElement = page.getByTestId('map');
  const waitForLaunch = () => page.waitForFunction(() => window.device);
  const getPosition = () => page.evaluate(() => window.device.gps.getPosition());
  const translateKey = key => page.evaluate(name => window.device.app.i18n.t(name), key);
  const setDeviceValue = (name, value) =>
    page.evaluate(entry => window.device.deviceState.set(...entry), [name, value]);

  async function projectPosition({ lat, lon }) {
    return mapElement.evaluate(({ map }, lngLat) => ({ ...map.project(lngLat) }), [lon, lat]);
  }

  return {
    /** The visible screen; lower screens stay in the DOM. */
    screen,
    getPosition,
    setDeviceValue,
    translateKey,
    getDeviceValue: name => page.evaluate(valueName => window.device.deviceState.get(valueName), name),
    getButton: name => screen.getByRole('button', { name, exact: true }),
    openTab: name => page.getByRole('tab', { name }).click(),
    getState: () => page.evaluate(() => window.device.app.store.getState()),
    querySql: sql => page.evaluate(query => window.device.app.database.execute(query), sql),
    waitForPosition: () => page.waitForFunction(() => window.device.app.store.getState().location.isPositionCurrent),
    jumpTo: position => page.evaluate(target => window.device.gps.jumpTo(target), position),

    /** Installs the app on a device with the given device state, past onboarding unless `isOnboarded` is false. */
    async launch({ isOnboarded = true, ...deviceValues } = {}) {
      await page.addInitScript(
        entries =>
          localStorage.length === 0 &&
          entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
        [
          ['device-state', { isAutoWalkEnabled: false, clockOffsetMs: getDefaultClockOffsetMs(), ...deviceValues }],
          ['flag:disclaimerAccepted', isOnboarded]
        ]
      );
      await page.goto('/');
      await waitForLaunch();
    },

    /** Closes each notice on the map that can be closed. */
    async dismissNotices() {
      const closeButtons = screen.getByRole('button', { name: await translateKey('common.close'), exact: true });
      do {
        await closeButtons.first().click();
      } while ((await closeButtons.count()) > 0);
    },

    async relaunch() {
      await page.reload();
      await waitForLaunch();
    },

    async backgroundAndReturn() {
      await setDeviceValue('isBackgrounded', true);
      await setDeviceValue('isBackgrounded', false);
    },

    /** Feeds a straight walk of `{ eastM, northM }`, or a stop of `{ durationSec }`, from the current position. */
    async walk(options) {
      await page.evaluate(
        route => window.device.gps.feedRoute(route),
        createStraightRoute(await getPosition(), options)
      );
    },

    /** Returns the properties of each feature that the map has drawn from a source whose id starts with `sourcePrefix`. */
    getRenderedFeatures: sourcePrefix =>
      mapElement.evaluate(
        ({ map }, prefix) =>
          (map?.queryRenderedFeatures() ?? [])
            .filter(feature => feature.source.startsWith(prefix))
            .map(feature => feature.properties),
        sourcePrefix
      ),

    pressMap: async position => mapElement.click({ position: await projectPosition(position) }),

    /** Holds the map's centre until its sheet opens; a busy page may handle a timed release before its own timer. */
    async longPressMap() {
      await page.waitForFunction(() => document.querySelector('[data-testid="map"]').map?.loaded());
      await mapElement.hover();
      await page.mouse.down();
      await screen.getByRole('dialog').waitFor();
      await page.mouse.up();
    }
  };
}
