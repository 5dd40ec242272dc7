import { setImmediate } from 'node:timers/promises';

/**
 * Resolves to `response`, which may be a promise, as a system dialog does. Android moves the app to the background
 * meanwhile, and delivers the result before it resumes the app. iOS reports `iosAppState`.
 */
export async function showSystemDialog({ deviceState, os }, response, iosAppState = 'active') {
  deviceState.set('appState', os === 'android' ? 'background' : iosAppState);
  try {
    return await response;
  } finally {
    setImmediate().then(() => deviceState.set('appState', 'active'));
  }
}
