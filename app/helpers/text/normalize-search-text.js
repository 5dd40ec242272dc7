/** Folds letter case, ё/е, apostrophes, hyphens and runs of white space, for substring search. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/['’ʼ`]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}
