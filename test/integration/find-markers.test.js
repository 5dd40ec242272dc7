import { journalChanged, secretsLocked } from 'redux-modules/events';
import { openFindMarker, selectFindMarkers } from 'redux-modules/find-markers';
import { closeMapSheet, selectCameraTarget, selectMapSheet, viewportChanged } from 'redux-modules/map';
import { secretFindsLoaded } from 'redux-modules/secrets';
import { deleteFindRows, insertFindRows } from 'storage/finds/find-repository';
import { generateFinds } from '../benchmarks/generate-finds';
import { createFind } from '../support/finds';
import { createTestDevice } from '../support/test-device';
import { createViewport } from '../support/viewports';

const POSITION = { lat: 53.98, lon: 26.5 };

async function launchMap(finds) {
  const { store, database } = await createTestDevice().launchApp();
  const { dispatch, getState } = store;
  finds.forEach(find => insertFindRows(database, find));
  dispatch(journalChanged());
  return {
    database,
    dispatch,
    getState,
    getMarkers: () => selectFindMarkers(getState()),
    showPosition: (position, zoom) => dispatch(viewportChanged(createViewport(position, zoom)))
  };
}

describe('find markers', () => {
  it('counts every find once at country zoom', async () => {
    const { database, dispatch, getMarkers } = await launchMap([]);
    generateFinds(database, 200, 2);
    dispatch(journalChanged());

    expect(getMarkers().length).toBeLessThan(10);
    expect(getMarkers().reduce((sum, marker) => sum + marker.findCount, 0)).toBe(200);
  });

  it('expands a cluster, then lists the finds that share one position', async () => {
    const stackedFinds = [3, 2, 1].map(foundAt => createFind({ ...POSITION, foundAt }));
    const distantFind = createFind({ lat: 53.99, lon: 26.51 });
    const { dispatch, getState, getMarkers, showPosition } = await launchMap([
      stackedFinds[0],
      stackedFinds[2],
      distantFind
    ]);
    dispatch(secretFindsLoaded([stackedFinds[1]]));
    const listSheetIds = () => selectMapSheet(getState()).previews.map(preview => preview.id);
    expect(getMarkers()).toMatchObject([{ findCount: 4 }]);

    dispatch(openFindMarker(getMarkers()[0]));
    expect(selectMapSheet(getState())).toBeNull();
    const {
      center: [lon, lat],
      zoom
    } = selectCameraTarget(getState());
    showPosition({ lat, lon }, zoom);
    expect(getMarkers()).toMatchObject([{ ...POSITION, findCount: 3 }, { findCount: 1 }]);

    dispatch(openFindMarker(getMarkers()[0]));
    expect(listSheetIds()).toEqual(stackedFinds.map(find => find.id));
    dispatch(closeMapSheet());
    dispatch(openFindMarker(getMarkers()[1]));
    expect(listSheetIds()).toEqual([distantFind.id]);
  });

  it('removes the marker and the open card of a deleted find', async () => {
    const find = createFind(POSITION);
    const { database, dispatch, getState, getMarkers } = await launchMap([find]);
    dispatch(openFindMarker(getMarkers()[0]));
    expect(selectMapSheet(getState())).toMatchObject({ type: 'find' });

    deleteFindRows(database, find);
    dispatch(journalChanged());

    expect(getMarkers()).toEqual([]);
    expect(selectMapSheet(getState())).toBeNull();
  });

  it('queries again only when the viewport leaves the loaded range', async () => {
    const { getMarkers, showPosition } = await launchMap([createFind(POSITION), createFind({ lat: 54.1, lon: 26.5 })]);
    showPosition(POSITION, 15);
    const markers = getMarkers();
    expect(markers).toMatchObject([POSITION]);

    showPosition({ lat: 53.9805, lon: 26.5005 }, 15);
    expect(getMarkers()).toBe(markers);

    showPosition({ lat: 54.1, lon: 26.5 }, 15);
    expect(getMarkers()).toMatchObject([{ lat: 54.1 }]);
  });

  it('removes secret finds from markers and cluster counts on lock', async () => {
    const { dispatch, getMarkers } = await launchMap([createFind(POSITION)]);
    dispatch(secretFindsLoaded([createFind(POSITION), createFind({ lat: 52.4, lon: 31 })]));
    expect(getMarkers()).toMatchObject([{ findCount: 2 }, { findCount: 1 }]);

    dispatch(secretsLocked());

    expect(getMarkers()).toMatchObject([{ ...POSITION, findCount: 1, secretFinds: [] }]);
  });
});
