import fc from 'fast-check';
import { listExercises } from '../../src/exercises/repositories/exerciseRepository';
import { indexById } from '../../src/utils/collections';
import { toPayload } from '../sharing/sharingSupport';
import { createRecipient } from '../sharing/testRecipient';
import {
  buildBlock,
  buildCustomExercise,
  buildItem,
  buildWorkout,
  BUILT_IN_EXERCISES,
} from '../support/builders';
import { setUpPostgres, startTestApi } from './support/testApi';

const RUN_COUNT = 50;
const CUSTOM_EXERCISES = [
  'Sled drag',
  'Push-up',
  'Приседания',
  '???',
  '💪',
].map(name => buildCustomExercise({ name }));

const postgres = setUpPostgres();

const exerciseArbitrary = fc.oneof(
  fc.constantFrom(...BUILT_IN_EXERCISES),
  fc.constantFrom(...CUSTOM_EXERCISES),
);
const decimalArbitrary = fc.option(
  fc.double({ min: 0, max: 1000, noNaN: true }),
);
const setArbitrary = fc.record({
  reps: fc.option(fc.nat(9999)),
  weight: decimalArbitrary,
  timeSec: fc.option(fc.nat(86_400)),
  distance: decimalArbitrary,
  restSec: fc.nat(600),
});

function createItemsArbitrary(minLength, maxLength, setCount) {
  const setsArbitrary = fc.array(setArbitrary, {
    minLength: setCount,
    maxLength: setCount,
  });
  return fc.array(
    fc
      .tuple(exerciseArbitrary, setsArbitrary)
      .map(([exercise, sets]) => buildItem(exercise, sets)),
    { minLength, maxLength },
  );
}

/** In a superset, only the last item rests. */
function buildSuperset(items) {
  const leadingItems = items.slice(0, -1).map(item => ({
    ...item,
    sets: item.sets.map(set => ({ ...set, restSec: 0 })),
  }));
  return buildBlock('superset', [...leadingItems, items.at(-1)]);
}

const blockArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 20 }).chain(count =>
      fc.oneof(
        createItemsArbitrary(1, 1, count).map(items =>
          buildBlock('single', items),
        ),
        createItemsArbitrary(2, 4, count).map(buildSuperset),
        createItemsArbitrary(2, 20, 1).map(items =>
          buildBlock('circuit', items, { rounds: count }),
        ),
      ),
    ),
    fc.record({
      phase: fc.constantFrom('warmUp', 'main', 'coolDown'),
      restAfterBlockSec: fc.nat(600),
    }),
  )
  .map(([block, fields]) => ({ ...block, ...fields }));

/** Replaces the ids, which differ between devices, with what they refer to. */
function describeBlocks(blocks, exercises) {
  const exercisesById = indexById(exercises);
  return blocks.map(block => ({
    ...block,
    id: undefined,
    items: block.items.map(({ exerciseId, sets }) => {
      const { name, slug } = exercisesById.get(exerciseId);
      return { name, slug, sets };
    }),
  }));
}

test('publishing and importing keeps every block and target', async () => {
  const api = await startTestApi({
    store: await postgres.openStore(),
    environment: { CODE_REQUESTS_PER_MINUTE: '1000' },
  });
  const token = await api.signIn();
  const recipient = await createRecipient(api.client);

  await fc.assert(
    fc.asyncProperty(
      fc.array(blockArbitrary, { minLength: 1 }),
      async blocks => {
        const code = await api.client.publishShare(
          token,
          toPayload(buildWorkout({ blocks }), CUSTOM_EXERCISES),
        );

        const { workout } = await recipient.importCode(code);

        expect(
          describeBlocks(
            workout.blocks,
            await listExercises(recipient.database),
          ),
        ).toEqual(
          describeBlocks(blocks, [...BUILT_IN_EXERCISES, ...CUSTOM_EXERCISES]),
        );
      },
    ),
    { seed: 8, numRuns: RUN_COUNT },
  );
});
