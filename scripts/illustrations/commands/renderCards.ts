import { createMuscleAtlas } from '../body/muscleAtlas';
import { checkExercise, formatReport } from '../checks/checkExercise';
import type { Card } from '../output/contactSheet';
import { encodePictures } from '../output/images';
import { getPosedExercise } from '../poses/library';
import { renderExercise } from '../render/renderExercise';

/**
 * Renders and checks each slug, and prints its report. A finding or an error
 * sets the exit code and does not stop the remaining slugs.
 */
export async function* renderCards(
  slugs: string[],
  sizePx: number,
): AsyncGenerator<Card> {
  const atlas = createMuscleAtlas();
  for (const slug of slugs) {
    try {
      const renders = renderExercise(getPosedExercise(slug), atlas, sizePx);
      const findings = checkExercise(renders);
      console.log(formatReport(slug, findings));
      if (findings.length > 0) {
        process.exitCode = 1;
      }
      const failedChecks = [...new Set(findings.map(({ check }) => check))];
      yield { slug, failedChecks, ...(await encodePictures(renders)) };
    } catch (error) {
      console.error(`${slug}: not rendered\n  ${String(error)}`);
      process.exitCode = 1;
    }
  }
}
