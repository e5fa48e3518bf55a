import { normalizeText } from '../../utils/normalizeText';

export interface Word {
  /** The normalized text, which prefixes and typos are compared with. */
  spelling: string;
  /** Equal for a singular and its plural, and for single and double consonants. */
  stem: string;
}

const SEPARATORS = /[ °\p{Sm}]+/u;
const HEBREW_AND_ARABIC_DIACRITICS = /[\u0591-\u05c7\u064b-\u065f]/g;

/** Letters that Unicode normalization does not decompose. */
const SPECIAL_LETTERS = /[æđıłøœß]/g;
const ASCII_BY_SPECIAL_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

const MIN_STEMMED_LENGTH = 3;

function computeStem(spelling: string): string {
  if (spelling.length < MIN_STEMMED_LENGTH) {
    return spelling;
  }
  return spelling
    .replace(/ye?s?$/, 'ie') // fly, flys, flyes → flie
    .replace(/(ch|sh|ss|x)es?$|([^s])s$/, '$1$2') // crunches → crunch, flies → flie
    .replace(/([bcdfglmnprst])\1/g, '$1'); // dumbbell, dumbell → dumbel
}

export function createWord(spelling: string): Word {
  return { spelling, stem: computeStem(spelling) };
}

export function tokenizeText(text: string): Word[] {
  return normalizeText(text)
    .replace(HEBREW_AND_ARABIC_DIACRITICS, '')
    .replace(SPECIAL_LETTERS, letter => ASCII_BY_SPECIAL_LETTER[letter])
    .split(SEPARATORS)
    .filter(spelling => spelling !== '')
    .map(createWord);
}

/** Normalized and without spaces: "Pull-up" → "pullup". */
export function compactText(text: string): string {
  return normalizeText(text).replaceAll(' ', '');
}
