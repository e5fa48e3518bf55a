import type { Exercise } from '../../exercises/models/exercise';
import type { BlockTemplate } from '../../workouts/models/block';
import { estimateSetSec } from '../../workouts/utils/estimateDuration';
import type { GenerationRequest } from '../models/generation';
import type { Timing } from '../models/styleTemplate';
import { arrangeItems } from './arrangeItems';
import { createExerciseSelection } from './exerciseSelection';
import { fitLayout } from './fitLayout';
import {
  createBlock,
  createTarget,
  listLockedExercises,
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
  const selection = createExerciseSelection(
    listLockedExercises(request, 'main').filter(
      ({ id }) => !reservedIds.has(id),
    ),
    matches.filter(
      ({ id }) => !reservedIds.has(id) && !locksByExerciseId?.has(id),
    ),
    request,
  );

  function planItem(index: number, { workSec, restSec }: Timing): PlannedItem {
    const exercise = selection.getExercise(index);
    const values =
      locksByExerciseId?.get(exercise.id)?.values ??
      template.createValues?.(exercise, workSec, index);
    const target = createTarget(values ?? { timeSec: workSec }, restSec);
    return { exercise, target };
  }

  const layout = fitLayout({
    template,
    selection,
    estimateItemSec: (index, timing) =>
      estimateSetSec(planItem(index, timing).target) + timing.restSec,
    requestedSec: criteria.durationMinutes * 60,
    reservedSec: reservation.durationSec,
    hasFollowingBlock: criteria.includesCoolDown ?? false,
  });
  const items = Array.from({ length: layout.exerciseCount }, (_, index) =>
    planItem(index, layout.timing),
  );
  return arrangeItems(items, layout, template).map(blockItems =>
    createBlock(
      blockItems,
      'main',
      layout.roundCount,
      layout.restBetweenBlocksSec,
    ),
  );
}
