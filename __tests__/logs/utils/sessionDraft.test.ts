import { findSessionDetail } from '../../../src/logs/repositories/sessionRepository';
import {
  addExercise,
  appendSet,
  replaceSets,
} from '../../../src/logs/utils/draftSetEdits';
import {
  createEmptyDraft,
  fromSessionDraft,
  moveDraft,
  resizeDraft,
  toSessionDraft,
} from '../../../src/logs/utils/sessionDraft';
import { validateDraft } from '../../../src/logs/utils/validateDraft';
import { getBuiltIn, toInstant } from '../../support/builders';
import { BENCH_PRESS, logSession } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const PULL_UP = getBuiltIn('pull-up');
const listReps = edited => fromSessionDraft(edited).sets.map(set => set.reps);

let session;
let draft;

// A superset of 30 active minutes, with 10 more in pauses.
beforeAll(async () => {
  const database = await openTestDatabase();
  const sets = [
    { reps: 1 },
    { exercise: PULL_UP, reps: 2 },
    { reps: 3 },
    { exercise: PULL_UP, reps: 4 },
  ];
  session = await logSession(database, '2027-01-04T18:00:20', sets, {
    endedAt: toInstant('2027-01-04T18:40:20'),
  });
  draft = toSessionDraft(await findSessionDetail(database, session.id));
});

test('an unedited draft gives its session back', () => {
  expect(fromSessionDraft(draft).session).toEqual(session);
});

test('the sets of a superset stay interleaved', () => {
  expect(listReps(draft)).toEqual([1, 2, 3, 4]);
});

test('an added set copies and follows the last set of its exercise', () => {
  const sets = appendSet(draft.exercises[0].sets);
  expect(listReps(replaceSets(draft, BENCH_PRESS.id, sets))).toEqual([
    1, 2, 3, 3, 4,
  ]);
});

test('an added exercise comes last, with its default target', () => {
  const exercise = { id: 'dip', defaultTarget: { reps: 12, restSec: 60 } };
  expect(listReps(addExercise(draft, exercise))).toEqual([1, 2, 3, 4, 12]);
});

test('adding an exercise that the session has adds a set to it', () => {
  expect(
    addExercise(draft, PULL_UP).exercises.map(entry => entry.sets.length),
  ).toEqual([2, 3]);
});

test('an exercise without sets is removed', () => {
  expect(replaceSets(draft, BENCH_PRESS.id, []).exercises).toMatchObject([
    { exerciseId: PULL_UP.id },
  ]);
});

test('a new date moves the start, the end and the sets', () => {
  const moved = fromSessionDraft(moveDraft(draft, { localDate: '2024-02-29' }));
  expect(moved.session).toMatchObject({
    localDate: '2024-02-29',
    startedAt: toInstant('2024-02-29T18:00:20'),
    endedAt: toInstant('2024-02-29T18:40:20'),
  });
  expect(moved.sets[0].completedAt).toBe(toInstant('2024-02-29T18:01:20'));
});

test('confirming the same date keeps the start of a session from another time zone', () => {
  const abroad = { ...draft, localDate: '2027-01-05' };
  expect(moveDraft(abroad, { localDate: '2027-01-05' }).startedAt).toBe(
    toInstant('2027-01-04T18:00:20'),
  );
});

test('a shorter duration moves the end and the sets after it', () => {
  const resized = fromSessionDraft(resizeDraft(draft, 120));
  expect(resized.session.endedAt).toBe(toInstant('2027-01-04T18:02:20'));
  expect(resized.sets[3].completedAt).toBe(toInstant('2027-01-04T18:02:20'));
});

test.each([
  ['2027-01-08T18:00', undefined, '2027-01-08T17:15'],
  ['2027-01-08T00:20', undefined, '2027-01-08T00:20'],
  ['2027-01-08T18:00', '2026-12-31', '2026-12-31T17:15'],
])(
  'at %s, a new draft for the day %s starts at %s',
  (now, localDate, expected) => {
    expect(createEmptyDraft('id', toInstant(now), localDate).startedAt).toBe(
      toInstant(expected),
    );
  },
);

describe('validateDraft', () => {
  const now = toInstant('2027-01-04T20:00');

  test('rejects a timed session whose sets were all removed', () => {
    const emptySession = { ...draft, plannedSetCount: 4, exercises: [] };
    expect(validateDraft(emptySession, now, true)).toEqual({
      exercises: 'Add at least one exercise',
    });
  });

  test('reports empty fields only after a save attempt', () => {
    const emptyDraft = createEmptyDraft('id', now);
    expect(validateDraft(emptyDraft, now, false)).toEqual({});
    expect(validateDraft(emptyDraft, now, true)).toEqual({
      workoutName: 'Enter a name',
      exercises: 'Add at least one exercise',
    });
  });

  test.each([
    [
      { localDate: '2027-01-05' },
      { localDate: 'Choose today or an earlier day' },
    ],
    [{ timeOfDay: '20:01' }, { startedAt: 'Choose a time that has passed' }],
    [{ timeOfDay: '20:00' }, {}],
  ])('at 20:00 on 4 January, a move to %j gives %j', (move, expected) => {
    expect(validateDraft(moveDraft(draft, move), now, false)).toEqual(expected);
  });

  test.each([
    ['workoutName', 61, 'A name can have up to 60 characters'],
    ['notes', 2001, 'Notes can have up to 2,000 characters'],
  ])('names the limit of %s at once', (field, length, expected) => {
    expect(
      validateDraft({ ...draft, [field]: 'a'.repeat(length) }, now, false),
    ).toEqual({ [field]: expected });
  });
});
