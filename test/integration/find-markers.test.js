import { SCREENS } from 'config/screens';
import { screenAppeared } from 'redux-modules/app';
import { journalChanged } from 'redux-modules/events';
import { changeFindFilters } from 'redux-modules/find-list';
import { frameFilteredFinds, openFindMarker, selectFindMarkers, showFindOnMap } from 'redux-modules/find-markers';
import { closeMapSheet, selectCameraTarget, selectMapSheet, viewportChanged } from 'redux-modules/map';
import { closeTrack, openTrack } from 'redux-modules/tracks';
import { clearSecretTables } from 'storage/secrets/secret-tables';
import { deleteRecords, insertRecordRows } from 'storage/journal/record-rows';
import { generateFinds } from '../benchmarks/generate-finds';
import { createFind } from '../support/finds';
import { createTrack } from '../support/records';
import { createTestDevice } from '../support/test-device';
import { createViewport } from '../support/viewports';

const POSITION = { lat: 53.98, lon: 26.5 };

async function launchMap(finds) {
  const { store, database, journal } = await createTestDevice().launchApp();
  const { dispatch, getState } = store;
  insertRecordRows(database, 'find', finds);
  dispatch(journalChanged());
  return {
    database,
    journal,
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
      { ...stackedFinds[1], isSecret: true },
      stackedFinds[2],
      distantFind
    ]);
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

    deleteRecords(database, 'find', [find.id]);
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
    const secretFinds = [POSITION, { lat: 52.4, lon: 31 }].map(position => createFind({ ...position, isSecret: true }));
    const { database, dispatch, getMarkers } = await launchMap([createFind(POSITION), ...secretFinds]);
    expect(getMarkers()).toMatchObject([{ findCount: 2, hasSecretFind: true }, { findCount: 1 }]);

    clearSecretTables(database);
    dispatch(journalChanged());

    expect(getMarkers()).toMatchObject([
      { ...POSITION, findCount: 1, hasSecretFind: false, speciesId: 'boletus_edulis' }
    ]);
  });

  it('computes under a filter that matches every find the markers that the stored cells give', async () => {
    const { database, dispatch, getMarkers, showPosition } = await launchMap([]);
    const [firstFind] = generateFinds(database, 300, 2);
    database.execute('UPDATE finds SET year = 2025');
    for (const zoom of [5, 10, 13, 15, 18]) {
      dispatch(changeFindFilters({ year: null }));
      showPosition(firstFind, zoom);
      const expectedMarkers = getMarkers().map(marker => ({
        ...marker,
        lat: expect.closeTo(marker.lat, 6),
        lon: expect.closeTo(marker.lon, 6)
      }));
      dispatch(changeFindFilters({ year: 2025 }));
      expect(expectedMarkers).not.toEqual([]);
      expect(getMarkers()).toEqual(expectedMarkers);
    }
  });

  it('shows, frames and opens only the filtered finds', async () => {
    const morel = createFind({ ...POSITION, speciesId: 'morchella_esculenta' });
    const { dispatch, getState, getMarkers } = await launchMap([
      morel,
      createFind(POSITION),
      createFind({ lat: 52.4 })
    ]);
    dispatch(screenAppeared(SCREENS.finds));
    dispatch(changeFindFilters({ species: morel.speciesId }));
    dispatch(screenAppeared(SCREENS.map));
    expect(getMarkers()).toMatchObject([{ findCount: 1, speciesId: morel.speciesId }]);

    dispatch(frameFilteredFinds());
    expect(selectCameraTarget(getState()).bounds[1]).toBeCloseTo(POSITION.lat, 2);
    dispatch(openFindMarker(getMarkers()[0]));
    expect(selectMapSheet(getState()).previews).toMatchObject([{ id: morel.id }]);
  });

  it('gives each find of an opened track its own marker, and keeps the other finds', async () => {
    const track = createTrack(POSITION);
    const { dispatch, journal, getMarkers } = await launchMap([createFind(POSITION), createFind(POSITION)]);
    const listCounts = () => getMarkers().map(marker => marker.findCount);
    await journal.saveRecords({ tracks: [track], finds: [1, 2, 3].map(() => createFind({ trackId: track.id })) });

    await dispatch(openTrack(track.id));
    expect(listCounts()).toEqual([2, 1, 1, 1]);
    dispatch(closeTrack());
    expect(listCounts()).toEqual([5]);
  });

  it('leaves the position and species of the one other find in a cell of an opened track', async () => {
    const track = createTrack(POSITION);
    const { dispatch, journal, getMarkers } = await launchMap([]);
    const trackFinds = [POSITION, { lat: 53.99 }].map(position => createFind({ ...position, trackId: track.id }));
    await journal.saveRecords({ tracks: [track], finds: [...trackFinds, createFind({ speciesId: 'suillus_luteus' })] });
    await dispatch(openTrack(track.id));
    expect(getMarkers()[0]).toMatchObject({ ...POSITION, findCount: 1, speciesId: 'suillus_luteus' });
  });

  it('centres the map on a find with its card open', async () => {
    const find = createFind(POSITION);
    const { dispatch, getState } = await launchMap([find, createFind(POSITION)]);
    dispatch(showFindOnMap(find.id));
    expect(selectCameraTarget(getState()).center).toEqual([POSITION.lon, POSITION.lat]);
    expect(selectMapSheet(getState()).previews).toMatchObject([{ id: find.id }]);
  });
});
