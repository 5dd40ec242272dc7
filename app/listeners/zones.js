export function registerZoneListeners() {}
