/** Methods that stay pending while their dialog is open. Only Android moves the app to the background for them. */
const DIALOG_METHODS = [
  ['fileDialogs', 'pickFile'],
  ['fileDialogs', 'saveFile'],
  ['imagePicker', 'pickPhotos'],
  ['keychain', 'getBiometricItem'],
  ['keychain', 'setBiometricItem'],
  ['permissions', 'requestPermission'],
  ['sharing', 'shareText'],
  ['widgets', 'requestLiveActivityPermission']
];

/** Methods that launch another app, and resolve before this one is in the background. */
const LAUNCH_METHODS = [
  ['permissions', 'openLocationSettings'],
  ['permissions', 'openSettings'],
  ['sms', 'openComposer']
];

const LAUNCH_TIMEOUT_MS = 3000;

/**
 * Returns `platform` with `appState.isSystemDialogOpen()`. Read when the app enters the background, it tells whether
 * the app itself caused that, rather than the user locking the phone or switching apps.
 */
export function trackSystemDialogs(platform, os) {
  const { appState, clock } = platform;
  const trackedPlatform = { ...platform };
  let openDialogCount = 0;
  let launchDeadlineMs = -Infinity;

  async function runDialog(callMethod) {
    openDialogCount++;
    try {
      return await callMethod();
    } finally {
      openDialogCount--;
    }
  }

  async function runLaunch(callMethod) {
    launchDeadlineMs = clock.getMonotonicTimeMs() + LAUNCH_TIMEOUT_MS;
    try {
      return await callMethod();
    } catch (error) {
      launchDeadlineMs = -Infinity;
      throw error;
    }
  }

  function wrapMethods(methods, runMethod) {
    for (const [member, name] of methods) {
      const invokeMethod = (...args) => runMethod(() => platform[member][name](...args));
      trackedPlatform[member] = { ...trackedPlatform[member], [name]: invokeMethod };
    }
  }

  wrapMethods(os === 'android' ? DIALOG_METHODS : [], runDialog);
  wrapMethods(LAUNCH_METHODS, runLaunch);
  trackedPlatform.appState = {
    isSystemDialogOpen: () => openDialogCount > 0 || clock.getMonotonicTimeMs() < launchDeadlineMs,
    watchForeground: onChange =>
      appState.watchForeground(isForeground => {
        launchDeadlineMs = isForeground ? -Infinity : launchDeadlineMs;
        onChange(isForeground);
      })
  };
  return trackedPlatform;
}
