import pLimit from 'p-limit';

/** `BaravikModule` is the app's own native module. */
export function createWidgetsAdapter({ BaravikModule, Permissions, os }) {
  // ActivityKit is asynchronous: overlapping writes could leave an older state on screen.
  const runExclusively = pLimit(1);
  return {
    /** Updates the widgets, and starts, updates or ends the live activity according to `summary.recording`. */
    writeSummary: summary => runExclusively(() => BaravikModule.writeSummary(JSON.stringify(summary))),
    /** Android's live activity is a notification. iOS asks by itself, on the lock screen. */
    isLiveActivityPermissionRequired: os === 'android',
    requestLiveActivityPermission: () => Permissions.requestNotifications()
  };
}
