import { createBar, createPlate, getGripCenter } from './components';
import type { Prop } from './types';

const WHEEL_RADIUS_CM = 11;
const HANDLE_HALF_WIDTH_CM = 19;

/** The wheel touches the floor when the grips are at y = 11. */
export function createAbWheel(): Prop {
  return skeleton => {
    const center = getGripCenter(skeleton);
    return [
      { ...createPlate(center, WHEEL_RADIUS_CM), material: 'accent' },
      createBar(center, HANDLE_HALF_WIDTH_CM),
    ];
  };
}
