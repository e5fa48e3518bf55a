import type { Equipment } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';

const MAX_PIECES_PER_CIRCUIT = 3;

/** Two exercises in one of these categories need two different pieces. */
const UNSHARED_EQUIPMENT: readonly Equipment[] = [
  'machine',
  'cardio-machine',
  'other',
];

/** One key for each physical piece of equipment that `exercise` needs. */
export function listEquipmentPieces(exercise: Exercise): string[] {
  return exercise.equipment
    .filter(equipment => equipment !== 'bodyweight')
    .map(equipment =>
      UNSHARED_EQUIPMENT.includes(equipment) ? exercise.id : equipment,
    );
}

/** How many pieces `exercise` adds to `piecesInUse` beyond a circuit's limit. */
export function countExtraPieces(
  exercise: Exercise,
  piecesInUse: ReadonlySet<string>,
): number {
  const addedCount = listEquipmentPieces(exercise).filter(
    piece => !piecesInUse.has(piece),
  ).length;
  const availableCount = Math.max(0, MAX_PIECES_PER_CIRCUIT - piecesInUse.size);
  return Math.max(0, addedCount - availableCount);
}
