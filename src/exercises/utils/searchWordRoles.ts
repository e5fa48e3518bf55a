import { tokenizeText, type Word } from './searchWords';

/** A result must match each keyword of a query. It may lack the other roles. */
export type WordRole =
  'keyword' | 'detail' | 'equipment' | 'qualifier' | 'stopWord';

const EQUIPMENT_WORDS = `
  band barbell bodyweight cable dumbbell kettlebell machine smith`;

const QUALIFIERS = `
  alternate alternating arm bar close deficit double eccentric flat heavy
  hold isometric kneeling light lying medium narrow neutral overhand pause paused
  plate pronated seated single standing static strict supinated supported tempo
  underhand weighted wide`;

/** Includes the second word of a qualifier, so that "wide grip" counts once. */
const STOP_WORDS = `
  a an and at attachment day exercise for grip handle in of on over stance the
  to using with workout`;

/** Starts the details of a name: "Pulldown (V-bar)", "Row - Underhand". */
const DETAILS_SEPARATOR = /[([]|\s[-–]\s/;

function assignRole(text: string, role: WordRole): [string, WordRole][] {
  return tokenizeText(text).map(({ stem }) => [stem, role]);
}

const ROLE_BY_STEM = new Map([
  ...assignRole(EQUIPMENT_WORDS, 'equipment'),
  ...assignRole(QUALIFIERS, 'qualifier'),
  ...assignRole(STOP_WORDS, 'stopWord'),
]);

export function getWordRole({ stem }: Word): WordRole {
  return ROLE_BY_STEM.get(stem) ?? 'keyword';
}

/** The stems that only the details of `query` have. */
export function findDetailStems(query: string): Set<string> {
  const start = query.search(DETAILS_SEPARATOR);
  if (start < 1) {
    return new Set();
  }
  const stems = new Set(
    tokenizeText(query.slice(start)).map(({ stem }) => stem),
  );
  tokenizeText(query.slice(0, start)).forEach(({ stem }) => stems.delete(stem));
  return stems;
}
