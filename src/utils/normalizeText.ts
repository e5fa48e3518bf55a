const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’`]/g;
const SEPARATORS = /[\s\p{P}]+/gu;

/**
 * Folds case, accents, punctuation and spacing, for comparing names:
 * " Child’s  Pósé " → "childs pose".
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}
