import { BELARUS_BOUNDS, ZOOM_LEVELS } from 'config/map';
import { getBboxFrame } from './selection-frame';

/** The main map may be centred on a secret find, which the centre of a stored region must not reveal. */
const CENTER_STEP_DEG = 0.05;

/** About 9 km wide, a day's walk and about 100 MB with imagery, at a zoom that shows the nearest towns. */
const INITIAL_FRAME = { left: -52, top: -52, right: 52, bottom: 52 };
const INITIAL_ZOOM = 9;
const RESTORED_FRAME_HALF_SIZE = 105;

const getBboxCenter = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];

function restoreSelection(bbox) {
  const center = getBboxCenter(bbox);
  const { right, bottom } = getBboxFrame(bbox, { center, zoom: 0 });
  const zoom = Math.min(Math.log2(RESTORED_FRAME_HALF_SIZE / Math.max(right, bottom)), ZOOM_LEVELS.walk);
  return { viewport: { center, zoom }, frame: getBboxFrame(bbox, { center, zoom }) };
}

/** Returns the `{ viewport, frame }` with which the area picker opens. Both arguments may be missing. */
export function getInitialSelection(initialBbox, mapCenter) {
  if (initialBbox) {
    return restoreSelection(initialBbox);
  }
  const center = mapCenter?.map(degrees => Math.round(degrees / CENTER_STEP_DEG) * CENTER_STEP_DEG);
  return {
    viewport: { center: center ?? getBboxCenter(BELARUS_BOUNDS), zoom: INITIAL_ZOOM },
    frame: INITIAL_FRAME
  };
}
