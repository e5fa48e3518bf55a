import { arrangeItems } from '../../src/generator/utils/arrangeItems';
import { STYLE_TEMPLATES } from '../../src/generator/utils/styleTemplates';
import { buildSet, getBuiltIn } from '../support/builders';

function arrangeSlugs(style, slugs) {
  const items = slugs.map(slug => ({
    exercise: getBuiltIn(slug),
    target: buildSet(),
  }));
  return arrangeItems(
    items,
    { blockCount: 1, roundCount: 3 },
    STYLE_TEMPLATES[style],
  )
    .flat()
    .map(item => item.exercise.slug);
}

test('puts an unavoidable pair of one body part at the ends of a circuit', () => {
  expect(arrangeSlugs('crossFit', ['plank', 'sit-up', 'push-up'])).toEqual([
    'plank',
    'push-up',
    'sit-up',
  ]);
});

test('separates two jumping exercises', () => {
  expect(arrangeSlugs('hiit', ['pogo-hop', 'burpee', 'push-up'])).toEqual([
    'pogo-hop',
    'push-up',
    'burpee',
  ]);
});

test('ends Tabata with core work', () => {
  expect(arrangeSlugs('tabata', ['crunch', 'burpee'])).toEqual([
    'burpee',
    'crunch',
  ]);
});

test('puts a loaded lift before a bodyweight one in Weight Training', () => {
  expect(arrangeSlugs('weightTraining', ['chair-dip', 'arnold-press'])).toEqual(
    ['arnold-press', 'chair-dip'],
  );
});
