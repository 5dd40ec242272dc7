export function createWidgetsStandIn({ deviceState }) {
  return {
    writeSummary: async summary => deviceState.set('widgetSummary', summary),
    isLiveActivityPermissionRequired: false
  };
}
