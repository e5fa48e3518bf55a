import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetPage } from '../../components/overlays/SheetPage';
import { ExerciseInstructions } from '../../exercises/components/ExerciseInstructions';
import type { Exercise } from '../../exercises/models/exercise';

interface InstructionsSheetProps {
  exercise: Exercise;
  isVisible: boolean;
  onClose: () => void;
}

export function InstructionsSheet({
  exercise,
  isVisible,
  onClose,
}: InstructionsSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetPage title={exercise.name} onClose={onClose}>
        {exercise.instructions.length > 0 || exercise.notes ? (
          <ExerciseInstructions exercise={exercise} />
        ) : (
          <Caption variant="callout" isCentered>
            No instructions yet. You can add them in Exercises after your
            workout.
          </Caption>
        )}
      </SheetPage>
    </Sheet>
  );
}
