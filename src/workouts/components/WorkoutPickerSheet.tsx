import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { SheetController } from '../../hooks/useSheet';
import type { WorkoutSummary } from '../models/workout';
import { WorkoutPickerPage } from './WorkoutPickerPage';

interface WorkoutPickerSheetProps {
  controller: SheetController;
  title: string;
  onPick: (workout: WorkoutSummary) => unknown;
  /** An alternative to the listed workouts, such as "New workout". */
  alternative?: { label: string; onPress: () => unknown };
}

/** Its callbacks run after the sheet has closed. */
export function WorkoutPickerSheet({
  controller: { sheetProps, closeSheetThen },
  title,
  onPick,
  alternative,
}: WorkoutPickerSheetProps): ReactElement {
  return (
    <Sheet isFullHeight {...sheetProps}>
      <WorkoutPickerPage
        title={title}
        onPick={workout => closeSheetThen(() => onPick(workout))}
        onClose={sheetProps.onClose}
        footer={
          alternative && (
            <Button
              variant="tinted"
              icon="plus"
              label={alternative.label}
              onPress={() => closeSheetThen(alternative.onPress)}
            />
          )
        }
      />
    </Sheet>
  );
}
