// The pose format. All lengths are centimetres and all angles are degrees.
// +x is the figure's left, +y is up, +z is forward; the floor is y = 0.
// Limb values describe the left limb; x is negated for the right limb.
import type { MuscleName } from '../body/muscleOutlines';
import type { CheckName } from '../checks/limits';
import type { SideName, Triple } from '../geometry/math';
import type { Prop } from '../props/types';

/** Set either targetCm (inverse kinematics) or the two directions. */
export interface LimbPose {
  /** Grip centre, wrist, or the contact point under the ball of the foot. */
  targetCm?: Triple;
  /** Joint bend at targetCm. The solver moves the pelvis to match. */
  bendDeg?: number;
  /** Direction of the upper arm or thigh. */
  upperDirection?: Triple;
  /** Direction of the forearm or shin. Defaults to upperDirection. */
  lowerDirection?: Triple;
  /** Direction in which the elbow or knee points. */
  poleDirection?: Triple;
  /** 'local' is the chest frame for arms and the pelvis frame for legs. */
  space?: 'world' | 'local';
}

export interface ArmPose extends LimbPose {
  /** 'flat' rests the palm on a horizontal surface at targetCm. */
  handShape?: 'fist' | 'flat' | 'open';
  /** Direction of the thumb, which is also the dumbbell axis. */
  thumbDirection?: Triple;
  /** Direction of the fingers of a flat or open hand. */
  fingerDirection?: Triple;
  /** Bends the wrist of a fist. Defaults to the direction of the forearm. */
  knuckleDirection?: Triple;
}

export interface LegPose extends LimbPose {
  /** With targetCm: outward rotation of the foot. */
  toeOutDeg?: number;
  /** With targetCm: rotation about the ball of the foot. */
  heelLiftDeg?: number;
  /** With targetCm: pitch of a footplate. Negative raises the toes. */
  surfacePitchDeg?: number;
  /** With directions: positive points the toes. */
  plantarFlexionDeg?: number;
}

export interface TrunkPose {
  pelvisCm?: Triple;
  /** Positive turns to the figure's left. */
  yawDeg?: number;
  /** Positive leans forward: 90 is prone, -90 is supine. */
  pitchDeg?: number;
  /** Positive leans to the figure's right: 90 lies on the right side. */
  rollDeg?: number;
  /** Positive rounds the back, negative arches it. */
  spineFlexionDeg?: number;
  spineSideBendDeg?: number;
  spineTwistDeg?: number;
  headYawDeg?: number;
  headPitchDeg?: number;
  headRollDeg?: number;
  /** Positive moves the head forward without rotating it. */
  neckPitchDeg?: number;
  shoulderElevationCm?: number;
  /** Positive moves both shoulders forward, negative retracts them. */
  shoulderProtractionCm?: number;
  /** Makes the solver keep the ankles in line with the trunk. */
  isBodyStraight?: boolean;
}

export interface Pose extends TrunkPose {
  arms?: ArmPose;
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  legs?: LegPose;
  leftLeg?: LegPose;
  rightLeg?: LegPose;
}

/** A muscle on both sides of the body, or on one. */
export type Highlight = MuscleName | { muscle: MuscleName; side: SideName };

export interface KeyPose extends Pose {
  /** Replaces PosedExercise.primaryMuscles for this key pose. */
  primaryMuscles?: Highlight[];
  /** Exempts a jump from the supportGapCm check. */
  isAirborne?: boolean;
  /** Added to PosedExercise.props for this key pose only. */
  props?: Prop[];
}

export interface ResolvedPose extends Required<TrunkPose> {
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftLeg: LegPose;
  rightLeg: LegPose;
}

export interface CameraSettings {
  /** 0 views the front, 90 the figure's right side, 180 the back. */
  yawDeg: number;
  /** Positive looks down. */
  pitchDeg?: number;
  /** View-plane height below which the image fades out. */
  cropBelowCm?: number;
}

export type BasePoseName =
  | 'standing'
  | 'prone'
  | 'supine'
  | 'seated'
  | 'hanging'
  | 'kneeling'
  | 'running'
  | 'sideLying';

export interface PosedExercise {
  /** The exercise's slug in the catalog. */
  slug: string;
  basePose: BasePoseName;
  camera: CameraSettings;
  primaryMuscles: Highlight[];
  props?: Prop[];
  /** Overrides basePose; each key pose overrides sharedPose. */
  sharedPose?: Pose;
  /** One to four key poses, in movement order. */
  keyPoses: KeyPose[];
  /** Defaults to the last key pose. */
  thumbnailPoseIndex?: number;
  /** Checks whose limit the correct form of this exercise exceeds. */
  waivedChecks?: CheckName[];
}
