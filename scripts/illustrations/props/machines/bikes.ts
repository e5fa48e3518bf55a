// Pedals and cranks follow the feet; handlebars follow the hands.
import { Vector3 } from 'three';
import {
  SIDES,
  mirrorTriple,
  toVector,
  type Triple,
} from '../../geometry/math';
import { createCapsule, createTorus } from '../../geometry/primitives';
import { getSoleFrame } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import {
  createBar,
  createPart,
  createPlate,
  getGripCenter,
} from '../components';
import type { Prop, PropPart } from '../types';
import { createPad } from './pads';
import {
  createBase,
  createFramePair,
  createFrameTube,
  createHandle,
  createLever,
  createRod,
  getHandleEnd,
} from './structure';

const CRANK_CENTER_CM: Triple = [0, 30, 0];
const SEAT_POST_TOP_CM: Triple = [0, 90, -27];
const CRANK_OFFSET_X_CM = 6;
const RIM_RADIUS_CM = 2;
const SPOKE_ROOT_RADIUS_CM = 0.4;
const ROAD_WHEEL = { radiusCm: 32, spokeCount: 12, spokeTipRadiusCm: 0.4 };
const FAN = { radiusCm: 31, spokeCount: 8, spokeTipRadiusCm: 6 };

export function createStationaryBike(): Prop {
  const stemBase: Triple = [0, 84, 40];
  return skeleton => {
    const grip = getGripCenter(skeleton);
    return [
      ...createBase(-42, 58),
      ...createFramePair([stemBase, [6, 60, 46], [6, 3, 58]]),
      createFrameTube([[0, 3, -42], CRANK_CENTER_CM, SEAT_POST_TOP_CM]),
      createFrameTube([CRANK_CENTER_CM, stemBase, grip]),
      createPlate(toVector([0, 32, 52]), 23),
      createBar(grip, 27),
      ...createSaddleAndCranks(skeleton),
    ];
  };
}

export function createAirBike(): Prop {
  const hub: Triple = [0, 40, 60];
  return skeleton => [
    ...createBase(-42, 70),
    createFrameTube([[0, 3, -42], CRANK_CENTER_CM, SEAT_POST_TOP_CM]),
    ...createFramePair([CRANK_CENTER_CM, [6, 40, 60], [6, 3, 70]]),
    createFrameTube(
      [
        [0, 72, 56],
        [0, 104, 52],
      ],
      2,
    ),
    createPad({ centerCm: [0, 109, 52], halfSizeCm: [9, 7, 2] }),
    ...createWheel(hub, FAN),
    ...createSaddleAndCranks(skeleton),
    ...skeleton.arms.flatMap(arm => [
      createHandle(arm),
      createLever([
        getHandleEnd(arm, 'littleFinger'),
        mirrorTriple([26, 58, 36], arm.side),
        [0, 58, 36],
      ]),
    ]),
  ];
}

export function createBicycle(): Prop {
  const rearHub: Triple = [0, 34, -46];
  const frontHub: Triple = [0, 34, 64];
  const seatCluster: Triple = [0, 77, -21];
  const headTube: Triple = [0, 82, 46];
  return skeleton => {
    const grip = getGripCenter(skeleton);
    return [
      ...createWheel(rearHub, ROAD_WHEEL),
      ...createWheel(frontHub, ROAD_WHEEL),
      createLever([
        SEAT_POST_TOP_CM,
        CRANK_CENTER_CM,
        [0, 74, 49],
        headTube,
        seatCluster,
      ]),
      ...SIDES.flatMap(side => [
        createLever([
          seatCluster,
          toVector(rearHub).setX(4 * side),
          CRANK_CENTER_CM,
        ]),
        createLever([headTube, toVector(frontHub).setX(4 * side)]),
      ]),
      createLever([headTube, [0, grip.y - 3, 41], grip]),
      createBar(grip, 27),
      ...createSaddleAndCranks(skeleton),
    ];
  };
}

function createWheel(
  hubCm: Triple,
  { radiusCm, spokeCount, spokeTipRadiusCm }: typeof FAN,
): PropPart[] {
  const hub = toVector(hubCm);
  const spokes = Array.from({ length: spokeCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / spokeCount;
    const tip = new Vector3()
      .setFromSphericalCoords(radiusCm - spokeTipRadiusCm, angleRad, 0)
      .add(hub);
    return createPart(
      'frame',
      createCapsule(hub, tip, SPOKE_ROOT_RADIUS_CM, spokeTipRadiusCm),
    );
  });
  return [
    createPart('pad', createTorus(hub, radiusCm, RIM_RADIUS_CM)),
    ...spokes,
  ];
}

function createSaddleAndCranks({ legs }: Skeleton): PropPart[] {
  const cranks = legs.flatMap(leg => {
    const pedal = createPad(
      { centerCm: [0, -1.5, 0], halfSizeCm: [6, 1.5, 5.5] },
      getSoleFrame(leg),
    );
    const { center } = pedal.shape;
    const xCm = CRANK_OFFSET_X_CM * leg.side;
    return [
      pedal,
      createRod([
        toVector(CRANK_CENTER_CM).setX(xCm),
        center.clone().setX(xCm),
        center,
      ]),
    ];
  });
  return [
    createPad({ centerCm: [0, 93, -29], halfSizeCm: [5.5, 3, 14] }),
    createPlate(toVector(CRANK_CENTER_CM), 10),
    ...cranks,
  ];
}
