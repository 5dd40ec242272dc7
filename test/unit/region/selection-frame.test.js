import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { getInitialSelection } from 'helpers/map/get-initial-selection';
import { constrainFrame, extendToGrid, getFrameBbox, moveCorner } from 'helpers/map/selection-frame';
import { planDownload } from 'helpers/tiles/plan-download';

const FRAME = { left: -100, top: -100, right: 100, bottom: 100 };

it('converts a frame to the bbox under it', () => {
  const bbox = getFrameBbox({ left: -128, top: -128, right: 128, bottom: 0 }, { center: [0, 0], zoom: 0 });
  expect(bbox).toEqual([-90, 0, 90, 66.51326].map(degrees => expect.closeTo(degrees, 4)));
});

it('cuts a frame that crosses the antimeridian', () => {
  const [west, , east] = getFrameBbox(FRAME, { center: [179.99, 54], zoom: 9.5 });
  expect(west).toBeLessThan(east);
  expect(east).toBeLessThan(180);
});

it('moves one corner, and stops it before the opposite corner and the edge of the view', () => {
  expect(moveCorner(FRAME, ['left', 'top'], { x: 20, y: 900 })).toEqual({ ...FRAME, left: -80, top: 36 });
  const enlargedFrame = moveCorner(FRAME, ['right', 'bottom'], { x: 900, y: 900 });
  expect(constrainFrame(enlargedFrame, { width: 360, height: 400 })).toEqual({ ...FRAME, right: 152, bottom: 120 });
});

it('restores the frame of a previous bbox', () => {
  const bbox = [26.5, 53.8, 27.1, 53.95];
  const { frame, viewport } = getInitialSelection(bbox, null);
  expect(getFrameBbox(frame, viewport)).toEqual(bbox.map(degrees => expect.closeTo(degrees, 6)));
});

it('opens the picker at the same centre for map positions a kilometre apart', () => {
  expect(getInitialSelection(undefined, [26.9123, 54.3045])).toEqual(getInitialSelection(undefined, [26.9, 54.298]));
});

it('extends nearby areas to the same grid lines, and leaves the result unchanged', () => {
  const bbox = extendToGrid([26.891, 54.271, 26.893, 54.282]);
  expect(bbox).toEqual([26.88, 54.26, 26.9, 54.3].map(degrees => expect.closeTo(degrees, 6)));
  expect(extendToGrid([26.882, 54.263, 26.885, 54.299])).toEqual(bbox);
  const { frame, viewport } = getInitialSelection(bbox, null);
  expect(extendToGrid(getFrameBbox(frame, viewport))).toEqual(bbox);
});

it('opens the picker on about 100 MB that cover the map centre at its largest rounding error', () => {
  const position = { lat: 55.9249, lon: 28.0249 };
  const { frame, viewport } = getInitialSelection(undefined, [position.lon, position.lat]);
  const bbox = getFrameBbox(frame, viewport);
  const config = { vectorTileUrl: 'https://tiles.test/{z}/{x}/{y}', rasterTileUrl: 'https://tiles.test/{z}/{x}/{y}' };
  expect(isWithinBounds(position, bbox)).toBe(true);
  expect(planDownload({ bbox, config, freeBytes: Infinity }).estimatedBytes).toBeLessThan(110e6);
});
