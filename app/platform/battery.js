const POLL_INTERVAL_MS = 30000;

/**
 * @typedef {object} Battery
 * @property {(onStatus: (status: { percent: number, isCharging: boolean }) => void) => Function} watchStatus Reports
 *   the current status and each change, and nothing while the level is unknown. Returns the unsubscribe function.
 */

/** @returns {Battery} */
export function createBatteryAdapter({ BaravikModule }) {
  return {
    watchStatus(onStatus) {
      let isActive = true;
      let previousStatus = null;

      function reportStatus(status) {
        const hasChanged =
          status.percent !== previousStatus?.percent || status.isCharging !== previousStatus.isCharging;
        if (isActive && hasChanged && status.percent >= 0) {
          previousStatus = status;
          onStatus(status);
        }
      }

      const pollStatus = () => BaravikModule.getBatteryStatus().then(reportStatus).catch(console.error);
      const intervalId = setInterval(pollStatus, POLL_INTERVAL_MS);
      pollStatus();
      return () => {
        isActive = false;
        clearInterval(intervalId);
      };
    }
  };
}
