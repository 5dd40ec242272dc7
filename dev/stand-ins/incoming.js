/** Does what the phone does for a 'shortcut', 'text' or 'file': stores it and brings the app to the foreground. */
export function sendToApp(deviceState, kind, payload) {
  deviceState.set(`pendingRequest.${kind}`, payload);
  deviceState.set('isBackgrounded', false);
}

export function createIncomingStandIn({ deviceState }) {
  function watchRequests(kind, onRequest) {
    const name = `pendingRequest.${kind}`;
    function takeRequest(payload) {
      if (payload) {
        deviceState.set(name, null);
        onRequest(payload);
      }
    }
    takeRequest(deviceState.get(name));
    return deviceState.subscribe(name, takeRequest);
  }

  return {
    watchShortcuts: onShortcut => watchRequests('shortcut', onShortcut),
    watchTexts: onText => watchRequests('text', onText),
    watchFiles: onFile => watchRequests('file', onFile)
  };
}
