/** Resolves once `predicate(state)` is truthy. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
