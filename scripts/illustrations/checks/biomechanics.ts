// Checks joint ranges, balance and lifting form.
import { MathUtils } from 'three';
import {
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  getAngleDeg,
  rotateVector,
} from '../geometry/math';
import type { Scene } from '../render/scene';
import type { Leg } from '../skeleton/leg';
import type { Limb } from '../skeleton/limb';
import { checkMaximum, type Finding } from './limits';

const NEUTRAL_ANKLE_DEG = 90;
const ANKLE_OFFSET_CM = { heel: -6, midfoot: 7, toe: 19 };
const MASS_FRACTION = { torso: 0.5, head: 0.08, leg: 0.16, arm: 0.05 };
const LEG_MASS_CENTER_THIGH_FRACTION = 0.8;

export function checkBiomechanics(scene: Scene): Finding[] {
  const { arms, legs, solverOffset } = scene.skeleton;
  return [
    ...[...arms, ...legs].flatMap(checkLimb),
    ...legs.flatMap(checkFoot),
    ...checkMaximum('solverOffsetCm', Math.abs(solverOffset.upCm)),
    ...checkMaximum('solverOffsetCm', Math.abs(solverOffset.forwardCm)),
    ...checkMaximum('solverPitchDeg', Math.abs(solverOffset.pitchDeg)),
    ...checkLoadedSpine(scene),
    ...checkBalance(scene),
    ...checkBarPosition(scene),
  ];
}

function checkLimb(limb: Limb): Finding[] {
  const errorCm = Math.max(limb.reachErrorCm, Math.abs(limb.spanErrorCm));
  const bendDeg = getAngleDeg(limb.upperDirection, limb.lowerDirection);
  return [
    ...checkMaximum('reachErrorCm', errorCm, limb.kind),
    ...checkMaximum('jointBendDeg', bendDeg, limb.kind),
  ];
}

function checkFoot(leg: Leg): Finding[] {
  const footForward = rotateVector(leg.footRotation, Z_AXIS);
  const ankleDeg = getAngleDeg(leg.lowerDirection, footForward);
  const findings = checkMaximum(
    'dorsiflexionDeg',
    ankleDeg - NEUTRAL_ANKLE_DEG,
  );
  if (leg.isPlanted) {
    const expectedHinge = rotateVector(leg.toeRotation, X_AXIS).negate();
    // A wide stance tilts the hinge, so only its heading is compared.
    const soleNormal = rotateVector(leg.toeRotation, Y_AXIS);
    const hinge = leg.hingeAxis.clone().projectOnPlane(soleNormal);
    const angleDeg = getAngleDeg(hinge, expectedHinge);
    findings.push(...checkMaximum('kneeToeAngleDeg', angleDeg));
  }
  return findings;
}

function checkLoadedSpine(scene: Scene): Finding[] {
  if (!hasBarbell(scene)) {
    return [];
  }
  return checkMaximum(
    'loadedSpineFlexionDeg',
    scene.skeleton.pose.spineFlexionDeg,
  );
}

function checkBalance(scene: Scene): Finding[] {
  if (!isFreestanding(scene)) {
    return [];
  }
  const anklesZCm = scene.skeleton.legs
    .filter(leg => leg.isPlanted)
    .map(leg => leg.end.z);
  const rearCm = Math.min(...anklesZCm) + ANKLE_OFFSET_CM.heel;
  const frontCm = Math.max(...anklesZCm) + ANKLE_OFFSET_CM.toe;
  const centerCm = getMassCenterZCm(scene);
  const errorCm = Math.max(rearCm - centerCm, centerCm - frontCm);
  return checkMaximum('balanceErrorCm', errorCm);
}

function checkBarPosition(scene: Scene): Finding[] {
  if (!isFreestanding(scene) || !hasBarbell(scene)) {
    return [];
  }
  const { arms, legs } = scene.skeleton;
  const midfootCm = legs[0].end.z + ANKLE_OFFSET_CM.midfoot;
  return checkMaximum(
    'barMidfootOffsetCm',
    Math.abs(arms[0].grip.z - midfootCm),
  );
}

function getMassCenterZCm({ skeleton, body }: Scene): number {
  let centerCm = body.torso.shape.center.z * MASS_FRACTION.torso;
  centerCm += skeleton.head.position.z * MASS_FRACTION.head;
  for (const { root, middle } of skeleton.legs) {
    const z = MathUtils.lerp(root.z, middle.z, LEG_MASS_CENTER_THIGH_FRACTION);
    centerCm += z * MASS_FRACTION.leg;
  }
  for (const { middle } of skeleton.arms) {
    centerCm += middle.z * MASS_FRACTION.arm;
  }
  return centerCm;
}

/** Static balance does not apply in the air or with a hand on the floor. */
function isFreestanding({ exercise, skeleton }: Scene): boolean {
  return (
    exercise.basePose === 'standing' &&
    skeleton.legs.some(leg => leg.isPlanted) &&
    skeleton.arms.every(arm => arm.handShape !== 'flat')
  );
}

function hasBarbell({ propParts }: Scene): boolean {
  return propParts.some(part => part.isBarbell);
}
