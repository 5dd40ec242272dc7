export function registerReturnPathListeners() {}
