import { CONFIRMATION_FIX_COUNT, OFF_ROUTE_DISTANCE_M } from './update-progress';

/** Lower than `OFF_ROUTE_DISTANCE_M`, so that noise around that limit does not repeat the warning. */
const CLEAR_DISTANCE_M = 40;

export const NO_WARNING = { fixCount: 0, alertedOffsetM: 0, isAlertDue: false };

/** The warning shows while `fixCount` is positive. An alert is due once it is confirmed, and as the offset doubles. */
export function updateOffRouteWarning(previous, offsetM) {
  if (offsetM <= (previous.fixCount > 0 ? CLEAR_DISTANCE_M : OFF_ROUTE_DISTANCE_M)) {
    return NO_WARNING;
  }
  const fixCount = previous.fixCount + 1;
  const isAlertDue =
    fixCount >= CONFIRMATION_FIX_COUNT && offsetM > Math.max(OFF_ROUTE_DISTANCE_M, 2 * previous.alertedOffsetM);
  return { fixCount, alertedOffsetM: isAlertDue ? offsetM : previous.alertedOffsetM, isAlertDue };
}
