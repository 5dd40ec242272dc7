/** A position in each zone status, at least 1 km from any other status. */
export const SAMPLE_POSITIONS = {
  clear: { lat: 54.78, lon: 26.98 },
  low: { lat: 53.9, lon: 26.49 },
  elevated: { lat: 53.88, lon: 26.68 },
  high: { lat: 51.7, lon: 29.1 },
  prohibited: { lat: 51.62, lon: 29.98 },
  abroad: { lat: 52.54, lon: 31.93 }
};
