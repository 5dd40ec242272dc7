export const RECORDING_STATEMENTS = [];
