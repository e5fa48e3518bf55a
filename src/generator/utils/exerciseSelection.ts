import type { Exercise } from '../../exercises/models/exercise';
import type { GenerationRequest } from '../models/generation';
import type { StyleTemplate } from '../models/styleTemplate';
import {
  createCandidates,
  penalizeSimilarCandidates,
  type Candidate,
} from './candidates';
import { countExtraPieces, listEquipmentPieces } from './equipmentLimit';
import { PENALTIES } from './penalties';
import { listRequirements, type Requirement } from './requirements';
import { STYLE_TEMPLATES } from './styleTemplates';

/**
 * A lazily computed sequence without repeats, starting with the locked
 * exercises. Every prefix is a balanced workout, and every run of consecutive
 * exercises a balanced circuit.
 */
export interface ExerciseSelection {
  getExercise: (selectionIndex: number) => Exercise;
  totalCount: number;
  /** The length of the shortest prefix that trains every required body part. */
  coveringCount: number;
}

function findBestCandidate(
  candidates: readonly Candidate[],
  selected: readonly Exercise[],
  requirements: readonly Requirement[],
  { blockSize, getIndexPenalty }: StyleTemplate,
): Candidate {
  const circuitStartIndex = Math.max(0, selected.length - blockSize.max + 1);
  const piecesInUse = new Set(
    selected.slice(circuitStartIndex).flatMap(listEquipmentPieces),
  );
  let best = candidates[0];
  let lowestPenalty = Infinity;
  for (const candidate of candidates) {
    if (candidate.penalty >= lowestPenalty) {
      continue;
    }
    const { exercise } = candidate;
    const missesRequirements =
      requirements.length > 0 &&
      !requirements.some(isSatisfiedBy => isSatisfiedBy(exercise));
    const penalty =
      candidate.penalty +
      (missesRequirements ? PENALTIES.noRequiredBodyPart : 0) +
      countExtraPieces(exercise, piecesInUse) * PENALTIES.extraEquipment +
      (getIndexPenalty?.(exercise, selected.length) ?? 0);
    if (penalty < lowestPenalty) {
      best = candidate;
      lowestPenalty = penalty;
    }
  }
  return best;
}

export function createExerciseSelection(
  lockedExercises: readonly Exercise[],
  unlockedMatches: readonly Exercise[],
  request: GenerationRequest,
): ExerciseSelection {
  const { criteria } = request;
  const candidates = createCandidates(unlockedMatches, request);
  const selected: Exercise[] = [];
  let requirements = listRequirements(criteria, unlockedMatches);

  function addExercise(exercise: Exercise): void {
    selected.push(exercise);
    penalizeSimilarCandidates(candidates, exercise, criteria);
    requirements = requirements.filter(
      isSatisfiedBy => !isSatisfiedBy(exercise),
    );
  }

  function addBestCandidate(): void {
    const best = findBestCandidate(
      candidates,
      selected,
      requirements,
      STYLE_TEMPLATES[criteria.style],
    );
    candidates.splice(candidates.indexOf(best), 1);
    addExercise(best.exercise);
  }

  lockedExercises.forEach(addExercise);
  while (requirements.length > 0) {
    addBestCandidate();
  }
  return {
    totalCount: lockedExercises.length + unlockedMatches.length,
    coveringCount: selected.length,
    getExercise(selectionIndex) {
      while (selected.length <= selectionIndex) {
        addBestCandidate();
      }
      return selected[selectionIndex];
    },
  };
}
