/** Throws unless the key that was read back from a slot equals `expectedKey`. */
export function assertSlotKey(slotName, actualKey, expectedKey) {
  if (actualKey?.length !== expectedKey.length || expectedKey.some((byte, index) => byte !== actualKey[index])) {
    throw new Error(`the ${slotName} slot did not return the private key that was written to it`);
  }
}
