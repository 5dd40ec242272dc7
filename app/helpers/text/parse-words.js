import { stemmer as stemEnglishWord } from '@orama/stemmers/english';
import { stemmer as stemRussianWord } from '@orama/stemmers/russian';
import { normalizeSearchText } from './normalize-search-text';

/** «опёнок», «опята» and «опят» have different suffixes. */
const ALTERNATING_SUFFIX_PATTERN = /(енок|еночек|яток|ятк?(а|и|ам|ами|ах)?)$/;

/** The endings that Russian lacks, with і and ў folded. */
const BELARUSIAN_ENDING_PATTERN = /^(.{3,}?)([аеоя]у|[иы]я|[аоя]га|[ая]му|[ая]й)$/;

/** The vowel of «сморчок» and «лисичек», which their other forms lack, and diminutives such as «боровичок». */
const STEM_REPLACEMENTS = [
  [/^(.{3,})еньк$/, '$1'],
  [/[аеоь]к$/, 'к'],
  [/([иы])чк$/, '$1к'],
  [/ечк$/, 'к'],
  [/^(.{4,})(очк|ч[иы]к)$/, '$1']
];

/** Returns the stem that the forms of a lower-case Russian, Belarusian or English noun or adjective share. */
function stemWord(word) {
  if (/^[a-z]/.test(word)) {
    return stemEnglishWord(word.replace(/^(.{3,})(us|i)$/, '$1'));
  }
  const regularWord = word
    .replace(ALTERNATING_SUFFIX_PATTERN, 'енк')
    .replace(BELARUSIAN_ENDING_PATTERN, '$1ы')
    .replace(/([жнчшь])цы$/, '$1ки');
  return STEM_REPLACEMENTS.reduce((stem, replacement) => stem.replace(...replacement), stemRussianWord(regularWord));
}

/** Returns `{ word, stem }` for each word of `text`, with і and ў folded to the letters of a Russian keyboard. */
export function parseWords(text) {
  const words = normalizeSearchText(text).split(/[\s.,;:!?()«»"“”]+/);
  return words.filter(Boolean).map(typedWord => {
    const word = /[а-яіў]/.test(typedWord) ? typedWord.replace(/[іi]/g, 'и').replace(/ў/g, 'у') : typedWord;
    return { word, stem: stemWord(word) };
  });
}
