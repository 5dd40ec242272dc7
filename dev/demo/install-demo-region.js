import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { discardDownload } from 'redux-modules/region';
import { BUILT_IN_WALK } from '../simulation/built-in-walk';
import { runRegionDownload } from './run-region-download';

/** Fills a phone's screen at zoom 13. */
const HALF_SIZE_M = { x: 1600, y: 2200 };

/** Downloads a region around the built-in walk from the dev tile server. Resolves when it is ready. */
export async function installDemoRegion({ app: { store } }) {
  const { toPosition } = createLocalProjection(BUILT_IN_WALK[Math.floor(BUILT_IN_WALK.length / 2)]);
  const southWest = toPosition({ x: -HALF_SIZE_M.x, y: -HALF_SIZE_M.y });
  const northEast = toPosition(HALF_SIZE_M);
  store.dispatch(discardDownload());
  const failureReason = await runRegionDownload(store, [southWest.lon, southWest.lat, northEast.lon, northEast.lat]);
  if (failureReason) {
    throw new Error(`the demo region's download failed with reason ${failureReason}`);
  }
}
