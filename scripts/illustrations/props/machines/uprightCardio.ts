import {
  createPitchedFrame,
  mirrorTriple,
  toVector,
  transformPoint,
  type Triple,
} from '../../geometry/math';
import { createBox } from '../../geometry/primitives';
import { getSoleFrame } from '../../skeleton/leg';
import { createMirroredTubes, createPart, createPlate } from '../components';
import type { Prop, PropPart } from '../types';
import { createCable } from './cableAttachments';
import { createPad } from './pads';
import {
  createBase,
  createFramePair,
  createFrameTube,
  createHandle,
  createLever,
  createPivot,
  getHandleEnd,
} from './structure';

const STAIRS = { count: 4, riseCm: 19, runCm: 25, startZCm: -38, endZCm: 66 };

export function createElliptical(): Prop {
  const flywheel = toVector([0, 28, -70]);
  return ({ arms, legs }) => [
    ...createBase(-78, 66),
    createPlate(flywheel, 24),
    ...createFramePair([
      [0, 3, 66],
      [0, 102, 50],
      [27, 102, 50],
    ]),
    createFrameTube([
      [0, 102, 50],
      [0, 138, 58],
    ]),
    createConsole([0, 144, 58]),
    ...legs.flatMap((leg, index) => {
      const arm = arms[index];
      const sole = getSoleFrame(leg);
      const pivot = mirrorTriple([27, 102, 50], leg.side);
      const linkFront = transformPoint(sole, [0, -5, 34]);
      const crankPin: Triple = [
        7 * leg.side,
        flywheel.y,
        flywheel.z + (sole.position.z - 10) / 2,
      ];
      return [
        createPad({ centerCm: [0, -2, -5], halfSizeCm: [8, 2, 18] }, sole),
        createLever([
          crankPin,
          transformPoint(sole, [0, -5, -20]),
          linkFront,
          pivot,
          getHandleEnd(arm, 'littleFinger'),
        ]),
        createPivot(pivot),
        createHandle(arm),
      ];
    }),
  ];
}

export function createStairClimber(): Prop {
  const { count, riseCm, runCm, startZCm, endZCm } = STAIRS;
  const steps = Array.from({ length: count }, (_, index) => {
    const edgeZCm = startZCm + index * runCm;
    const step = createBox({
      centerCm: [0, (index + 0.5) * riseCm, (edgeZCm + endZCm) / 2],
      halfSizeCm: [29, riseCm / 2, (endZCm - edgeZCm) / 2],
      roundingCm: 1,
    });
    return createPart('frame', step);
  });
  return () => [
    ...steps,
    ...createMirroredTubes('weight', {
      radiusCm: 2,
      pathCm: [
        [30, 72, 60],
        [30, 150, 58],
        [30, 132, 14],
      ],
    }),
    ...createFramePair([
      [30, 150, 58],
      [0, 160, 60],
    ]),
    createConsole([0, 168, 60]),
  ];
}

export function createSkiErg(): Prop {
  return ({ arms }) => [
    createPart(
      'mat',
      createBox({
        centerCm: [0, -2, 28],
        halfSizeCm: [30, 2, 56],
        roundingCm: 1.5,
      }),
    ),
    createFrameTube(
      [
        [0, 3, 76],
        [0, 192, 76],
      ],
      4.5,
    ),
    createPlate(toVector([-4, 30, 82]), 23),
    createConsole([0, 138, 68]),
    ...arms.flatMap(arm => {
      const pulley = toVector([22 * arm.side, 204, 70]);
      return [
        createFrameTube([[0, 188, 76], pulley]),
        createPivot(pulley),
        createCable(pulley, getHandleEnd(arm, 'thumb')),
        createHandle(arm),
      ];
    }),
  ];
}

function createConsole(centerCm: Triple): PropPart {
  return createPad(
    { centerCm: [0, 0, 0], halfSizeCm: [15, 11, 2.5] },
    createPitchedFrame(centerCm, 20),
  );
}
