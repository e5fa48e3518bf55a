import { tokenizeText, type Word } from './searchWords';

/** A result must match each keyword of a query. It may lack the other roles. */
export type WordRole = 'keyword' | 'equipment' | 'qualifier' | 'stopWord';

const EQUIPMENT_WORDS = `
  band barbell bodyweight cable dumbbell kettlebell machine smith`;

const QUALIFIERS = `
  alternate alternating arm attachment bar close deficit double eccentric flat
  grip handle heavy hold isometric kneeling light lying medium narrow neutral
  overhand pause paused pronated seated single stance standing static strict
  supinated tempo underhand weighted wide`;

const STOP_WORDS = 'a an and at exercise for in of on the to using with';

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
