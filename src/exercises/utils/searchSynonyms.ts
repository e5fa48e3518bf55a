import { groupItems } from '../../utils/collections';
import { tokenizeText, type Word } from './searchWords';

/**
 * Keys are the catalog's wording. A synonym applies to every name that has the
 * phrase; another name for one exercise is an alias in catalog.json instead.
 */
const SYNONYMS_BY_PHRASE: Record<string, string[]> = {
  barbell: ['bb', 'ez bar', 'ez curl bar', 'ezbar', 'ez'],
  dumbbell: ['db'],
  kettlebell: ['kb'],
  bodyweight: ['bw', 'no equipment', 'unweighted'],
  band: ['resistance band', 'banded', 'theraband'],
  cable: ['pulley', 'cable machine'],
  bar: ['straight bar', 'v bar'],
  machine: ['plate loaded', 'hammer strength', 'lever', 'leverage'],
  'medicine ball': ['med ball', 'medball', 'mb'],
  'stability ball': ['swiss ball', 'exercise ball', 'gym ball', 'yoga ball'],
  'stationary bike': ['exercise bike'],
  'foam roll': ['foam rolling', 'foam roller', 'smr'],

  ab: ['abdominal'],
  biceps: ['bis'],
  calf: ['calves'],
  chest: ['pec', 'pectoral'],
  delt: ['deltoid'],
  hamstring: ['ham', 'hammies'],
  lat: ['latissimus'],
  quad: ['quadriceps'],
  'rear delt': ['posterior delt'],
  triceps: ['tris'],

  'clean and jerk': ['c&j', 'cnj'],
  'close grip': ['cg'],
  'wide grip': ['wg'],
  alternating: ['alt'],
  deadlift: ['dl'],
  'overhead press': ['ohp', 'military press'],
  overhead: ['oh'],
  'push up': ['press up'],
  pushdown: ['pressdown', 'press down'],
  raise: ['rise'],
  'romanian deadlift': ['rdl'],
  'stiff leg deadlift': ['sldl'],
  'single arm': ['one arm', '1 arm', 'one handed', 'unilateral', 'sa'],
  'single leg': ['one leg', '1 leg', 'one legged', 'sl'],
  leg: ['legged'],
  lifting: ['weightlifting', 'weight training', 'bodybuilding'],
  lying: ['laying'],
  seated: ['sitting'],

  one: ['1'],
  two: ['2'],
  three: ['3'],
  four: ['4'],
};

const RULES_BY_FIRST_STEM = groupItems(
  Object.entries(SYNONYMS_BY_PHRASE).flatMap(([phrase, synonyms]) => {
    const replacement = tokenizeText(phrase);
    return synonyms.map(text => ({ synonym: tokenizeText(text), replacement }));
  }),
  rule => rule.synonym[0].stem,
);

/** Rewrites `words` in the catalog's wording: "db ohp" → "dumbbell overhead press". */
export function replaceSynonyms(words: Word[]): Word[] {
  const result: Word[] = [];
  let start = 0;
  while (start < words.length) {
    const rule = RULES_BY_FIRST_STEM.get(words[start].stem)?.find(
      ({ synonym }) =>
        synonym.every(
          ({ stem }, offset) => stem === words[start + offset]?.stem,
        ),
    );
    if (rule) {
      result.push(...rule.replacement);
      start += rule.synonym.length;
    } else {
      result.push(words[start]);
      start += 1;
    }
  }
  return result;
}
