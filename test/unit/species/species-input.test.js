import speciesList from 'assets/data/species.json';
import { parseSpeciesName } from 'helpers/species/parse-species-name';
import { searchSpecies } from 'helpers/species/search-species';

const searchIds = (query, language = 'ru') => searchSpecies(speciesList, query, language).map(species => species.id);

describe('searchSpecies', () => {
  it.each([
    ['ПОДБЕРЕЗОВИК', ['leccinum_scabrum']],
    ['  осенний   опёнок ', ['armillaria_mellea']],
    ['баравік', ['boletus_edulis']],
    ['боровик', ['boletus_edulis']],
    ['amanita PHALL', ['amanita_phalloides']],
    ["fool's webcap", ['cortinarius_orellanus']],
    ['гриб зонтик', ['macrolepiota_procera']],
    ['.*(', []]
  ])('resolves %j', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it('returns every species for an empty query', () => {
    expect(searchIds('')).toHaveLength(speciesList.length);
  });

  it('ranks a name that starts with the query first', () => {
    expect(searchIds('morel', 'en')).toEqual(['morchella_esculenta', 'verpa_bohemica', 'gyromitra_esculenta']);
  });
});

describe('parseSpeciesName', () => {
  it.each([
    ['  Дубовик \n крапчатый ', { choice: { speciesId: null, customSpeciesName: 'Дубовик крапчатый' } }],
    ['бледная  ПОГАНКА', { choice: { speciesId: 'amanita_phalloides', customSpeciesName: null } }],
    ['я'.repeat(80), { choice: { speciesId: null, customSpeciesName: 'я'.repeat(80) } }],
    ['я'.repeat(81), { error: 'tooLong' }],
    [' \t', { error: 'empty' }]
  ])('parses %j', (text, expected) => {
    expect(parseSpeciesName(text, speciesList)).toEqual(expected);
  });
});
