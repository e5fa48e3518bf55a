import type { SegmentName } from './profiles';

export type MuscleName =
  | 'abductors'
  | 'abs'
  | 'adductors'
  | 'biceps'
  | 'calves'
  | 'chest'
  | 'forearms'
  | 'glutes'
  | 'hamstrings'
  | 'hipFlexors'
  | 'lats'
  | 'lowerBack'
  | 'neck'
  | 'obliques'
  | 'quads'
  | 'shoulders'
  | 'tibialis'
  | 'traps'
  | 'triceps';

/** A polygon on a segment; vertex i is (anglesDeg[i], axialCm[i]). */
export interface MuscleOutline {
  muscle: MuscleName;
  /** Angle around the bone: 0 is front, 90 is outer, 180 is back. */
  anglesDeg: readonly number[];
  /** Distance along the bone. */
  axialCm: readonly number[];
}

export type OutlineSet = Record<SegmentName, readonly MuscleOutline[]>;

/** Always drawn, as seams on the mannequin. */
export const SURFACE_OUTLINES: OutlineSet = {
  torso: [
    {
      muscle: 'chest',
      anglesDeg: [2.5, 2.5, 2.5, 25, 55, 76, 66, 30],
      axialCm: [48, 40, 32, 31, 32, 40, 47, 49],
    },
    {
      muscle: 'abs',
      anglesDeg: [2.5, 14.75, 27, 27, 27, 14.75, 2.5, 2.5],
      axialCm: [24.6, 24.6, 24.6, 27.6, 30.6, 30.6, 30.6, 27.6],
    },
    {
      muscle: 'abs',
      anglesDeg: [2.5, 15.25, 28, 28, 28, 15.25, 2.5, 2.5],
      axialCm: [17.8, 17.8, 17.8, 20.8, 23.8, 23.8, 23.8, 20.8],
    },
    {
      muscle: 'abs',
      anglesDeg: [2.5, 15, 28, 26, 14, 2.5, 2.5],
      axialCm: [17, 17, 17, 10, 3, 2, 10],
    },
    {
      muscle: 'obliques',
      anglesDeg: [31, 58, 82, 104, 100, 55, 22, 32],
      axialCm: [31, 32, 30, 17, 9, 7, 2, 15],
    },
    {
      muscle: 'lats',
      anglesDeg: [78, 105, 140, 162, 173, 166, 152, 116, 86],
      axialCm: [41, 44, 41, 34, 25, 17, 9, 16, 28],
    },
    {
      muscle: 'traps',
      anglesDeg: [177, 130, 108, 145, 164, 177, 177],
      axialCm: [54, 53, 48, 42, 34, 25, 40],
    },
    {
      muscle: 'lowerBack',
      anglesDeg: [177, 169, 157, 140, 177, 177],
      axialCm: [25, 23, 14, 11, 8, 18],
    },
    {
      muscle: 'glutes',
      anglesDeg: [177, 145, 100, 82, 100, 150, 177, 177],
      axialCm: [7, 11, 9, 1, -9, -11, -10, 0],
    },
  ],
  upperArm: [
    {
      muscle: 'shoulders',
      anglesDeg: [-120, 90, 300, 300, 215, 165, 90, 10, -40, -120],
      axialCm: [-12, -12, -12, 1, 5, 9, 15, 10, 6, 1],
    },
    {
      muscle: 'biceps',
      anglesDeg: [0, 65, 88, 50, -50, -85, -60],
      axialCm: [9.5, 13, 19, 28, 28, 19, 8],
    },
    {
      muscle: 'triceps',
      anglesDeg: [180, 115, 92, 140, 220, 255, 240],
      axialCm: [8.5, 13, 19, 27, 27, 19, 9],
    },
  ],
  forearm: [
    {
      muscle: 'forearms',
      anglesDeg: [-90, 20, 120, 110, 20, -80],
      axialCm: [2, 1, 2, 11, 22, 11],
    },
  ],
  thigh: [
    {
      muscle: 'quads',
      anglesDeg: [5, 32, 33, 6, -22, -24],
      axialCm: [3, 12, 26, 39, 26, 12],
    },
    {
      muscle: 'quads',
      anglesDeg: [45, 100, 108, 80, 16, 37, 36],
      axialCm: [6, 10, 25, 40, 42, 27, 14],
    },
    {
      muscle: 'quads',
      anglesDeg: [-28, -75, -98, -50, -4, -26],
      axialCm: [8, 18, 35, 43, 41, 28],
    },
    {
      muscle: 'hamstrings',
      anglesDeg: [177, 125, 102, 120, 160, 177],
      axialCm: [11, 11, 21, 35, 40, 30],
    },
    {
      muscle: 'hamstrings',
      anglesDeg: [183, 235, 255, 240, 200, 183],
      axialCm: [11, 11, 21, 35, 40, 30],
    },
    {
      muscle: 'glutes',
      anglesDeg: [80, 180, 270, 260, 190, 130, 80],
      axialCm: [-14, -14, -14, 6, 11, 10, 4],
    },
  ],
  shin: [
    {
      muscle: 'calves',
      anglesDeg: [177, 115, 85, 115, 177, 177],
      axialCm: [4, 4, 13, 25, 29, 15],
    },
    {
      muscle: 'calves',
      anglesDeg: [183, 245, 275, 245, 183, 183],
      axialCm: [4, 4, 13, 25, 29, 15],
    },
  ],
};

/** Drawn only when highlighted, so they may overlap SURFACE_OUTLINES. */
export const OVERLAY_OUTLINES: OutlineSet = {
  torso: [
    {
      muscle: 'hipFlexors',
      anglesDeg: [22, 45, 68, 68, 30, 18],
      axialCm: [3, 9, 9, -10, -10, -4],
    },
    {
      muscle: 'abductors',
      anglesDeg: [66, 95, 130, 132, 100, 66],
      axialCm: [8, 13, 10, -6, -12, -8],
    },
  ],
  upperArm: [],
  forearm: [
    {
      muscle: 'forearms',
      anglesDeg: [118, 195, 272, 275, 195, 115],
      axialCm: [2, 2, 2, 13, 22, 13],
    },
  ],
  thigh: [
    {
      muscle: 'hipFlexors',
      anglesDeg: [-40, 10, 56, 56, 10, -36],
      axialCm: [-12, -12, -12, 10, 19, 10],
    },
    {
      muscle: 'abductors',
      anglesDeg: [56, 95, 135, 130, 92, 58],
      axialCm: [-14, -14, -14, 10, 25, 10],
    },
    {
      muscle: 'adductors',
      anglesDeg: [-26, -90, -145, -135, -95, -45],
      axialCm: [4, 0, 4, 24, 39, 24],
    },
  ],
  shin: [
    {
      muscle: 'tibialis',
      anglesDeg: [-20, 30, 78, 70, 20, -15],
      axialCm: [5, 4, 6, 22, 36, 22],
    },
  ],
};
