import { BELARUS_BOUNDS, ZOOM_LEVELS } from 'config/map';
import { getBboxFrame } from './selection-frame';

/** The main map may be centred on a secret find, which the centre of a stored region must not reveal. */
const CENTER_STEP_DEG = 0.05;

/** The initial frame is then about 9 km wide: a day's walk, and about 100 MB with imagery. */
const INITIAL_ZOOM = 10;
const INITIAL_FRAME = { left: -105, top: -105, right: 105, bottom: 105 };

const getBboxCenter = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];

function restoreSelection(bbox) {
  const center = getBboxCenter(bbox);
  const { right, bottom } = getBboxFrame(bbox, { center, zoom: 0 });
  const zoom = Math.min(Math.log2(INITIAL_FRAME.right / Math.max(right, bottom)), ZOOM_LEVELS.walk);
  return { viewport: { center, zoom }, frame: getBboxFrame(bbox, { center, zoom }) };
}

/** Returns the `{ viewport, frame }` with which the area picker opens. Both arguments may be missing. */
export function getInitialSelection(initialBbox, mapViewport) {
  if (initialBbox) {
    return restoreSelection(initialBbox);
  }
  const center = mapViewport?.center.map(degrees => Math.round(degrees / CENTER_STEP_DEG) * CENTER_STEP_DEG);
  return {
    viewport: { center: center ?? getBboxCenter(BELARUS_BOUNDS), zoom: INITIAL_ZOOM },
    frame: INITIAL_FRAME
  };
}
