/** A ciphertext failed authentication, or has a format version that this build does not know. */
export class DamagedCiphertextError extends Error {}
