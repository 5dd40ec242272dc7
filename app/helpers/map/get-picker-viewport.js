import { BELARUS_BOUNDS } from 'config/map';
import { REGION_ZOOMS } from 'helpers/tiles/plan-download';

/** The main map may be centred on a secret find, which the centre of a stored region must not reveal. */
const CENTER_STEP_DEG = 0.05;

const getBboxCenter = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];

/** Returns the `{ center, zoom }` at which the area picker opens. Both arguments may be missing. */
export function getPickerViewport(initialBbox, mapViewport) {
  const roundedCenter = mapViewport?.center.map(degrees => Math.round(degrees / CENTER_STEP_DEG) * CENTER_STEP_DEG);
  const center = initialBbox ? getBboxCenter(initialBbox) : (roundedCenter ?? getBboxCenter(BELARUS_BOUNDS));
  return { center, zoom: REGION_ZOOMS.min };
}
