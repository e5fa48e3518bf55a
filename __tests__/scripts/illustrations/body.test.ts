import { createScene } from '../../../scripts/illustrations/render/scene';

function createStandingBody(keyPose) {
  return createScene({ basePose: 'standing', primaryMuscles: [] }, keyPose)
    .body;
}

// The limb bends 22 degrees along x, and the default poles point along z.
const OUT_OF_PLANE_LIMB = {
  upperDirection: [0, -1, 0],
  lowerDirection: [0.4, -1, 0],
};

describe('createBody', () => {
  it.each([
    ['wrist', 'forearm', 'arms'],
    ['ankle', 'shin', 'legs'],
  ])(
    'keeps the %s inside a %s that bends out of the plane of its pole',
    (_joint, _segment, limbs) => {
      const [{ limb, lower }] = createStandingBody({
        [limbs]: OUT_OF_PLANE_LIMB,
      })[limbs];

      expect(lower.shape.getDistance(limb.end)).toBeLessThan(0);
    },
  );
});
