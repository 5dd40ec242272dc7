/** Each permission has the status that the panel sets; a prompt is answered with that status. */
export function createPermissionsStandIn({ deviceState }) {
  const getStatus = async name => deviceState.get(`permission.${name}`, 'granted');

  function openSettings(page) {
    deviceState.set('settingsPage', page);
    deviceState.set('settingsOpenCount', deviceState.get('settingsOpenCount', 0) + 1);
  }

  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: async () => openSettings('app'),
    openLocationSettings: async () => openSettings('location')
  };
}
