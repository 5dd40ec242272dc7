export function registerTrackListeners() {}
