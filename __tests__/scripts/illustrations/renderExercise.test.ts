import { renderFigure } from './renderFigure';

function listHighlightedImageHalves(primaryMuscles) {
  const [{ buffer }] = renderFigure({ primaryMuscles });
  const halves = new Set();
  for (let index = 0; index < buffer.sizePx ** 2; index++) {
    const [, green, blue] = buffer.rgba.subarray(index * 4);
    if (green > 2 * blue) {
      halves.add(index % buffer.sizePx < buffer.sizePx / 2 ? 'left' : 'right');
    }
  }
  return [...halves].sort();
}

describe('renderExercise', () => {
  it('highlights a named muscle on both sides', () => {
    expect(listHighlightedImageHalves(['quads'])).toEqual(['left', 'right']);
  });

  it.each(['quads', 'chest', 'adductors'])(
    'draws the right %s only in the left half of a front view',
    muscle => {
      expect(listHighlightedImageHalves([{ muscle, side: 'right' }])).toEqual([
        'left',
      ]);
    },
  );

  it('rejects a limb that is parallel to its pole', () => {
    const arms = { upperDirection: [0, -1, 0], poleDirection: [0, -1, 0] };

    expect(() => renderFigure({ keyPoses: [{ arms }] })).toThrow(
      'parallel to its poleDirection',
    );
  });
});
