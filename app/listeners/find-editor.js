export function registerFindEditorListeners() {}
