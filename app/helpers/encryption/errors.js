/** A ciphertext failed authentication. */
export class DamagedCiphertextError extends Error {}

/** A rejection handler that returns null for a DamagedCiphertextError, and rethrows any other `error`. */
export function ignoreDamagedCiphertext(error) {
  if (!(error instanceof DamagedCiphertextError)) {
    throw error;
  }
  return null;
}

/** A schema, record or key slot has a format version that only a later release can read. */
export class NewerFormatError extends Error {}

export function assertFormatVersion(name, version, maxVersion) {
  if (version > maxVersion) {
    throw new NewerFormatError(
      `${name} is from a newer release: its format must be at most ${maxVersion}, got ${version}`
    );
  }
}
