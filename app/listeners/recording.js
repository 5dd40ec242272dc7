export function registerRecordingListeners() {}
