import speciesList from 'assets/data/species.json';
import { SHAPES } from 'components/species/species-drawing/shapes';
import { LANGUAGES } from 'config/constants';

const listIds = predicate => speciesList.filter(predicate).map(species => species.id);
const listTexts = ({ names, shortDescription, characterLine }) =>
  LANGUAGES.flatMap(language => [names[language], shortDescription[language], characterLine[language]]);

describe('the bundled species list', () => {
  it('has 66 species with distinct ids and names', () => {
    expect(new Set(listIds(Boolean)).size).toBe(66);
    LANGUAGES.forEach(language => expect(new Set(speciesList.map(({ names }) => names[language])).size).toBe(66));
  });

  it('has every text in every language and calls no mushroom safe', () => {
    expect(
      listIds(species => listTexts(species).some(text => !text || /safe|безопасн|(?<!не)бяспечн/i.test(text)))
    ).toEqual([]);
  });

  it('uses no letter of the other alphabet in Russian and Belarusian', () => {
    const hasForeignLetter = ({ ru, be }) => /[a-zіў]/i.test(ru) || /[a-zищъ]/i.test(be);
    expect(
      listIds(species => [species.names, species.shortDescription, species.characterLine].some(hasForeignLetter))
    ).toEqual([]);
  });

  it('marks the deadly and the Red Book species', () => {
    expect(listIds(species => species.isDeadly && species.edible === 'poisonous')).toEqual([
      'gyromitra_esculenta',
      'amanita_phalloides',
      'amanita_virosa',
      'galerina_marginata',
      'paxillus_involutus',
      'cortinarius_rubellus',
      'cortinarius_orellanus',
      'inocybe_erubescens'
    ]);
    expect(listIds(species => species.isRedListed)).toEqual(['craterellus_cornucopioides', 'sparassis_crispa']);
  });

  it('lists look-alikes in both directions', () => {
    for (const { id, similarSpeciesIds } of speciesList) {
      expect(new Set(listIds(other => other.similarSpeciesIds.includes(id)))).toEqual(new Set(similarSpeciesIds));
    }
  });

  it('gives each drawing a shape that uses all of its colours', () => {
    for (const { drawing } of speciesList) {
      expect(SHAPES[drawing.shape].map(part => part.colorKey)).toEqual(
        expect.arrayContaining(Object.keys(drawing.colors))
      );
    }
  });
});
