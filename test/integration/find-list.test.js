import { EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { journalChanged, secretsLocked } from 'redux-modules/events';
import {
  changeFindFilters,
  loadMoreFinds,
  selectFilterValues,
  selectFindFilters,
  selectFindPreviews,
  selectFindTotals,
  selectHasMoreFinds
} from 'redux-modules/find-list';
import { regionsLoaded } from 'redux-modules/region';
import { clearSecretTables } from 'storage/secrets/secret-tables';
import { deleteFindRows, insertFindRows } from 'storage/finds/find-repository';
import { countSeasonFinds, readLastFind } from 'storage/finds/find-summary';
import { generateFinds } from '../benchmarks/generate-finds';
import { createFind } from '../support/finds';
import { createTestDevice } from '../support/test-device';

const MINSK = { lat: 53.9, lon: 27.5 };
const BREST = { lat: 52.2, lon: 24.4 };
const MINSK_BOUNDS = [27.3, 53.8, 27.7, 54];

const createJournal = () => [
  createFind({ id: 'autumn-cep', ...MINSK, weightGrams: 400, foundAt: Date.UTC(2026, 8, 5) }),
  createFind({ id: 'summer-cep', ...BREST, weightGrams: 30, foundAt: Date.UTC(2026, 6, 5) }),
  // 1 January 2026 where it was found.
  createFind({
    id: 'custom',
    ...MINSK,
    speciesId: null,
    customSpeciesName: "Dryad's saddle",
    weightGrams: null,
    foundAt: Date.UTC(2025, 11, 31, 22)
  }),
  createFind({
    id: 'abroad',
    lat: 54.7,
    lon: 24.5,
    speciesId: 'suillus_luteus',
    weightGrams: 2,
    foundAt: Date.UTC(2025, 9, 5)
  })
];

async function launchList({ finds = [], secretFinds = [] }) {
  const { store, database } = await createTestDevice().launchApp();
  const { dispatch } = store;
  const select = selector => selector(store.getState());
  finds.forEach(find => insertFindRows(database, find));
  secretFinds.forEach(find => insertFindRows(database, { ...find, isSecret: true }));
  dispatch(journalChanged());
  return {
    database,
    dispatch,
    select,
    listIds: () => select(selectFindPreviews).map(preview => preview.id),
    setDownloadedBounds: bbox => dispatch(regionsLoaded({ readyRegion: bbox && { id: 'region', bbox } }))
  };
}

describe('the finds list', () => {
  it.each(['finds', 'secretFinds'])('combines filters and totals over %s', async kind => {
    const { dispatch, select, listIds, setDownloadedBounds } = await launchList({ [kind]: createJournal() });
    setDownloadedBounds(MINSK_BOUNDS);

    for (const [filters, ids, weightGrams] of [
      [{}, ['autumn-cep', 'summer-cep', 'custom', 'abroad'], 432],
      [{ species: 'boletus_edulis' }, ['autumn-cep', 'summer-cep'], 430],
      [{ species: "custom:Dryad's saddle" }, ['custom'], 0],
      [{ region: 'brest' }, ['summer-cep'], 30],
      [{ region: 'downloaded' }, ['autumn-cep', 'custom'], 400],
      [{ period: 'autumn' }, ['autumn-cep', 'abroad'], 402],
      [{ period: '2025' }, ['abroad'], 2],
      [{ species: 'boletus_edulis', region: 'minsk', period: '2026' }, ['autumn-cep'], 400],
      [{ species: 'boletus_edulis', region: 'downloaded', period: 'summer' }, [], 0]
    ]) {
      dispatch(changeFindFilters({ ...EMPTY_FILTERS, ...filters }));
      expect({ filters, ids: listIds(), ...select(selectFindTotals) }).toEqual({
        filters,
        ids,
        findCount: ids.length,
        weightGrams
      });
    }
  });

  it('pages through finds with equal times, appending each row once', async () => {
    const secretFinds = [2022, 2024].map(year => createFind({ foundAt: Date.UTC(year, 0, 1) }));
    const tiedFinds = Array.from({ length: 25 }, () => createFind());
    const { database, dispatch, select, listIds } = await launchList({ finds: tiedFinds, secretFinds });
    const allFinds = [...generateFinds(database, 70, 3), ...tiedFinds, ...secretFinds];
    dispatch(journalChanged());
    expect(listIds()).toHaveLength(20);

    for (let pageIndex = 1; pageIndex < 5; pageIndex += 1) {
      const previousIds = listIds();
      dispatch(loadMoreFinds());
      expect(listIds().slice(0, previousIds.length)).toEqual(previousIds);
    }
    dispatch(journalChanged());

    expect(select(selectHasMoreFinds)).toBe(false);
    expect(listIds().sort()).toEqual(allFinds.map(find => find.id).sort());
    expect(select(selectFindPreviews).map(preview => preview.foundAt)).toEqual(
      allFinds.map(find => find.foundAt).sort((first, second) => second - first)
    );
  });

  it('follows edits, and the replacement and deletion of the downloaded area', async () => {
    const finds = createJournal();
    const { database, dispatch, select, listIds, setDownloadedBounds } = await launchList({ finds });
    setDownloadedBounds(MINSK_BOUNDS);
    dispatch(changeFindFilters({ region: 'downloaded' }));

    deleteFindRows(database, finds[0]);
    insertFindRows(database, { ...finds[0], ...BREST, weightGrams: 500 });
    dispatch(journalChanged());
    expect(listIds()).toEqual(['custom']);

    setDownloadedBounds([24, 52, 24.5, 52.5]);
    expect(select(selectFindTotals)).toEqual({ findCount: 2, weightGrams: 530 });

    setDownloadedBounds(null);
    expect(select(selectFindFilters)).toEqual(EMPTY_FILTERS);
    expect(listIds()).toHaveLength(4);
  });

  it('removes secret rows, totals, choices and chosen filters on lock', async () => {
    const [autumnCep, summerCep] = createJournal();
    const secretFind = { ...summerCep, speciesId: 'morchella_esculenta' };
    const { database, dispatch, select, listIds } = await launchList({ finds: [autumnCep], secretFinds: [secretFind] });
    dispatch(changeFindFilters({ species: 'morchella_esculenta', region: 'brest', period: '2026' }));
    expect(select(selectFindPreviews)).toMatchObject([{ id: secretFind.id, isSecret: true }]);

    clearSecretTables(database);
    dispatch(secretsLocked());
    dispatch(journalChanged());

    expect(select(selectFindFilters)).toEqual({ ...EMPTY_FILTERS, period: '2026' });
    expect(listIds()).toEqual([autumnCep.id]);
    expect(select(selectFindTotals)).toEqual({ findCount: 1, weightGrams: 400 });
    expect(select(selectFilterValues)).toEqual({
      species: ['boletus_edulis'],
      region: ['minsk'],
      period: ['2026', 'autumn']
    });
  });

  it('leaves no trace of a deleted find in the aggregate tables', async () => {
    const [firstFind, ...otherFinds] = createJournal();
    const { database, setDownloadedBounds } = await launchList({ finds: [firstFind] });
    setDownloadedBounds(MINSK_BOUNDS);
    const readAggregates = () => ['find_totals', 'find_cells'].map(table => database.execute(`SELECT * FROM ${table}`));
    const expectedAggregates = readAggregates();

    otherFinds.forEach(find => insertFindRows(database, find));
    expect(readAggregates()).not.toEqual(expectedAggregates);
    otherFinds.forEach(find => deleteFindRows(database, find));

    expect(readAggregates()).toEqual(expectedAggregates);
  });

  it('summarises the last find and a winter that spans two years', async () => {
    const times = [Date.UTC(2026, 1, 20), Date.UTC(2025, 11, 2), Date.UTC(2025, 10, 29), Date.UTC(2025, 1, 20)];
    const finds = times.map(foundAt => createFind({ foundAt }));
    const { database } = await launchList({ finds });

    expect(readLastFind(database).id).toBe(finds[0].id);
    expect(countSeasonFinds(database, Date.UTC(2026, 1, 27))).toBe(2);
  });
});
