// Derives hand targets from the body part that each hand holds.
import {
  LEFT,
  RIGHT,
  mirrorTriple,
  toVector,
  transformPoint,
  type SideName,
  type Triple,
} from '../../geometry/math';
import { resolvePose } from '../../pose/resolvePose';
import type { ArmPose, KeyPose, PosedExercise } from '../../pose/types';
import { resolveAnchor, type Anchor } from '../../props/anchors';
import { selectLimb, type Limb } from '../../skeleton/limb';
import { solveSkeleton } from '../../skeleton/skeleton';

// `arms` describes the left arm, so its anchor is on the left side.
const ARM_FIELDS = [
  { key: 'arms', side: LEFT },
  { key: 'leftArm', side: LEFT },
  { key: 'rightArm', side: RIGHT },
] as const;

const PLACEHOLDER_ARM: ArmPose = { upperDirection: [0, -1, 0] };

const BONES = {
  upperArm: { limbs: 'arms', start: 'root', end: 'middle' },
  forearm: { limbs: 'arms', start: 'middle', end: 'end' },
  thigh: { limbs: 'legs', start: 'root', end: 'middle' },
  shin: { limbs: 'legs', start: 'middle', end: 'end' },
} as const;

export interface HandContact extends Omit<ArmPose, 'targetCm' | 'space'> {
  anchor: Anchor;
  /** From anchor to the hand's target. x is negated for the right hand. */
  offsetCm?: Triple;
}

type HandContacts = Partial<
  Record<(typeof ARM_FIELDS)[number]['key'], HandContact>
>;

/** Sets the arms named in contacts, in every key pose of exercise. */
export function addHandContacts(
  exercise: PosedExercise,
  contacts: HandContacts,
): PosedExercise {
  const keyPoses = exercise.keyPoses.map(keyPose =>
    applyContacts(exercise, keyPose, contacts),
  );
  return { ...exercise, keyPoses };
}

/** fraction is 0 at the joint nearer to the trunk and 1 at the other. */
export function createBoneAnchor(
  side: SideName,
  bone: keyof typeof BONES,
  fraction: number,
): Anchor {
  const { limbs, start, end } = BONES[bone];
  return skeleton => {
    const limb = selectLimb<Limb>(skeleton[limbs], side);
    return limb[start].clone().lerp(limb[end], fraction);
  };
}

/** localCm is in the head's frame, from its centre. */
export function createHeadAnchor(localCm: Triple): Anchor {
  return ({ head }) => transformPoint(head, localCm);
}

function applyContacts(
  exercise: PosedExercise,
  keyPose: KeyPose,
  contacts: HandContacts,
): KeyPose {
  // The solver requires a position for each arm, including those in contacts.
  const sharedPose = { arms: PLACEHOLDER_ARM, ...exercise.sharedPose };
  const skeleton = solveSkeleton(
    resolvePose({ ...exercise, sharedPose }, keyPose),
  );
  const result = { ...keyPose };
  for (const { key, side } of ARM_FIELDS) {
    const contact = contacts[key];
    if (contact) {
      const { anchor, offsetCm = [0, 0, 0], ...arm } = contact;
      const anchorCm = resolveAnchor(anchor, skeleton).toArray();
      const target = toVector(mirrorTriple(anchorCm, side));
      result[key] = {
        ...arm,
        targetCm: target.add(toVector(offsetCm)).toArray(),
      };
    }
  }
  return result;
}
