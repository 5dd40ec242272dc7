/** Each permission has the status that the panel sets; a prompt is answered with that status. */
export function createPermissionsStandIn({ deviceState }) {
  const getStatus = async name => deviceState.get(`permission.${name}`, 'granted');
  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: async () => deviceState.set('settingsOpenCount', deviceState.get('settingsOpenCount', 0) + 1)
  };
}
