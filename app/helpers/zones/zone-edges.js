import bbox from '@turf/bbox';
import Flatbush from 'flatbush';
import zoneCollection from 'assets/data/radiation-zones.json';

/** One index entry covers this many consecutive edges, which keeps the index quick to build. */
const CHAIN_EDGE_COUNT = 16;

let chains;
let index;

function buildIndex() {
  chains = zoneCollection.features.flatMap(({ geometry: { type, coordinates }, properties: zone }) =>
    (type === 'Polygon' ? coordinates : coordinates.flat()).flatMap(ring =>
      Array.from({ length: Math.ceil((ring.length - 1) / CHAIN_EDGE_COUNT) }, (_, chainIndex) => ({
        zone,
        coordinates: ring.slice(chainIndex * CHAIN_EDGE_COUNT, (chainIndex + 1) * CHAIN_EDGE_COUNT + 1)
      }))
    )
  );
  index = new Flatbush(chains.length);
  chains.forEach(({ coordinates }) => index.add(...bbox({ type: 'LineString', coordinates })));
  index.finish();
}

/** Returns `{ zone, from, to }` for each zone edge that enters `[west, south, east, north]`, and for some near it. */
export function listZoneEdges(bounds) {
  if (!index) {
    buildIndex();
  }
  return index.search(...bounds).flatMap(chainIndex => {
    const { zone, coordinates } = chains[chainIndex];
    const positions = coordinates.map(([lon, lat]) => ({ lat, lon }));
    return positions.slice(1).map((to, edgeIndex) => ({ zone, from: positions[edgeIndex], to }));
  });
}
