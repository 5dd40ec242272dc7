const OVERVIEW_ATTRIBUTION = '© OpenStreetMap';

/** Returns the credits of the overview and of `region`, which may be null. Both styles draw the scheme's labels. */
export function getAttribution(region, mapStyle) {
  const credits = [region?.archives[mapStyle]?.attribution, region?.archives.scheme?.attribution].filter(Boolean);
  if (!credits.some(credit => credit.includes(OVERVIEW_ATTRIBUTION))) {
    credits.push(OVERVIEW_ATTRIBUTION);
  }
  return [...new Set(credits)].join(' · ');
}
