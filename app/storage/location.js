const DISTURBED_AT_KEY = 'signalDisturbedAt';

/** Resolves to the wall time of the last interference that no trusted fix has followed, or to 0. */
export const readDisturbedAt = async keyValueStorage => Number(await keyValueStorage.getItem(DISTURBED_AT_KEY)) || 0;

export const writeDisturbedAt = async (keyValueStorage, timeMs) =>
  keyValueStorage.setItem(DISTURBED_AT_KEY, String(timeMs));
