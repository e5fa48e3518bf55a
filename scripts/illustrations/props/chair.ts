import { createBox, type BoxSpec } from '../geometry/primitives';
import { createMirroredTubes, createPart, type TubeSpec } from './components';
import type { Prop } from './types';

const SEAT: BoxSpec = {
  centerCm: [0, 43, 3],
  halfSizeCm: [22, 2, 21],
  roundingCm: 1.5,
};
const BACKREST: BoxSpec = {
  centerCm: [0, 80, -20],
  halfSizeCm: [21, 10, 1.8],
  roundingCm: 1.5,
};
const FRONT_LEG: TubeSpec = {
  radiusCm: 1.8,
  pathCm: [
    [19, 1.8, 22],
    [19, 42, 20],
  ],
};
const REAR_LEG: TubeSpec = {
  radiusCm: 1.8,
  pathCm: [
    [19, 1.8, -20],
    [19, 43, -16],
    [19, 84, -21],
  ],
};

/** Fits the seated base pose: the surface is y = 45, from z = -18 to 24. */
export function createChair(): Prop {
  return () => [
    createPart('pad', createBox(SEAT)),
    createPart('pad', createBox(BACKREST)),
    ...createMirroredTubes('frame', FRONT_LEG),
    ...createMirroredTubes('frame', REAR_LEG),
  ];
}
