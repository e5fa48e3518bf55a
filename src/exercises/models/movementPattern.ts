/** Exercises that share a pattern are variants of one movement. */
const MOVEMENT_PATTERNS_BY_GROUP = {
  push: [
    'horizontalPush',
    'verticalPush',
    'dip',
    'chestFly',
    'shoulderRaise',
    'elbowExtension',
  ],
  pull: [
    'horizontalPull',
    'verticalPull',
    'pullover',
    'reverseFly',
    'shoulderRotation',
    'shrug',
    'elbowFlexion',
    'grip',
  ],
  squat: ['squat', 'lunge', 'thruster', 'kneeExtension', 'calfRaise'],
  hinge: [
    'hinge',
    'olympicLift',
    'hipExtension',
    'backExtension',
    'kneeFlexion',
    'hipAbduction',
    'hipAdduction',
  ],
  core: [
    'trunkFlexion',
    'legRaise',
    'trunkRotation',
    'trunkStability',
    'carry',
  ],
  conditioning: [
    'jump',
    'hop',
    'jack',
    'burpee',
    'crawl',
    'gait',
    'cyclic',
    'strike',
  ],
  flexibility: [
    'forwardFold',
    'backbend',
    'twist',
    'sideBend',
    'hipOpener',
    'standingPose',
    'balance',
    'upperBodyStretch',
    'legStretch',
    'jointMobility',
    'foamRoll',
    'relaxation',
  ],
} as const;

export const MOVEMENT_PATTERNS = Object.values(
  MOVEMENT_PATTERNS_BY_GROUP,
).flat();

export type MovementGroup = keyof typeof MOVEMENT_PATTERNS_BY_GROUP;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

export const MOVEMENT_GROUP_BY_PATTERN = Object.fromEntries(
  Object.entries(MOVEMENT_PATTERNS_BY_GROUP).flatMap(([group, patterns]) =>
    patterns.map(pattern => [pattern, group]),
  ),
) as Record<MovementPattern, MovementGroup>;
