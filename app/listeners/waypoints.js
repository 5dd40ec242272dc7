export function registerWaypointListeners() {}
