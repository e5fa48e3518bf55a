import { cropThumbnail } from '../../../scripts/illustrations/output/thumbnailCrop';
import {
  createMat,
  createPlyoBox,
} from '../../../scripts/illustrations/props/surroundings';
import { renderFigure } from './renderFigure';

/** The figure's height as a fraction of the thumbnail's. */
function getFigureFraction(prop) {
  const [render] = renderFigure({ props: [prop] });
  const { partIndices, sizePx } = render.buffer;
  const isBody = partIndex => render.scene.parts[partIndex]?.kind === 'body';
  const heightPx =
    (partIndices.findLastIndex(isBody) - partIndices.findIndex(isBody)) /
    sizePx;
  return heightPx / cropThumbnail(render).sizePx;
}

describe('cropThumbnail', () => {
  it('ignores a mat that is wider than the figure is tall', () => {
    const mat = createMat({ startZCm: -30, endZCm: 30, halfWidthCm: 170 });

    expect(getFigureFraction(mat)).toBeCloseTo(0.9, 1);
  });

  it('widens for equipment until the figure fills two thirds', () => {
    const box = createPlyoBox({
      centerCm: [0, 20, -40],
      sizeCm: [340, 40, 20],
    });

    expect(getFigureFraction(box)).toBeCloseTo(0.67, 1);
  });
});
