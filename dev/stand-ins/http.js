import { createHttpAdapter } from '../../app/platform/http';
import { TILE_SERVER_FAULTS } from '../tile-server/faults';

/** The phone's adapter over the browser's `fetch`, or over the fault that the device value `tileServer` names. */
export function createHttpStandIn({ deviceState }) {
  return createHttpAdapter((url, options) =>
    (TILE_SERVER_FAULTS[deviceState.get('tileServer')] ?? fetch)(url, options)
  );
}
