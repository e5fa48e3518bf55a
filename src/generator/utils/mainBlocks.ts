import type { Exercise } from '../../exercises/models/exercise';
import { sumBy } from '../../utils/collections';
import type { BlockTemplate } from '../../workouts/models/block';
import type { GenerationRequest } from '../models/generation';
import type { Timing } from '../models/styleTemplate';
import { arrangeItems } from './arrangeItems';
import { createExerciseSelection } from './exerciseSelection';
import { fitLayout } from './fitLayout';
import {
  createBlock,
  createTarget,
  estimateTargetSec,
  listLockedItems,
  type PlannedItem,
} from './plannedItems';
import { STYLE_TEMPLATES } from './styleTemplates';

/** What the other blocks of the workout take away from the main ones. */
interface Reservation {
  durationSec: number;
  exerciseIds: readonly string[];
}

export function createMainBlocks(
  matches: readonly Exercise[],
  request: GenerationRequest,
  reservation: Reservation,
): BlockTemplate[] {
  const { criteria, locksByExerciseId } = request;
  const template = STYLE_TEMPLATES[criteria.style];
  const reservedIds = new Set(reservation.exerciseIds);
  const lockedItems = listLockedItems(request, 'main').filter(
    ({ exercise }) => !reservedIds.has(exercise.id),
  );
  const lockedSingles = lockedItems.filter(item => item.fixedSets);
  const lockedCircuitItems = lockedItems.filter(item => !item.fixedSets);
  const selection = createExerciseSelection(
    [...lockedSingles, ...lockedCircuitItems].map(item => item.exercise),
    matches.filter(
      ({ id }) => !reservedIds.has(id) && !locksByExerciseId?.has(id),
    ),
    request,
  );
  const singleCount = lockedSingles.length;

  /** `index` starts after the locked singles, which the layout cannot change. */
  function planItem(index: number, { workSec, restSec }: Timing): PlannedItem {
    if (index < lockedCircuitItems.length) {
      return lockedCircuitItems[index];
    }
    const selectionIndex = singleCount + index;
    const exercise = selection.getExercise(selectionIndex);
    const values = template.createValues?.(exercise, workSec, selectionIndex);
    const target = createTarget(values ?? { timeSec: workSec }, restSec);
    return { exercise, target };
  }

  const fixedSets = lockedSingles.flatMap(item => item.fixedSets ?? []);
  const layout = fitLayout({
    template,
    minCount: lockedItems.length > 0 ? lockedCircuitItems.length : 1,
    maxCount: selection.totalCount - singleCount,
    coveringCount: selection.coveringCount - singleCount,
    estimateItemSec: (index, timing) =>
      estimateTargetSec(planItem(index, timing).target),
    requestedSec: criteria.durationMinutes * 60,
    reservedSec: reservation.durationSec + sumBy(fixedSets, estimateTargetSec),
    reservedBlockCount: singleCount + (criteria.includesCoolDown ? 1 : 0),
  });
  const items = Array.from({ length: layout.exerciseCount }, (_, index) =>
    planItem(index, layout.timing),
  );
  return arrangeItems([...lockedSingles, ...items], layout, template).map(
    blockItems =>
      createBlock(
        blockItems,
        'main',
        layout.roundCount,
        layout.restBetweenBlocksSec,
      ),
  );
}
