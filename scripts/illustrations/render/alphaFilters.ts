import { applySmoothstep, type Range } from '../geometry/math';
import { getViewYCm, type Viewport } from './camera';
import {
  getAlpha,
  listNeighbors,
  setAlpha,
  type FrameBuffer,
} from './frameBuffer';

const MIN_COMPONENT_AREA_FRACTION = 0.00022;
const CROP_FADE_CM: Range = { start: -5, end: 17 };

/** Removes the fragments that remain between adjacent contour gaps. */
export function removeSmallComponents(buffer: FrameBuffer): void {
  const pixelCount = buffer.sizePx ** 2;
  const visited = new Uint8Array(pixelCount);
  for (let seedIndex = 0; seedIndex < pixelCount; seedIndex++) {
    if (visited[seedIndex] || getAlpha(buffer, seedIndex) === 0) {
      continue;
    }
    const component = collectComponent(buffer, seedIndex, visited);
    if (component.length < pixelCount * MIN_COMPONENT_AREA_FRACTION) {
      component.forEach(index => setAlpha(buffer, index, 0));
    }
  }
}

export function applyCropFade(
  buffer: FrameBuffer,
  viewport: Viewport,
  cropBelowCm: number,
): void {
  for (let row = 0; row < buffer.sizePx; row++) {
    const heightCm = getViewYCm(viewport, row) - cropBelowCm;
    const opacity = applySmoothstep(heightCm, CROP_FADE_CM);
    for (let column = 0; column < buffer.sizePx; column++) {
      const index = row * buffer.sizePx + column;
      setAlpha(buffer, index, getAlpha(buffer, index) * opacity);
    }
  }
}

/** Breadth-first flood fill; the result array is also the queue. */
function collectComponent(
  buffer: FrameBuffer,
  seedIndex: number,
  visited: Uint8Array,
): number[] {
  const component = [seedIndex];
  visited[seedIndex] = 1;
  for (const index of component) {
    for (const neighbor of listNeighbors(buffer, index)) {
      if (!visited[neighbor] && getAlpha(buffer, neighbor) > 0) {
        visited[neighbor] = 1;
        component.push(neighbor);
      }
    }
  }
  return component;
}
