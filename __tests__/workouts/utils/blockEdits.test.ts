import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { blockSchema } from '../../../src/workouts/models/block';
import {
  createGroup,
  removeItems,
  splitGroup,
} from '../../../src/workouts/utils/blockEdits';
import {
  selectItems,
  setRoundCount,
} from '../../../src/workouts/utils/blockStructure';
import { buildBlock, buildItem, buildSingle } from '../../support/builders';

const listItemIds = blocks =>
  blocks.flatMap(block => block.items.map(item => item.id));
const listSetValues = (block, field) =>
  block.items.map(item => item.sets.map(set => set[field]));

function groupAllItems(blocks, kind) {
  return createGroup(blocks, listItemIds(blocks), {
    id: randomUUID(),
    kind,
  })[0];
}

function buildSuperset() {
  return buildBlock('superset', [
    buildItem('dip', [{ reps: 10 }, { reps: 8 }]),
    buildItem('pull-up', [
      { reps: 6, restSec: 60 },
      { reps: 5, restSec: 60 },
    ]),
  ]);
}

describe('grouping', () => {
  const singles = [
    buildSingle('dip', [{ reps: 10, restSec: 30 }]),
    buildSingle('pull-up', [
      { reps: 6, restSec: 90 },
      { reps: 5, restSec: 90 },
    ]),
  ];

  test('a superset gives every item the highest set count', () => {
    expect(listSetValues(groupAllItems(singles, 'superset'), 'reps')).toEqual([
      [10, 10],
      [6, 5],
    ]);
  });

  test('a superset rests only after its last item', () => {
    expect(
      listSetValues(groupAllItems(singles, 'superset'), 'restSec'),
    ).toEqual([
      [0, 0],
      [90, 90],
    ]);
  });

  test('a circuit turns the highest set count into rounds', () => {
    expect(groupAllItems(singles, 'circuit').rounds).toBe(2);
  });

  test('a group takes the position of its first item', () => {
    const blocks = ['plank', 'dip', 'crunch', 'pull-up'].map(slug =>
      buildSingle(slug),
    );
    const [plank, dip, crunch, pullUp] = listItemIds(blocks);

    const result = createGroup(blocks, [pullUp, dip], {
      id: randomUUID(),
      kind: 'superset',
    });

    expect(listItemIds(result)).toEqual([plank, dip, pullUp, crunch]);
  });
});

describe('ungrouping', () => {
  test('each exercise of a superset gets its rest', () => {
    const singles = splitGroup(buildSuperset(), randomUUID);

    expect(singles.flatMap(block => listSetValues(block, 'restSec'))).toEqual([
      [60, 60],
      [60, 60],
    ]);
  });

  test('the rounds of a circuit become sets', () => {
    const circuit = buildBlock(
      'circuit',
      [buildItem('dip'), buildItem('pull-up')],
      { rounds: 3 },
    );

    const [single] = splitGroup(circuit, randomUUID);

    expect(listSetValues(single, 'reps')).toEqual([[10, 10, 10]]);
  });
});

test('a group left with one exercise becomes a single', () => {
  const superset = buildSuperset();

  const [block] = removeItems([superset], [superset.items[1].id]);

  expect(block.kind).toBe('single');
});

test('reordering a superset keeps the rest at its end', () => {
  const superset = buildSuperset();

  const block = selectItems(superset, listItemIds([superset]).reverse());

  expect(listSetValues(block, 'restSec')).toEqual([
    [0, 0],
    [60, 60],
  ]);
});

test('a new set copies the previous one', () => {
  expect(listSetValues(setRoundCount(buildSuperset(), 3), 'reps')).toEqual([
    [10, 8, 8],
    [6, 5, 5],
  ]);
});

test('any sequence of groupings leaves valid blocks', () => {
  const singles = [1, 2, 3, 4, 5, 6].map(setCount =>
    buildSingle('dip', Array(setCount).fill({ reps: 10, restSec: 30 })),
  );
  const grouping = fc.record({
    kind: fc.constantFrom('superset', 'circuit'),
    itemIds: fc.subarray(listItemIds(singles), { minLength: 2, maxLength: 4 }),
  });
  const property = fc.property(fc.array(grouping), groupings => {
    let blocks = singles;
    for (const { kind, itemIds } of groupings) {
      blocks = createGroup(blocks, itemIds, { id: randomUUID(), kind });
    }

    expect(blockSchema.array().safeParse(blocks).error).toBeUndefined();
  });
  fc.assert(property, { seed: 1 });
});
