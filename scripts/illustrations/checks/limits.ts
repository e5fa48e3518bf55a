// Each check returns a list of findings, which is empty if the check passes.

const MAXIMA = {
  reachErrorCm: 1.5,
  jointBendDeg: 155,
  dorsiflexionDeg: 45,
  kneeToeAngleDeg: 45,
  loadedSpineFlexionDeg: 10,
  solverOffsetCm: 8,
  solverPitchDeg: 8,
  balanceErrorCm: 0,
  barMidfootOffsetCm: 8,
  torsoPenetrationCm: 0,
  // Soft tissue and padding compress, so shallow penetration is allowed.
  floorPenetrationCm: 2,
  propPenetrationCm: 4,
  supportGapCm: 4,
};

const MINIMA = {
  visibleMusclePercent: 2,
  visibleHeadPercent: 45,
  jointTravelCm: 8,
};

export type CheckName = keyof typeof MAXIMA | keyof typeof MINIMA;

export interface Finding {
  check: CheckName;
  message: string;
}

export function checkMaximum(
  check: keyof typeof MAXIMA,
  value: number,
  subject?: string,
): Finding[] {
  if (value <= MAXIMA[check]) {
    return [];
  }
  const label = subject ? `${check} of ${subject}` : check;
  const message = `${label} is ${value.toFixed(1)}, expected at most ${MAXIMA[check]}`;
  return [{ check, message }];
}

export function checkMinimum(
  check: keyof typeof MINIMA,
  value: number,
): Finding[] {
  if (value >= MINIMA[check]) {
    return [];
  }
  const message = `${check} is ${value.toFixed(1)}, expected at least ${MINIMA[check]}`;
  return [{ check, message }];
}
