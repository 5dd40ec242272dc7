import { parseWords } from 'helpers/text/parse-words';
import { COMMON_SPECIES_IDS } from './common-species';

/** What a bare genus name such as «мухомор» means. */
const TYPICAL_SPECIES_IDS = [...COMMON_SPECIES_IDS, 'amanita_muscaria'];

const MATCH_RANKS = { stem: 0, prefix: 1, substring: 2, none: 3 };

function getListRank(speciesIds, { id }) {
  return speciesIds.includes(id) ? speciesIds.indexOf(id) : speciesIds.length;
}

/** Merges the vowels by which Russian and Belarusian spellings differ, and that sound alike when unstressed. */
const foldVowels = text => text.replace(/о/g, 'а').replace(/[еыэя]/g, 'и');

const parseTerms = text =>
  parseWords(text).map(({ word, stem }) => ({
    word,
    stem,
    foldedWord: foldVowels(word),
    foldedStem: foldVowels(stem)
  }));

const GENERIC_STEMS = parseTerms('гриб грыб грибок грыбок mushroom fungus').map(({ stem }) => stem);
const wordsByName = new Map();

function getNameWords(name) {
  if (!wordsByName.has(name)) {
    wordsByName.set(name, parseTerms(name));
  }
  return wordsByName.get(name);
}

function rankWord(query, name) {
  if (name.stem === query.stem) {
    return MATCH_RANKS.stem;
  }
  const isStemUsable = query.stem.length >= 3;
  if (name.word.startsWith(query.word) || (isStemUsable && name.word.startsWith(query.stem))) {
    return MATCH_RANKS.prefix;
  }
  return name.foldedWord.includes(query.foldedWord) || (isStemUsable && name.foldedStem.includes(query.foldedStem))
    ? MATCH_RANKS.substring
    : MATCH_RANKS.none;
}

/** Returns the rank of the query word that matches `nameWords` worst. */
const rankWords = (queryWords, nameWords) =>
  Math.max(...queryWords.map(query => Math.min(...nameWords.map(name => rankWord(query, name)))));

const compareRanks = (first, second) => first.map((rank, index) => rank - second[index]).find(Boolean) ?? 0;

function listMatches(speciesList, queryWords, language) {
  const matches = speciesList.flatMap(species => {
    const { names, scientificName, searchAliases } = species;
    const allNames = [...Object.values(names), scientificName, ...searchAliases].filter(
      name => getNameWords(name).length > 0
    );
    if (rankWords(queryWords, allNames.flatMap(getNameWords)) >= MATCH_RANKS.none) {
      return [];
    }
    const nameRanks = allNames.map(name => {
      const nameWords = getNameWords(name);
      const matchRank = rankWords(queryWords, nameWords);
      const isWholeName = matchRank === MATCH_RANKS.stem && nameWords.length === queryWords.length;
      const isAtStart = queryWords.some(query => rankWord(query, nameWords[0]) <= matchRank);
      const isAlias = searchAliases.includes(name);
      const speciesRank = getListRank(TYPICAL_SPECIES_IDS, species);
      return [matchRank, !isWholeName, !isAtStart, isAlias, speciesRank, name !== names[language]];
    });
    return { species, ranks: nameRanks.sort(compareRanks)[0] };
  });
  return matches.sort((first, second) => compareRanks(first.ranks, second.ranks)).map(({ species }) => species);
}

/**
 * Returns the species whose names in any language, Latin name or aliases match every word of `query` in any
 * inflection, best match first. Without a query, the common species come first and the others are alphabetical.
 */
export function searchSpecies(speciesList, query, language) {
  const queryWords = parseTerms(query);
  if (queryWords.length === 0) {
    const { compare } = new Intl.Collator(language);
    return [...speciesList].sort(
      (first, second) =>
        getListRank(COMMON_SPECIES_IDS, first) - getListRank(COMMON_SPECIES_IDS, second) ||
        compare(first.names[language], second.names[language])
    );
  }
  const matches = listMatches(speciesList, queryWords, language);
  const specificWords = queryWords.filter(({ stem }) => !GENERIC_STEMS.includes(stem));
  return matches.length === 0 && specificWords.length > 0 ? listMatches(speciesList, specificWords, language) : matches;
}
