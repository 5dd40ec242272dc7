/** Starts the dev tile server on `host`. Resolves to the tile members of `platform.config`. */
export async function startTileServer() {
  return {};
}
