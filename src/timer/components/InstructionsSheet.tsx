import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import type { ModalLifecycleProps } from '../../components/overlays/AppModal';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetPage } from '../../components/overlays/SheetPage';
import { ExerciseInstructions } from '../../exercises/components/ExerciseInstructions';
import type { Exercise } from '../../exercises/models/exercise';

interface InstructionsSheetProps extends ModalLifecycleProps {
  exercise: Exercise;
}

export function InstructionsSheet({
  exercise,
  ...sheetProps
}: InstructionsSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SheetPage title={exercise.name} onClose={sheetProps.onClose}>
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
