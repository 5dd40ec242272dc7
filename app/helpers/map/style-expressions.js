/** Returns a filter for the features whose `kind` property is one of `kinds`. */
export const matchKinds = kinds => ['match', ['get', 'kind'], kinds, true, false];

/** `stops` alternates zooms and values. */
export const interpolateByZoom = (...stops) => ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
