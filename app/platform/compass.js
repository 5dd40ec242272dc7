/** The library reports a heading only once it differs from the previous one by this much. */
const HEADING_FILTER_DEG = 3;

export function createCompassAdapter(CompassHeading) {
  return {
    /** Stays silent on a phone without a magnetometer. The library supports one subscriber at a time. */
    watchHeading(onMagneticHeadingDeg) {
      CompassHeading.start(HEADING_FILTER_DEG, ({ heading }) => onMagneticHeadingDeg(heading)).catch(console.error);
      return () => CompassHeading.stop().catch(console.error);
    }
  };
}
