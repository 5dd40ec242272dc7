export function registerShortcutListeners() {}
