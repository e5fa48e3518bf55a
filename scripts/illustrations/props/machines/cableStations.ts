import { toVector, type Triple } from '../../geometry/math';
import { getSoleFrame } from '../../skeleton/leg';
import { createRoller } from '../components';
import { moveParts } from '../moveProp';
import type { Prop } from '../types';
import type { CableAttachment } from './cableAttachments';
import {
  centerFrame,
  createMachineSeat,
  createPad,
  createPadOnColumn,
} from './pads';
import {
  createBase,
  createColumn,
  createFrameTube,
  createPivot,
} from './structure';
import { STACK_HALF_SPAN_CM, createWeightStack } from './weightStack';

const PULLEY_TO_TOWER_CM = 7;
const MIN_TOWER_HEIGHT_CM = 150;

interface ColumnOptions {
  pulleyCm: Triple;
  attachment: CableAttachment;
  /** Direction from the pulley to the tower: 0 is +z and 90 is +x. */
  towerYawDeg?: number;
}

export function createCableColumn({
  pulleyCm,
  attachment,
  towerYawDeg,
}: ColumnOptions): Prop {
  const [x, y, z] = pulleyCm;
  const stackZCm = PULLEY_TO_TOWER_CM + STACK_HALF_SPAN_CM;
  const heightCm = Math.max(MIN_TOWER_HEIGHT_CM, y + PULLEY_TO_TOWER_CM);
  const tower = moveParts(
    [
      createPivot([0, y, 0]),
      ...createWeightStack({ offsetCm: [0, 0, stackZCm], heightCm }),
    ],
    { offsetCm: [x, 0, z], yawDeg: towerYawDeg },
  );
  return skeleton => [...tower, ...attachment(skeleton, toVector(pulleyCm))];
}

export function createPulldownStation(attachment: CableAttachment): Prop {
  const pulley = toVector([0, 184, 14]);
  const thighRoller = toVector([0, 67, 30]);
  return skeleton => [
    ...createBase(-10, 56),
    ...createMachineSeat(skeleton.pelvis),
    ...createWeightStack({ offsetCm: [0, 0, 84], heightCm: 190 }),
    createFrameTube([
      [0, 190, 65],
      [0, 190, 12],
    ]),
    createPivot(pulley),
    createRoller(thighRoller),
    createColumn(thighRoller),
    ...attachment(skeleton, pulley),
  ];
}

/** The bench surface is at y = 33. */
export function createLowRowStation(attachment: CableAttachment): Prop {
  const column = createCableColumn({ pulleyCm: [0, 58, 100], attachment });
  return skeleton => [
    ...createBase(-16, 104),
    createPad({ centerCm: [0, 29.5, 10], halfSizeCm: [15, 3.5, 36] }),
    createColumn([0, 28, -16]),
    createColumn([0, 28, 36]),
    ...createPadOnColumn(
      { centerCm: [0, -2, -5], halfSizeCm: [25, 2, 16] },
      centerFrame(getSoleFrame(skeleton.legs[0])),
    ),
    ...column(skeleton),
  ];
}
