import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { Workout } from '../../workouts/models/workout';
import { DEFAULT_CRITERIA, STORED_CRITERIA } from '../models/criteria';
import { GeneratePages, type Subpage } from './GeneratePages';

interface GenerateSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Receives the unsaved draft while the sheet closes. */
  onGenerated: (workout: Workout) => void;
}

export function GenerateSheet({
  isVisible,
  onClose,
  onGenerated,
}: GenerateSheetProps): ReactElement {
  const storedCriteria = useStoredValue(STORED_CRITERIA);
  const [subpage, setSubpage] = useState<Subpage | null>(null);
  return (
    <Sheet
      isFullHeight
      isVisible={isVisible && storedCriteria !== undefined}
      onClose={subpage ? () => setSubpage(null) : onClose}
    >
      <GeneratePages
        initialCriteria={storedCriteria ?? DEFAULT_CRITERIA}
        subpage={subpage}
        onChangeSubpage={setSubpage}
        onClose={onClose}
        onGenerated={workout => {
          onClose();
          onGenerated(workout);
        }}
      />
    </Sheet>
  );
}
