import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createI18n } from 'helpers/i18n/create-i18n';
import { acceptDisclaimer, showTabs } from 'redux-modules/app';
import { startCore } from '../../app/core';
import { createDeviceState } from '../../dev/device-state';
import { createFakePlatform } from '../fakes';
import { createFakeRouter } from '../fakes/router';

const openDevices = new Set();

/** Waits until promise chains that need no timer and no cryptography have run. */
export async function flushPromises() {
  await setImmediate();
}

/** Returns a simulated phone whose disk and `deviceState` outlive the app's processes. */
export function createTestDevice() {
  const directory = mkdtempSync(path.join(tmpdir(), 'baravik-'));
  const deviceState = createDeviceState();
  let runningApp = null;

  function killApp() {
    runningApp?.stopListeners?.();
    runningApp?.platform.faults.killProcess();
    runningApp = null;
  }

  /** Kills the running app and resolves to `start(platform)` on a new platform object. */
  async function startProcess(start, platformOverrides) {
    killApp();
    const platform = { ...createFakePlatform({ directory, deviceState }), ...platformOverrides };
    runningApp = { platform };
    runningApp = { platform, deviceState, ...(await start(platform)) };
    await flushPromises();
    return runningApp;
  }

  const device = {
    directory,
    deviceState,
    killApp,
    startProcess,
    /** Starts the store and database without screens, past onboarding unless `isOnboarded` is false. */
    launchApp: ({ language = 'en', isOnboarded = true, platformOverrides, selectFault = () => null } = {}) =>
      startProcess(async platform => {
        platform.faults.setFaultSelector(selectFault);
        const core = await startCore({ platform, i18n: createI18n(language), router: createFakeRouter() });
        if (isOnboarded) {
          await core.store.dispatch(acceptDisclaimer());
          await core.store.dispatch(showTabs());
        }
        return core;
      }, platformOverrides),
    dispose() {
      killApp();
      rmSync(directory, { recursive: true, force: true });
      openDevices.delete(device);
    }
  };
  openDevices.add(device);
  return device;
}

export function disposeTestDevices() {
  openDevices.forEach(device => device.dispose());
}
