// The rendering pipeline, from an PosedExercise to one RGBA buffer per key pose.
import type { MuscleAtlas } from '../body/muscleAtlas';
import type { PosedExercise } from '../pose/types';
import { applyCropFade, removeSmallComponents } from './alphaFilters';
import { getPixelSizeCm, type Viewport } from './camera';
import { eraseContourGaps } from './contourGaps';
import {
  CHANNEL_COUNT,
  OPAQUE_ALPHA,
  createFrameBuffer,
  setAlpha,
  type FrameBuffer,
} from './frameBuffer';
import { fitViewport } from './framing';
import { traceScene } from './rayMarch';
import { createScene, type Scene } from './scene';
import { Shader } from './shader';

const TILE_SIZE_PX = 12;

export interface PoseRender {
  scene: Scene;
  buffer: FrameBuffer;
  visibleAreaCm2: { body: number; head: number; primaryMuscle: number };
}

export function renderExercise(
  exercise: PosedExercise,
  atlas: MuscleAtlas,
  sizePx: number,
): PoseRender[] {
  const scenes = exercise.keyPoses.map(pose => createScene(exercise, pose));
  const viewport = fitViewport(scenes, exercise.camera, sizePx);
  return scenes.map(scene => {
    const render = shadeScene(scene, viewport, atlas);
    eraseContourGaps(render.buffer, scene, viewport);
    removeSmallComponents(render.buffer);
    if (exercise.camera.cropBelowCm !== undefined) {
      applyCropFade(render.buffer, viewport, exercise.camera.cropBelowCm);
    }
    return render;
  });
}

function shadeScene(
  scene: Scene,
  viewport: Viewport,
  atlas: MuscleAtlas,
): PoseRender {
  const buffer = createFrameBuffer(viewport.sizePx);
  const shader = new Shader(scene, viewport.camera, atlas);
  const pixelAreaCm2 = getPixelSizeCm(viewport) ** 2;
  const visibleAreaCm2 = { body: 0, head: 0, primaryMuscle: 0 };
  for (const hit of traceScene(scene, viewport, TILE_SIZE_PX)) {
    const { point, normal, depthCm, partIndex } = hit.surface;
    const part = scene.parts[partIndex];
    const appearance = shader.getAppearance(part, point);
    const index = hit.row * viewport.sizePx + hit.column;
    buffer.rgba.set(shader.getColor(appearance, normal), index * CHANNEL_COUNT);
    setAlpha(buffer, index, OPAQUE_ALPHA);
    buffer.depthsCm[index] = depthCm;
    buffer.partIndices[index] = partIndex;
    if (part.kind === 'body') {
      visibleAreaCm2.body += pixelAreaCm2;
    }
    if (part.kind === 'body' && part.name === 'head') {
      visibleAreaCm2.head += pixelAreaCm2;
    }
    if (appearance.material === 'primaryMuscle') {
      visibleAreaCm2.primaryMuscle += pixelAreaCm2;
    }
  }
  return { scene, buffer, visibleAreaCm2 };
}
