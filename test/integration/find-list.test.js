import { AROUND_TODAY, EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { journalChanged, secretsLocked } from 'redux-modules/events';
import {
  changeFindFilters,
  loadFilterValues,
  loadFindList,
  loadFindSummary,
  loadMoreFinds,
  selectFindFilters,
  selectFindPreviews,
  selectFindTotals
} from 'redux-modules/find-list';
import { regionsLoaded } from 'redux-modules/region';
import { createDatabase } from 'storage/database';
import { applyMigrations } from 'storage/journal/open-database';
import { MIGRATIONS } from 'storage/migrations';
import { clearSecretTables } from 'storage/secrets/secret-tables';
import { deleteRecords, insertRecordRows } from 'storage/journal/record-rows';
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
  const { store, database, journal, platform } = await createTestDevice().launchApp();
  const { dispatch } = store;
  const selectState = selector => selector(store.getState());
  insertRecordRows(database, 'find', [...finds, ...secretFinds.map(find => ({ ...find, isSecret: true }))]);
  dispatch(loadFindList());
  return {
    journal,
    platform,
    database,
    dispatch,
    selectState,
    listIds: () => selectState(selectFindPreviews).map(preview => preview.id),
    setDownloadedBounds: bbox => dispatch(regionsLoaded({ readyRegion: bbox && { id: 'region', bbox } }))
  };
}

