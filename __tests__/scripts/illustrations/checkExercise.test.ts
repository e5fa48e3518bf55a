import {
  checkExercise,
  formatReport,
} from '../../../scripts/illustrations/checks/checkExercise';
import { createBarbell } from '../../../scripts/illustrations/props/barbell';
import { createPlyoBox } from '../../../scripts/illustrations/props/surroundings';
import { renderFigure } from './renderFigure';

const RAISED_POSE = { pelvisCm: [0, 114, 0], legs: { targetCm: [13, 20, 12] } };

function listFailedChecks(overrides) {
  return checkExercise(renderFigure(overrides)).map(finding => finding.check);
}

describe('checkExercise', () => {
  it('accepts a standing figure', () => {
    expect(listFailedChecks({})).toEqual([]);
  });

  it.each([
    [
      'reachErrorCm',
      'a grip out of reach',
      { arms: { targetCm: [120, 140, 0] } },
    ],
    [
      'solverOffsetCm',
      'a pelvis far above the feet',
      { pelvisCm: [0, 120, 0] },
    ],
    [
      'jointBendDeg',
      'a fully folded elbow',
      { arms: { upperDirection: [0, -1, 0], lowerDirection: [0, 1, 0.1] } },
    ],
    [
      'kneeToeAngleDeg',
      'knees that point backwards',
      { legs: { poleDirection: [0, 0, -1] } },
    ],
    [
      'balanceErrorCm',
      'a squat behind the feet',
      { pelvisCm: [0, 50, -40], legs: { targetCm: [13, 0, 12] } },
    ],
    [
      'barMidfootOffsetCm',
      'a barbell in front of the feet',
      { arms: { targetCm: [25, 120, 45] }, props: [createBarbell()] },
    ],
    [
      'loadedSpineFlexionDeg',
      'a rounded back under a barbell',
      { spineFlexionDeg: 40, props: [createBarbell()] },
    ],
    [
      'torsoPenetrationCm',
      'a hand inside the chest',
      { arms: { space: 'local', targetCm: [2, -15, 2] } },
    ],
    [
      'floorPenetrationCm',
      'feet below the floor',
      { pelvisCm: [0, 88, 0], legs: { targetCm: [13, -6, 12] } },
    ],
    [
      'propPenetrationCm',
      'a box through the legs',
      {
        props: [createPlyoBox({ centerCm: [0, 20, 0], sizeCm: [50, 40, 40] })],
      },
    ],
    ['supportGapCm', 'a figure above the floor', RAISED_POSE],
    [
      'visibleMusclePercent',
      'a muscle that faces away',
      { primaryMuscles: ['lowerBack'] },
    ],
    [
      'visibleHeadPercent',
      'a box in front of the head',
      {
        props: [
          createPlyoBox({ centerCm: [0, 165, 30], sizeCm: [40, 40, 10] }),
        ],
      },
    ],
  ])('reports %s for %s', (expectedCheck, _description, keyPose) => {
    expect(listFailedChecks({ keyPoses: [keyPose] })).toContain(expectedCheck);
  });

  it('reports jointTravelCm for two identical key poses', () => {
    expect(listFailedChecks({ keyPoses: [{}, {}] })).toEqual(['jointTravelCm']);
  });

  it('accepts a figure that stands on a box', () => {
    const box = createPlyoBox({ centerCm: [0, 10, 5], sizeCm: [50, 20, 40] });

    expect(listFailedChecks({ keyPoses: [RAISED_POSE], props: [box] })).toEqual(
      [],
    );
  });

  it('accepts an airborne key pose without a support', () => {
    expect(
      listFailedChecks({ keyPoses: [{ ...RAISED_POSE, isAirborne: true }] }),
    ).toEqual([]);
  });

  it('omits a waived check', () => {
    expect(
      listFailedChecks({ keyPoses: [{}, {}], waivedChecks: ['jointTravelCm'] }),
    ).toEqual([]);
  });
});

describe('formatReport', () => {
  it('names the slug, the key pose, the value and the limit', () => {
    const findings = checkExercise(renderFigure({ keyPoses: [{}, {}] }));

    expect(formatReport('figure', findings)).toBe(
      'figure: failed\n  pose 1: jointTravelCm is 0.0, expected at least 8',
    );
  });
});
