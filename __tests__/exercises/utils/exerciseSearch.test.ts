import {
  createSearchIndex,
  searchExercises,
} from '../../../src/exercises/utils/exerciseSearch';
import { BUILT_IN_EXERCISES, getBuiltIn } from '../../support/builders';

const searchIndex = createSearchIndex(BUILT_IN_EXERCISES);

function searchSlugs(query: string) {
  return searchExercises(searchIndex, query).map(({ slug }) => slug);
}

const EXPECTED_FIRST_SLUGS = {
  'ignores case, accents and punctuation': {
    DEADLIFT: 'deadlift',
    plánk: 'plank',
    'child’s pose!': 'childs-pose',
    'clean + jerk': 'clean-and-jerk',
    '45° leg press': 'leg-press',
  },
  'ignores spacing': {
    pullup: 'pull-up',
    'kettle bell dead lift': 'kettlebell-deadlift',
    dumbbellbenchpress: 'dumbbell-bench-press',
    '  side   plank ': 'side-plank',
  },
  'ignores plurals and verb endings': {
    pullups: 'pull-up',
    'leg presses': 'leg-press',
    'cable flyes': 'cable-crossover',
    'calves raise': 'standing-calf-raise',
    squatting: 'barbell-back-squat',
  },
  'ignores word order': {
    'raise calf seated': 'seated-calf-raise',
    'Squat (Barbell)': 'barbell-back-squat',
  },
  'breaks a tie by word order': {
    'low to high cable fly': 'low-to-high-cable-fly',
    'high to low cable fly': 'cable-crossover',
  },
  'corrects typos': {
    sqaut: 'barbell-back-squat',
    'barbell rwo': 'bent-over-barbell-row',
    'hip trust': 'barbell-hip-thrust',
    'dumbel shrug': 'dumbbell-shrug',
    'bycicle crunch': 'bicycle-crunch',
    romain: 'romanian-deadlift',
  },
  'corrects a typo at a space or in a short word': {
    benchnpress: 'barbell-bench-press',
    'cablec runch': 'cable-crunch',
    latpulldwon: 'lat-pulldown',
    'pull ip': 'pull-up',
    'pendlay ow': 'pendlay-row',
  },
  'corrects a typo that spells another word': {
    'heel side': 'heel-slide',
    'warrior tree': 'warrior-three',
  },
  'expands abbreviations and synonyms': {
    'db rdl': 'dumbbell-romanian-deadlift',
    'seated db ohp': 'seated-dumbbell-shoulder-press',
    'inc db press': 'incline-dumbbell-bench-press',
    'decline pressups': 'decline-push-up',
    'warrior 2': 'warrior-two',
  },
  'completes the word being typed': {
    b: 'barbell-bench-press',
    sq: 'barbell-back-squat',
    'lat pul': 'lat-pulldown',
    'dead li': 'deadlift',
    pullu: 'pull-up',
    'dumbbell s': 'dumbbell-squat',
  },
  'prefers the plain exercise to its variants': {
    squat: 'barbell-back-squat',
    bench: 'barbell-bench-press',
    curl: 'dumbbell-biceps-curl',
    lunge: 'forward-lunge',
  },
  'prefers a variant that the query names': {
    'Pull Up (Assisted)': 'assisted-pull-up',
    'Lat Pulldown (Single Arm)': 'single-arm-lat-pulldown',
    'Triceps Extension (Barbell)': 'barbell-skull-crusher',
  },
  'tolerates words that the catalog lacks': {
    'weighted plank': 'plank',
    'Face Pull (Band)': 'face-pull',
    'Lat Pulldown - MAG Grip': 'lat-pulldown',
    'zercher squat': 'barbell-back-squat',
  },
};

describe.each(Object.entries(EXPECTED_FIRST_SLUGS))(
  'searchExercises %s',
  (_, expectedSlugByQuery) => {
    it.each(Object.entries(expectedSlugByQuery))(
      'for "%s", ranks %s first',
      (query, expectedSlug) => {
        expect(searchSlugs(query)[0]).toBe(expectedSlug);
      },
    );
  },
);

describe('searchExercises', () => {
  it.each(['', '   '])(
    'keeps the given order for the blank query %j',
    query => {
      const exercises = ['plank', 'burpee', 'deadlift'].map(getBuiltIn);

      expect(searchExercises(createSearchIndex(exercises), query)).toEqual(
        exercises,
      );
    },
  );

  it.each([
    ['yoga', 30],
    ['kettlebell', 12],
    ['plyometric', 11],
  ])('lists the whole category for "%s"', (query, expectedCount) => {
    expect(searchSlugs(query)).toHaveLength(expectedCount);
  });

  it.each([
    ['abs', 'plank'],
    ['legs', 'front-squat'],
    ['lats', 'pull-up'],
    ['upper body', 'dip'],
    ['warm up', 'arm-circles'],
    ['physical therapy', 'clamshell'],
    ['weightlifting', 'snatch'],
    ['beginner chest', 'knee-push-up'],
    ['leg day', 'front-squat'],
  ])('reads "%s" as a category of %s', (query, expectedSlug) => {
    expect(searchSlugs(query)).toContain(expectedSlug);
  });

  it('combines categories', () => {
    expect(searchSlugs('kettlebell quads')).toEqual([
      'kettlebell-goblet-squat',
    ]);
  });

  it('omits other equipment when a result has the named equipment', () => {
    expect(searchSlugs('dumbbell shrug')).toEqual(['dumbbell-shrug']);
  });

  it('lists an exercise once when several forms of the query match it', () => {
    expect(searchSlugs('rdl')).toEqual([
      'romanian-deadlift',
      'dumbbell-romanian-deadlift',
      'single-leg-romanian-deadlift',
    ]);
  });

  it('does not read a joined name as a typo of another word', () => {
    expect(searchSlugs('pullups')).not.toContain('ankle-pumps');
  });

  it('ranks a match in the name above a match in an alias', () => {
    const expectedSlugs = ['side-plank', 'renegade-row'];
    expect(
      searchSlugs('plank').filter(slug => expectedSlugs.includes(slug)),
    ).toEqual(expectedSlugs);
  });

  it('matches a single letter against names only', () => {
    expect(searchSlugs('q')).toEqual([
      'quad-foam-roll',
      'standing-quad-stretch',
    ]);
  });

  it.each([
    'asdf',
    'abc',
    'xyzzy',
    'qwertyuiop',
    'lorem ipsum',
    'chocolate cake',
    'barbell xyzzy',
    '12345',
    '???',
    'constructor',
  ])('finds nothing for "%s"', query => {
    expect(searchSlugs(query)).toEqual([]);
  });

  it('ignores text after the first 120 characters', () => {
    expect(searchSlugs(`${'z'.repeat(120)} plank`)).toEqual([]);
  });

  it('finds nothing in an empty index', () => {
    expect(searchExercises(createSearchIndex([]), 'squat')).toEqual([]);
  });
});
