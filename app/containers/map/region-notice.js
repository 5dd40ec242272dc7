export function RegionNoticeContainer() {
  return null;
}
