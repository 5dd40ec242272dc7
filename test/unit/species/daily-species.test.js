import speciesList from 'assets/data/species.json';
import { getDailySpecies, getLocalDateKey } from 'helpers/species/daily-species';

const getDailyId = (...dateFields) =>
  getDailySpecies(speciesList, getLocalDateKey(new Date(...dateFields).getTime())).id;

describe('getDailySpecies', () => {
  it('is constant from local midnight to local midnight', () => {
    expect(getDailyId(2026, 8, 12, 23, 59, 59)).toBe(getDailyId(2026, 8, 12, 0, 0, 0));
    expect(getDailyId(2026, 8, 13, 0, 0, 0)).not.toBe(getDailyId(2026, 8, 12, 23, 59, 59));
  });

  it('chooses every species within two years', () => {
    const ids = Array.from({ length: 730 }, (_, dayIndex) => getDailyId(2026, 0, 1 + dayIndex));
    expect(new Set(ids).size).toBe(speciesList.length);
  });
});
