export const DISCLAIMER_FLAG = 'disclaimerAccepted';

/** Returns whether the one-way flag `name` has been set. */
export async function readFlag(keyValueStorage, name) {
  return (await keyValueStorage.getItem(name)) === 'true';
}

export function writeFlag(keyValueStorage, name) {
  return keyValueStorage.setItem(name, 'true');
}
