import speciesList from 'assets/data/species.json';
import { COMMON_SPECIES_IDS } from 'helpers/species/common-species';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { listSpeciesChoices } from 'helpers/species/list-species-choices';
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

  it.each([
    ['boletus_edulis', 'белых, белыми грибами, боровичок, баравікоў, белыя грыбы, баравики, porcini mushrooms, бел'],
    ['boletus_edulis', 'беленькие, king boletes'],
    ['tricholoma_equestre', 'зелёнки, рядовка зелёная'],
    ['cantharellus_cibarius', 'лисичек, лисичку, лісічак, лісічцы, лiсiчкамi, грибы лисички, Chanterelles!, лис'],
    [
      'armillaria_mellea',
      'опят, опятами, опёнок, опенки, апенек, апенькамі, осенних опят, honey fungi, honey mushrooms'
    ],
    ['kuehneromyces_mutabilis', 'летние опята, летнія апенькі'],
    ['suillus_luteus', 'маслят, маслятки, маслёнка, маслякі, масляты, маслюкоў, slippery jacks'],
    ['leccinum_scabrum', 'подберёзовиков, обабки, абабкаў, падбярозавікі, birch boletes'],
    ['leccinum_aurantiacum', 'подосиновиков, красноголовики, падасінавікаў, падосиновик'],
    ['xerocomus_subtomentosus', 'моховики, махавікоў'],
    ['imleria_badia', 'польские, польскія грыбы, bay boletes'],
    ['lactarius_deliciosus', 'рыжиков, рыжыкі, рыжычкі, saffron milk caps'],
    ['lactarius_torminosus', 'волнушек, ваўнянкі, ваўнянак'],
    ['lactarius_turpis', 'чёрные грузди, чёрных груздей, чорныя грузды, чернушек'],
    ['lactarius_resimus', 'грузди, белые грузди, груздочки'],
    ['russula_vesca', 'сыроежек, сыраежкі, сыроежечки'],
    ['morchella_esculenta', 'сморчков, смаржкоў, morels'],
    ['gyromitra_esculenta', 'строчков, false morels'],
    ['macrolepiota_procera', 'зонтики, парасоны, parasols'],
    ['agaricus_campestris', 'шампиньоны, шампіньёны'],
    ['pleurotus_ostreatus', 'вешенки, вёшенок, oysters'],
    ['paxillus_involutus', 'свинушки, свінухі'],
    ['amanita_muscaria', 'мухоморы, мухамораў, мухоморчик, fly agarics'],
    ['amanita_phalloides', 'поганки, бледную поганку, бледнай паганкі, death caps, deathcaps'],
    ['tylopilus_felleus', 'ложные белые, горчаки'],
    ['hygrophoropsis_aurantiaca', 'ложных лисичек, несапраўдныя лісічкі, false chanterelles'],
    ['hypholoma_fasciculare', 'ложных опят, ложноопята, несапраўдныя апенькі']
  ])('ranks %s first for its inflected names', (speciesId, queries) => {
    const results = queries.split(', ').map(query => [query, searchIds(query)[0]]);
    expect(results.filter(([, id]) => id !== speciesId)).toEqual([]);
  });

  it('returns every species for an empty query, the common ones first', () => {
    expect(searchIds('').slice(0, COMMON_SPECIES_IDS.length)).toEqual(COMMON_SPECIES_IDS);
    expect(searchIds('')).toHaveLength(speciesList.length);
  });

  it('ranks a name that starts with the query first', () => {
    expect(searchIds('morel', 'en')).toEqual(['morchella_esculenta', 'verpa_bohemica', 'gyromitra_esculenta']);
  });
});

describe('listSpeciesChoices', () => {
  const ownSpecies = [
    { speciesId: 'lepista_nuda', customSpeciesName: null },
    { speciesId: null, customSpeciesName: 'Дубовик' },
    { speciesId: null, customSpeciesName: '?' }
  ];
  const listChoices = query => listSpeciesChoices({ speciesList, ownSpecies, query, language: 'ru' });

  it("leads with the user's own species, and lists each once", () => {
    expect(listChoices('').slice(0, 4)).toMatchObject([...ownSpecies, { speciesId: 'boletus_edulis' }]);
    expect(listChoices('')).toHaveLength(speciesList.length + 3);
  });

  it('matches custom names and the unknown mushroom', () => {
    expect(listChoices('дубовики')).toEqual([ownSpecies[1]]);
    expect(listChoices('неизвестный')).toEqual([UNKNOWN_SPECIES]);
  });
});

describe('parseSpeciesName', () => {
  it.each([
    ['  Дубовик \n крапчатый ', { choice: { speciesId: null, customSpeciesName: 'Дубовик крапчатый' } }],
    ['бледная  ПОГАНКА', { choice: { speciesId: 'amanita_phalloides', customSpeciesName: null } }],
    ['я'.repeat(80), { choice: { speciesId: null, customSpeciesName: 'я'.repeat(80) } }],
    ['Белые грибы', { choice: { speciesId: 'boletus_edulis', customSpeciesName: null } }],
    ['боровики', { choice: { speciesId: 'boletus_edulis', customSpeciesName: null } }],
    ['Chanterelles', { choice: { speciesId: 'cantharellus_cibarius', customSpeciesName: null } }],
    ['опята', { choice: { speciesId: null, customSpeciesName: 'опята' } }],
    ['Белый гриб?', { choice: { speciesId: null, customSpeciesName: 'Белый гриб?' } }],
    ['Боровики у просеки', { choice: { speciesId: null, customSpeciesName: 'Боровики у просеки' } }],
    ['невядомы грыб', { choice: UNKNOWN_SPECIES }],
    ['я'.repeat(81), { error: 'tooLong' }],
    [' \t', { error: 'empty' }]
  ])('parses %j', (text, expected) => {
    expect(parseSpeciesName(text, speciesList)).toEqual(expected);
  });
});
