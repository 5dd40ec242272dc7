/** Keeps a listener's effect running until it is cancelled, then calls `unsubscribe`. */
export async function keepSubscription(listenerApi, unsubscribe) {
  try {
    await listenerApi.pause(new Promise(() => {}));
  } finally {
    unsubscribe();
  }
}
