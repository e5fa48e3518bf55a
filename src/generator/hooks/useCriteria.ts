import { useRef, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { useStoredValueWriter } from '../../hooks/useStoredValue';
import { STORED_CRITERIA, type Criteria } from '../models/criteria';

/** Coalesces the changes of one slider drag into few writes. */
const SAVE_DELAY_MS = 150;

/** The criteria being edited. Each change is stored for the next time. */
export function useCriteria(
  initialCriteria: Criteria,
): [Criteria, (changes: Partial<Criteria>) => void] {
  const [criteria, setCriteria] = useState(initialCriteria);
  const writeCriteria = useStoredValueWriter(STORED_CRITERIA);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function changeCriteria(changes: Partial<Criteria>): void {
    const nextCriteria = { ...criteria, ...changes };
    setCriteria(nextCriteria);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => writeCriteria(nextCriteria).catch(showErrorToast),
      SAVE_DELAY_MS,
    );
  }

  return [criteria, changeCriteria];
}
