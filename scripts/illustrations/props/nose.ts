import { transformPoint, type Triple } from '../geometry/math';
import { createCapsule } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const BRIDGE_CM: Triple = [0, 1.5, 8.9];
const TIP_CM: Triple = [0, -2.6, 10.8];
const RADII_CM = [1, 1.6] as const;

/** Shows where the faceless head points, for exercises of the neck. */
export function createNose(): Prop {
  return ({ head }) => {
    const bridge = transformPoint(head, BRIDGE_CM);
    const tip = transformPoint(head, TIP_CM);
    return [createPart('body', createCapsule(bridge, tip, ...RADII_CM))];
  };
}
