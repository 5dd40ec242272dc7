export function registerRegionListeners() {}
