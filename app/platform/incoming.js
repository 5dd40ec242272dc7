/**
 * @typedef {object} Incoming What the system and other apps send to the app. Native code holds the latest request of
 *   each kind until it is taken, so it arrives once whether or not JavaScript was running, possibly before the first
 *   screen or the foreground event. Each function supports one subscriber and returns its unsubscribe function.
 * @property {(onShortcut: (shortcutId: string) => void) => Function} watchShortcuts
 * @property {(onText: (text: string) => void) => Function} watchTexts `geo:` links and shared text, on Android.
 * @property {(onFile: (file: import('./file-dialogs').ExternalFile) => void) => Function} watchFiles "Open with".
 */

/** @returns {Incoming} */
export function createIncomingAdapter({ BaravikModule, NativeEventEmitter }) {
  function watchRequests(kind, onRequest) {
    const takeRequest = () =>
      BaravikModule.takePendingRequest(kind)
        .then(payload => payload && onRequest(payload))
        .catch(console.error);
    const subscription = new NativeEventEmitter(BaravikModule).addListener('requestPending', takeRequest);
    takeRequest();
    return () => subscription.remove();
  }

  return {
    watchShortcuts: onShortcut => watchRequests('shortcut', onShortcut),
    watchTexts: onText => watchRequests('text', onText),
    watchFiles: onFile => watchRequests('file', json => onFile({ name: null, sizeBytes: null, ...JSON.parse(json) }))
  };
}
