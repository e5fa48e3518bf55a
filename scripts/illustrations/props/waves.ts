import { Vector3 } from 'three';
import { createSegments } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const WAVE = { lengthCm: 36, amplitudeCm: 2.6, radiusCm: 1.3, stepCm: 3 };
const LINES = [
  { xCm: -42, startZCm: -108, pointCount: 77 },
  { xCm: -80, startZCm: -90, pointCount: 65 },
  { xCm: -118, startZCm: -60, pointCount: 45 },
];

/** Wavy lines along z that mark the water surface on the figure's right. */
export function createWaves({ heightCm }: { heightCm: number }): Prop {
  const segments = LINES.flatMap(({ xCm, startZCm, pointCount }) => {
    const points = Array.from({ length: pointCount }, (_, index) => {
      const zCm = startZCm + index * WAVE.stepCm;
      const phaseRad = (2 * Math.PI * zCm) / WAVE.lengthCm;
      return new Vector3(
        xCm,
        heightCm + WAVE.amplitudeCm * Math.sin(phaseRad),
        zCm,
      );
    });
    return createSegments(points, WAVE.radiusCm);
  });
  return () => segments.map(segment => createPart('steel', segment));
}
