/** The audio library reports an interruption only by ceasing its progress callbacks. */
export const STALL_TIMEOUT_MS = 5000;

/** Resolves when `selectIsStopped` is true, or when no `progressAction` has been dispatched for the stall timeout. */
export async function waitUntilStopped({ condition, getState }, { selectIsStopped, progressAction }) {
  let isStalled = false;
  while (!isStalled && !selectIsStopped(getState())) {
    isStalled = !(await condition(
      (action, state) => progressAction.match(action) || selectIsStopped(state),
      STALL_TIMEOUT_MS
    ));
  }
}
