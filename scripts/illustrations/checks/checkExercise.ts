import type { PoseRender } from '../render/renderExercise';
import { checkBiomechanics } from './biomechanics';
import { checkCollisions } from './collisions';
import { checkJointTravel, checkVisibility } from './legibility';
import type { Finding } from './limits';

/** Runs every check. An empty result does not replace a visual review. */
export function checkExercise(renders: PoseRender[]): Finding[] {
  return renders.flatMap((render, index) => {
    const { scene } = render;
    const findings = [
      ...checkBiomechanics(scene),
      ...checkCollisions(scene),
      ...checkVisibility(render),
    ];
    if (index > 0) {
      const previous = renders[index - 1].scene.skeleton;
      findings.push(...checkJointTravel(previous, scene.skeleton));
    }
    return findings
      .filter(({ check }) => !scene.exercise.waivedChecks?.includes(check))
      .map(({ check, message }) => ({
        check,
        message: `pose ${index}: ${message}`,
      }));
  });
}

export function formatReport(slug: string, findings: Finding[]): string {
  const status = findings.length === 0 ? 'ok' : 'failed';
  // Symmetric poses produce the same message for both sides.
  const messages = new Set(findings.map(finding => finding.message));
  return [`${slug}: ${status}`, ...messages].join('\n  ');
}
