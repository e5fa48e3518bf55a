import {
  listCandidatePairs,
  matchSharedExercises,
} from '../../src/sharing/utils/matchSharedExercises';
import { buildCustomExercise, getBuiltIn } from '../support/builders';
import { buildPayloadOf } from './sharingSupport';

const PUSH_UP = getBuiltIn('push-up');
const PUSH_UP_COPY = buildCustomExercise({ name: 'Push-up' });
const SLED_PUSH = buildCustomExercise({ bodyParts: ['quads', 'glutes'] });

function findMatches(senderExercises, libraryExercises) {
  const { exercises } = buildPayloadOf(...senderExercises);
  const photos = { sharedPhotos: new Map(), localPhotos: new Map() };
  const pairs = listCandidatePairs(exercises, libraryExercises);
  return matchSharedExercises(exercises, pairs, photos).map(
    ({ match }) => match,
  );
}

test.each([{ name: 'SLED  púsh!' }, { bodyParts: ['glutes', 'quads'] }])(
  'matches an exercise with %j',
  changes => {
    const ownExercise = { ...SLED_PUSH, ...changes };

    expect(findMatches([SLED_PUSH], [ownExercise])).toEqual([ownExercise]);
  },
);

test.each([
  { name: 'Sled pull' },
  { type: 'cardio' },
  { bodyParts: ['quads'] },
  { equipment: ['other'] },
  { deletedAt: 1 },
])('does not match an exercise with %j', changes => {
  const ownExercise = { ...SLED_PUSH, ...changes };

  expect(findMatches([SLED_PUSH], [ownExercise])).toEqual([null]);
});

test('does not match a custom exercise with a built-in one', () => {
  expect(findMatches([PUSH_UP_COPY], [PUSH_UP])).toEqual([null]);
});

test('prefers a built-in exercise to a custom copy of it', () => {
  expect(findMatches([PUSH_UP], [PUSH_UP_COPY, PUSH_UP])).toEqual([PUSH_UP]);
});

test('distinguishes two exercises of the same name by their content', () => {
  const variant = buildCustomExercise({ name: 'Push-up', notes: 'On rings' });

  expect(findMatches([variant, PUSH_UP_COPY], [PUSH_UP_COPY, variant])).toEqual(
    [variant, PUSH_UP_COPY],
  );
});
