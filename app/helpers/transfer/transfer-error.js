/** A file was refused or an operation ended early. `code` names its text in `transfer.errors`, or is 'cancelled'. */
export class TransferError extends Error {
  /** `values` are interpolated into that text. */
  constructor(code, message, { cause, values } = {}) {
    super(message, { cause });
    this.code = code;
    this.values = values;
  }
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw new TransferError('cancelled', 'signal is aborted');
  }
}
