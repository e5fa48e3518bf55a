// Crops a render to the figure and the equipment near it.
import { Box2, MathUtils, Vector2 } from 'three';
import {
  CHANNEL_COUNT,
  createFrameBuffer,
  getAlpha,
  setAlpha,
  type FrameBuffer,
} from '../render/frameBuffer';
import type { PoseRender } from '../render/renderExercise';
import type { Part } from '../render/scene';

// Equipment beyond this multiple of the figure's extent is cut off.
const MAX_EXTENT_RATIO = 1.35;
// Whatever the crop cuts off fades out across the margin.
const MARGIN_RATIO = 0.045;

export function cropThumbnail(render: PoseRender): FrameBuffer {
  const figure = getBounds(render, part => part.kind === 'body');
  const maxExtentPx = getExtentPx(figure) * MAX_EXTENT_RATIO;
  const limit = new Box2().setFromCenterAndSize(
    figure.getCenter(new Vector2()),
    new Vector2(maxExtentPx, maxExtentPx),
  );
  const subject = getBounds(
    render,
    part => part.kind === 'body' || part.material !== 'mat',
  );
  return copySquare(render.buffer, subject.intersect(limit));
}

function getBounds(
  { buffer, scene }: PoseRender,
  isIncluded: (part: Part) => boolean,
): Box2 {
  const bounds = new Box2();
  const pixel = new Vector2();
  buffer.partIndices.forEach((partIndex, index) => {
    if (getAlpha(buffer, index) > 0 && isIncluded(scene.parts[partIndex])) {
      pixel.set(index % buffer.sizePx, Math.floor(index / buffer.sizePx));
      bounds.expandByPoint(pixel);
    }
  });
  return bounds;
}

function getExtentPx(bounds: Box2): number {
  const { width, height } = bounds.getSize(new Vector2());
  return Math.max(width, height);
}

function copySquare(source: FrameBuffer, bounds: Box2): FrameBuffer {
  const marginPx = getExtentPx(bounds) * MARGIN_RATIO;
  const sizePx = Math.ceil(getExtentPx(bounds) + 2 * marginPx);
  const origin = bounds
    .getCenter(new Vector2())
    .subScalar(sizePx / 2)
    .round();
  const target = createFrameBuffer(sizePx);
  const endRow = Math.min(sizePx, source.sizePx - origin.y);
  const endColumn = Math.min(sizePx, source.sizePx - origin.x);
  for (let row = Math.max(0, -origin.y); row < endRow; row++) {
    for (let column = Math.max(0, -origin.x); column < endColumn; column++) {
      const index = row * sizePx + column;
      const offset =
        ((origin.y + row) * source.sizePx + origin.x + column) * CHANNEL_COUNT;
      target.rgba.set(
        source.rgba.subarray(offset, offset + CHANNEL_COUNT),
        index * CHANNEL_COUNT,
      );
      const insetPx = Math.min(row, column, sizePx - row, sizePx - column);
      const opacity = MathUtils.smoothstep(insetPx, 0, marginPx);
      setAlpha(target, index, getAlpha(target, index) * opacity);
    }
  }
  return target;
}