describe('the finds list', () => {
  it.each(['finds', 'secretFinds'])('combines filters and totals over %s', async kind => {
    const { dispatch, selectState, listIds, setDownloadedBounds } = await launchList({ [kind]: createJournal() });
    setDownloadedBounds(MINSK_BOUNDS);

    for (const [filters, ids, weightGrams] of [
      [{}, ['autumn-cep', 'summer-cep', 'custom', 'abroad'], 432],
      [{ species: 'boletus_edulis' }, ['autumn-cep', 'summer-cep'], 430],
      [{ species: "custom:Dryad's saddle" }, ['custom'], 0],
      [{ region: 'brest' }, ['summer-cep'], 30],
      [{ region: 'downloaded' }, ['autumn-cep', 'custom'], 400],
      [{ period: 'autumn' }, ['autumn-cep', 'abroad'], 402],
      [{ year: 2025 }, ['abroad'], 2],
      [{ period: 'autumn', year: 2026 }, ['autumn-cep'], 400],
      [{ period: 1, year: 2026 }, ['custom'], 0],
      [{ period: 'winter' }, ['custom'], 0],
      [{ species: 'boletus_edulis', region: 'minsk', year: 2026 }, ['autumn-cep'], 400],
      [{ species: 'boletus_edulis', region: 'downloaded', period: 'summer' }, [], 0]
    ]) {
      dispatch(changeFindFilters({ ...EMPTY_FILTERS, ...filters }));
      expect({ filters, ids: listIds(), ...selectState(selectFindTotals) }).toEqual({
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
    const { database, dispatch, selectState, listIds } = await launchList({ finds: tiedFinds, secretFinds });
    const allFinds = [...generateFinds(database, 70, 3), ...tiedFinds, ...secretFinds];
    dispatch(journalChanged());
    expect(listIds()).toHaveLength(20);

    for (let pageIndex = 1; pageIndex < 5; pageIndex += 1) {
      const previousIds = listIds();
      dispatch(loadMoreFinds());
      expect(listIds().slice(0, previousIds.length)).toEqual(previousIds);
    }
    dispatch(journalChanged());

    expect(listIds().sort()).toEqual(allFinds.map(find => find.id).sort());
    expect(selectState(selectFindPreviews).map(preview => preview.foundAt)).toEqual(
      allFinds.map(find => find.foundAt).sort((first, second) => second - first)
    );
  });

  it('follows a deletion, and the replacement and deletion of the downloaded area', async () => {
    const finds = createJournal();
    const { database, dispatch, selectState, listIds, setDownloadedBounds } = await launchList({ finds });
    setDownloadedBounds(MINSK_BOUNDS);
    dispatch(changeFindFilters({ region: 'downloaded' }));

    deleteRecords(database, 'find', [finds[0].id]);
    dispatch(journalChanged());
    expect(listIds()).toEqual(['custom']);

    setDownloadedBounds([24, 52, 24.5, 52.5]);
    expect(selectState(selectFindTotals)).toEqual({ findCount: 1, weightGrams: 30 });

    setDownloadedBounds(null);
    expect(selectState(selectFindFilters)).toEqual(EMPTY_FILTERS);
    expect(listIds()).toHaveLength(3);
  });

  it('removes secret rows, totals, choices and chosen filters on lock', async () => {
    const [autumnCep, summerCep] = createJournal();
    const secretFind = { ...summerCep, speciesId: 'morchella_esculenta' };
    const { database, dispatch, selectState, listIds } = await launchList({
      finds: [autumnCep],
      secretFinds: [secretFind]
    });
    dispatch(changeFindFilters({ species: 'morchella_esculenta', region: 'brest', year: 2026 }));
    expect(selectState(selectFindPreviews)).toMatchObject([{ id: secretFind.id, isSecret: true }]);

    clearSecretTables(database);
    dispatch(secretsLocked());
    dispatch(journalChanged());

    expect(selectState(selectFindFilters)).toEqual({ ...EMPTY_FILTERS, year: 2026 });
    expect(listIds()).toEqual([autumnCep.id]);
    expect(selectState(selectFindTotals)).toEqual({ findCount: 1, weightGrams: 400 });
    expect(dispatch(loadFilterValues())).toEqual({
      species: ['boletus_edulis'],
      region: ['minsk'],
      year: [2026]
    });
  });

  it('keeps the totals and the grid cells current after an UPDATE and a DELETE', async () => {
    const [firstFind, ...otherFinds] = createJournal();
    const { database, dispatch, selectState } = await launchList({ finds: [firstFind] });
    const readCells = () => database.execute('SELECT * FROM find_cells');
    const expectedCells = readCells();

    insertRecordRows(database, 'find', otherFinds);
    database.execute('UPDATE finds SET lat = lat + 1, weightGrams = 5 WHERE id != ?', [firstFind.id]);
    dispatch(journalChanged());
    expect(selectState(selectFindTotals)).toEqual({ findCount: 4, weightGrams: 415 });
    otherFinds.forEach(({ id }) => deleteRecords(database, 'find', [id]));

    expect(readCells()).toEqual(expectedCells);
  });

  it('lists the finds of every year within 14 days of today, across New Year', async () => {
    const dates = ['2026-01-20', '2026-01-19', '2023-12-22', '2023-12-21'];
    const finds = dates.map(id => createFind({ id, foundAt: Date.parse(`${id}T09:00Z`) }));
    const { dispatch, listIds, platform } = await launchList({ finds });
    jest.spyOn(platform.clock, 'getWallTimeMs').mockReturnValue(Date.UTC(2027, 0, 5, 11));
    dispatch(changeFindFilters({ year: 2026 }));
    dispatch(changeFindFilters({ period: AROUND_TODAY }));
    expect(listIds()).toEqual(['2026-01-19', '2023-12-22']);
  });

  it('clears the filters when a saved find falls outside them, and only then', async () => {
    const { dispatch, journal, listIds, selectState } = await launchList({ finds: createJournal() });
    dispatch(changeFindFilters({ species: 'boletus_edulis' }));
    await journal.saveFind(createFind());
    await journal.deleteFind('abroad');
    expect(selectState(selectFindFilters).species).toBe('boletus_edulis');

    await journal.saveFind(createFind({ id: 'other', speciesId: 'suillus_luteus' }));
    expect(listIds()).toContain('other');
  });

  it('totals one unknown mushroom and one custom name in any letter case, secret or not', async () => {
    const createFinds = names => names.map(customSpeciesName => createFind({ speciesId: null, customSpeciesName }));
    const { dispatch } = await launchList({
      finds: [...createFinds(['Рядовка', 'рядовка', 'Unknown mushroom']), createJournal()[1]],
      secretFinds: createFinds(['РЯДОВКА', 'Невядомы грыб'])
    });
    expect(dispatch(loadFindSummary())).toMatchObject({
      speciesTotals: [
        { customSpeciesName: 'Рядовка', findCount: 3, weightGrams: 1350 },
        { ...UNKNOWN_SPECIES, findCount: 2 },
        { speciesId: 'boletus_edulis', findCount: 1 }
      ],
      monthTotals: [
        { month: 7, findCount: 1 },
        { month: 9, findCount: 5 }
      ]
    });
  });

  it('summarises the last find and a winter that spans two years', async () => {
    const times = [Date.UTC(2026, 1, 20), Date.UTC(2025, 11, 2), Date.UTC(2025, 10, 29), Date.UTC(2025, 1, 20)];
    const finds = times.map(foundAt => createFind({ foundAt }));
    const { database } = await launchList({ finds });

    expect(readLastFind(database).id).toBe(finds[0].id);
    expect(countSeasonFinds(database, Date.UTC(2026, 1, 27))).toBe(2);
  });
});

it('migrates the finds of format 1 to the rows and cells that saving them gives', async () => {
  const names = ['Жёлтая Радоўка', 'ЖЕЛТАЯ РАДОЎКА', 'Ryadovka', 'ryadovka', 'ŻÓŁTY', 'żółty', 'Неизвестный гриб'];
  const finds = [
    ...createJournal(),
    ...names.map(customSpeciesName => createFind({ speciesId: null, customSpeciesName }))
  ];
  const { database, platform } = await launchList({ finds });
  const oldDatabase = createDatabase(await platform.databaseDriver.openDatabase('format-1.db'));
  applyMigrations(oldDatabase, MIGRATIONS.slice(0, 1));
  for (const find of finds) {
    const derivedColumns = database.queryRow('SELECT year, oblastId FROM finds WHERE id = ?', [find.id]);
    oldDatabase.upsertRow('finds', { ...find, ...derivedColumns, season: '' });
  }

  applyMigrations(oldDatabase);

  const readRows = source => ['finds', 'find_cells'].map(table => source.execute(`SELECT * FROM ${table}`));
  expect(readRows(oldDatabase)).toEqual(readRows(database));
  await oldDatabase.close();
});
