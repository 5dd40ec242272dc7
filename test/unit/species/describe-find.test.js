import speciesList from 'assets/data/species.json';
import { describeFind } from 'helpers/finds/describe-find';
import { getFindName } from 'helpers/finds/get-find-name';
import { SAMPLE_POSITIONS } from '../../../dev/simulation/sample-positions';

const speciesById = Object.fromEntries(speciesList.map(species => [species.id, species]));

describe('describeFind', () => {
  it.each([
    ['clear', null, ['edible']],
    ['low', null, ['edible']],
    ['elevated', 'elevated', []],
    ['high', 'high', []]
  ])('describes a bay bolete at the %s position', (name, zoneLevel, statuses) => {
    const find = { ...SAMPLE_POSITIONS[name], speciesId: 'imleria_badia', scannerConfidence: null };
    expect(describeFind(find, speciesById)).toMatchObject({ zoneLevel, statuses, hasHighestUptake: true });
  });

  it.each([0, 0.16])(
    'marks a guess of confidence %d, with its deadly look-alikes and no edibility',
    scannerConfidence => {
      const find = { ...SAMPLE_POSITIONS.clear, speciesId: 'amanita_citrina', scannerConfidence };
      const { statuses, deadlyLookAlikes } = describeFind(find, speciesById);
      expect(statuses).toEqual([]);
      expect(deadlyLookAlikes).toContain(speciesById.amanita_phalloides);
      expect(getFindName(find, speciesById, 'en')).toBe('False deathcap?');
    }
  );
});
