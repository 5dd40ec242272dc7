/** Returns `[west, south, east, north]` with a margin added on each side. */
export function expandBounds([west, south, east, north], lonMarginDeg, latMarginDeg = lonMarginDeg) {
  return [west - lonMarginDeg, south - latMarginDeg, east + lonMarginDeg, north + latMarginDeg];
}
