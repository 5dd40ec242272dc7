const STORAGE_KEY = 'zoneWarnings';

/** Resolves to the stored `{ lastStatus, acknowledgements }`, or to null. It holds no position. */
export async function readWarningHistory(keyValueStorage) {
  return JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? null);
}

export async function writeWarningHistory(keyValueStorage, history) {
  await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(history));
}
