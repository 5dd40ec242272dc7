export function registerSecretListeners() {}
