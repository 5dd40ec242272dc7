export function registerFindListeners() {}
