import { FAR_CM } from '../geometry/primitives';

export const CHANNEL_COUNT = 4;
export const OPAQUE_ALPHA = 255;
export const NO_PART = -1;
const ALPHA_CHANNEL = 3;

export interface FrameBuffer {
  sizePx: number;
  rgba: Uint8ClampedArray;
  depthsCm: Float32Array;
  /** Index into Scene.parts, or NO_PART for the background. */
  partIndices: Int16Array;
}

export function createFrameBuffer(sizePx: number): FrameBuffer {
  const pixelCount = sizePx * sizePx;
  return {
    sizePx,
    rgba: new Uint8ClampedArray(pixelCount * CHANNEL_COUNT),
    depthsCm: new Float32Array(pixelCount).fill(FAR_CM),
    partIndices: new Int16Array(pixelCount).fill(NO_PART),
  };
}

/** Returns 0 if pixelIndex is outside the buffer. */
export function getAlpha(buffer: FrameBuffer, pixelIndex: number): number {
  return buffer.rgba[pixelIndex * CHANNEL_COUNT + ALPHA_CHANNEL] ?? 0;
}

export function setAlpha(
  buffer: FrameBuffer,
  pixelIndex: number,
  alpha: number,
): void {
  buffer.rgba[pixelIndex * CHANNEL_COUNT + ALPHA_CHANNEL] = alpha;
}

export function listNeighbors(
  { sizePx }: FrameBuffer,
  index: number,
): number[] {
  return [index - 1, index + 1, index - sizePx, index + sizePx];
}
