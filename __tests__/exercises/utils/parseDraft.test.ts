import {
  createBlankDraft,
  createDuplicateDraft,
} from '../../../src/exercises/utils/createDraft';
import { changeType } from '../../../src/exercises/utils/draftEdits';
import { parseDraft } from '../../../src/exercises/utils/parseDraft';
import { DEFAULT_CRITERIA } from '../../../src/generator/models/criteria';
import { generateBlocks } from '../../../src/generator/utils/generateBlocks';
import { buildSet, BUILT_IN_EXERCISES } from '../../support/builders';

const IDENTITY = { id: '11111111-1111-4111-8111-111111111111', createdAt: 5 };

function parseFields(fields) {
  return parseDraft({ ...createBlankDraft(IDENTITY, 'sled push'), ...fields });
}

test('needs only a name', () => {
  expect(parseFields({}).exercise).toMatchObject({
    name: 'Sled push',
    type: 'strength',
    equipment: ['bodyweight'],
    isBuiltIn: false,
    notes: null,
  });
});

test('collapses the spaces in a name', () => {
  expect(parseFields({ name: '  Sled \u00a0 push ' }).exercise.name).toBe(
    'Sled push',
  );
});

test.each([
  ['name', '   ', 'Enter a name'],
  ['name', 'a'.repeat(61), 'A name can have up to 60 characters'],
  ['name', '\0Sled', 'This name has an unreadable character. Type it again'],
  [
    'name',
    'Sled \ud83d',
    'This name has an unreadable character. Type it again',
  ],
  ['aliases', `Sled, ${'a'.repeat(61)}`, 'A name can have up to 60 characters'],
  ['notes', 'a'.repeat(2001), 'Notes can have up to 2,000 characters'],
  [
    'instructions',
    'a'.repeat(2001),
    'Instructions can have up to 2,000 characters',
  ],
  ['targetMetrics', [], 'Choose at least one thing to track'],
])('reports invalid %s (case %#)', (field, value, message) => {
  expect(parseFields({ [field]: value })).toEqual({
    errors: { [field]: message },
  });
});

test('reads one step per line, without typed list markers', () => {
  const instructions = '1. Lean in\r\n\r\n 2) Drive\n- Breathe\n• Stop ';

  expect(parseFields({ instructions }).exercise.instructions).toEqual([
    'Lean in',
    'Drive',
    'Breathe',
    'Stop',
  ]);
});

test('keeps a decimal at the start of a step', () => {
  expect(
    parseFields({ instructions: '1.5 m from the wall' }).exercise.instructions,
  ).toEqual(['1.5 m from the wall']);
});

test('splits other names at commas', () => {
  expect(
    parseFields({ aliases: 'Prowler , Sled drive,' }).exercise.aliases,
  ).toEqual(['Prowler', 'Sled drive']);
});

test('fills in a default target that was cleared', () => {
  expect(
    parseFields({ defaultTarget: buildSet() }).exercise.defaultTarget,
  ).toEqual(buildSet({ reps: 10 }));
});

test('is not assisted without a tracked weight', () => {
  expect(
    parseFields({ isAssisted: true, targetMetrics: ['reps'] }).exercise
      .isAssisted,
  ).toBe(false);
});

test('a duplicate of any built-in keeps its picture and fields', () => {
  for (const source of BUILT_IN_EXERCISES) {
    expect(parseDraft(createDuplicateDraft(IDENTITY, source)).exercise).toEqual(
      {
        ...source,
        ...IDENTITY,
        name: `${source.name} copy`,
        slug: null,
        isBuiltIn: false,
      },
    );
  }
});

test.each([
  ['strength', 'weightTraining'],
  ['cardio', 'hiit'],
  ['plyometric', 'tabata'],
  ['stretch', 'stretchYoga'],
  ['mobility', 'stretchYoga'],
])(
  'the defaults of %s exercises suffice to generate a %s workout',
  (type, style) => {
    const { exercise } = parseFields(
      changeType(createBlankDraft(IDENTITY), type),
    );
    const exercises = ['a', 'b', 'c', 'd', 'e', 'f'].map(id => ({
      ...exercise,
      id,
    }));
    const criteria = { ...DEFAULT_CRITERIA, style, durationMinutes: 12 };

    expect(generateBlocks({ exercises, criteria, seed: 1 }).status).toBe('ok');
  },
);
