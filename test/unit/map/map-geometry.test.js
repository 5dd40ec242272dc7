import { PIN_HEAD_OFFSET } from 'config/map';
import { computeDistance } from 'helpers/geo/compute-distance';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { findPressedItems } from 'helpers/map/find-pressed-items';
import { computeMetresPerPoint, getMapScale } from 'helpers/map/map-scale';
import { createGridLines, getGridBlock } from 'helpers/map/metric-grid';
import { createViewport } from '../../support/viewports';

const POSITION = { lat: 55.49, lon: 28.4 };

describe.each([12, 14.5, 16, 18])('at zoom %d', zoom => {
  const viewport = createViewport(POSITION, zoom);
  const [west, south, east, north] = viewport.bounds;

  it('has a scale bar that agrees with the width of the viewport', () => {
    const { distanceM, width } = getMapScale(viewport);
    const viewportWidthM = computeDistance({ ...POSITION, lon: west }, { ...POSITION, lon: east });
    expect(String(distanceM)).toMatch(/^[125]0*$/);
    expect(Math.abs(width - (360 * distanceM) / viewportWidthM)).toBeLessThan(1);
  });

  it('has a grid beyond the viewport whose cells are as long as the scale bar', () => {
    const lines = createGridLines(getGridBlock(viewport)).geometry.coordinates;
    const lons = lines.filter((_, index) => index % 2 === 0).map(([[lon]]) => lon);
    const lats = lines.filter((_, index) => index % 2 === 1).map(([[, lat]]) => lat);
    const cellSidesM = [
      computeDistance({ ...POSITION, lon: lons[0] }, { ...POSITION, lon: lons[1] }),
      computeDistance({ ...POSITION, lat: lats[0] }, { ...POSITION, lat: lats[1] })
    ];
    cellSidesM.forEach(sideM => expect(Math.abs(sideM / getMapScale(viewport).distanceM - 1)).toBeLessThan(0.013));
    expect([lons[0] < west, lons.at(-1) > east, lats[0] < south, lats.at(-1) > north]).not.toContain(false);
  });
});

describe('findPressedItems', () => {
  const { toPosition } = createLocalProjection(POSITION);
  const headOffsetM = PIN_HEAD_OFFSET * computeMetresPerPoint(POSITION.lat, 16);
  const items = { markers: [POSITION, toPosition({ x: 300, y: 0 })], waypoints: [POSITION] };

  it.each([
    [0, { x: 0, y: headOffsetM }, []],
    [90, { x: headOffsetM, y: 0 }, []],
    [0, { x: 0, y: 0 }, [POSITION]]
  ])('at bearing %d and offset %j returns the pin and the waypoints %j', (bearing, offset, waypoints) => {
    const viewport = { zoom: 16, bearing };
    expect(findPressedItems(toPosition(offset), { ...items, viewport })).toEqual({ markers: [POSITION], waypoints });
  });
});
