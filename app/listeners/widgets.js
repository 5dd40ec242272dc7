export function registerWidgetListeners() {}
