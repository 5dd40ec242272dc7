export function registerMbtilesProtocol() {}
