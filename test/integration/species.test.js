import bundledSpecies from 'assets/data/species.json';
import { getFindName } from 'helpers/finds/get-find-name';
import { createSharingAdapter } from 'platform/sharing';
import { selectSpeciesById, selectSpeciesList, shareDailySpecies } from 'redux-modules/species';
import { refreshSpecies } from 'storage/species';
import { createTestDevice } from '../support/test-device';

describe('species', () => {
  it('refreshes changed rows after an update and keeps a dropped species for its finds', async () => {
    const device = createTestDevice();
    const [cep] = bundledSpecies;
    const droppedSpecies = { ...cep, id: 'suillellus_luridus', names: { en: 'Lurid bolete' } };
    refreshSpecies((await device.launchApp()).database, [{ ...cep, names: { en: 'Old name' } }, droppedSpecies]);

    const { store, database } = await device.launchApp();

    const storedSpecies = database.execute('SELECT json FROM species').map(row => JSON.parse(row.json));
    expect(storedSpecies).toHaveLength(bundledSpecies.length + 1);
    expect(storedSpecies).toContainEqual(cep);
    expect(selectSpeciesList(store.getState())).toEqual(bundledSpecies);
    expect(getFindName({ speciesId: droppedSpecies.id }, selectSpeciesById(store.getState()), 'en')).toBe(
      'Lurid bolete'
    );
  });

  it('shares the daily card with its edibility and does not fail on cancel', async () => {
    const Share = { open: jest.fn(async () => ({ success: false, dismissedAction: true })) };
    const platformOverrides = { sharing: createSharingAdapter(Share) };
    const { store } = await createTestDevice().launchApp({ language: 'be', platformOverrides });

    await store.dispatch(shareDailySpecies(selectSpeciesById(store.getState()).amanita_phalloides));

    expect(Share.open).toHaveBeenCalledWith({
      title: 'Грыб дня',
      subject: 'Грыб дня',
      message: expect.stringMatching(/Бледная паганка \(Amanita phalloides\).*Смяротна атрутны\. Зеленаватая шапка/s),
      failOnCancel: false
    });
  });
});
