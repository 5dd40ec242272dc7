import { appStarted } from 'redux-modules/events';

/**
 * Keeps the subscription of `subscribe(listenerApi)`, which resolves to its unsubscribe function, while `selectIsNeeded`
 * holds. One loop ensures that a subscription ends before the next starts.
 */
export function subscribeWhile(startListening, selectIsNeeded, subscribe) {
  startListening({
    actionCreator: appStarted,
    async effect(action, listenerApi) {
      while (!listenerApi.signal.aborted) {
        const isNeeded = selectIsNeeded(listenerApi.getState());
        const unsubscribe = isNeeded ? await subscribe(listenerApi) : null;
        try {
          if (selectIsNeeded(listenerApi.getState()) === isNeeded) {
            await listenerApi.condition((nextAction, state) => selectIsNeeded(state) !== isNeeded);
          }
        } finally {
          unsubscribe?.();
        }
      }
    }
  });
}
