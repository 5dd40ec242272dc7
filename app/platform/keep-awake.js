/** A third of the shortest auto-lock delay of iOS. */
const RENEWAL_INTERVAL_MS = 10000;

/** @returns {{ setEnabled: (isEnabled: boolean) => void }} */
export function createKeepAwakeAdapter({ KeepAwake, os }) {
  let intervalId = null;

  /** The camera re-enables the idle timer some time after it closes, and UIKit ignores an unchanged value. */
  function renewKeepAwake() {
    KeepAwake.deactivateKeepAwake();
    KeepAwake.activateKeepAwake();
  }

  return {
    setEnabled(isEnabled) {
      clearInterval(intervalId);
      intervalId = isEnabled && os === 'ios' ? setInterval(renewKeepAwake, RENEWAL_INTERVAL_MS) : null;
      isEnabled ? KeepAwake.activateKeepAwake() : KeepAwake.deactivateKeepAwake();
    }
  };
}
