/** Stores what the share sheet would receive as the device value `sharedText`. */
export function createSharingStandIn({ deviceState }) {
  return { shareText: async ({ text }) => deviceState.set('sharedText', text) };
}
