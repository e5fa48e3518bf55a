import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useDraft } from '../../workouts/hooks/draftStore';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import type { Criteria } from '../models/criteria';
import { describeDurationMismatch } from '../utils/generationMessages';

interface DurationMismatchNoticeProps {
  criteria: Criteria;
  matchCount: number;
  /** The duration of the draft when it was generated. */
  estimatedSec: number;
}

/** Shown until the user changes the draft's duration. */
export function DurationMismatchNotice({
  criteria,
  matchCount,
  estimatedSec,
}: DurationMismatchNoticeProps): ReactElement | null {
  const isUnchanged = useDraft(
    draft => estimateDurationSec(draft.workout.blocks) === estimatedSec,
  );
  const message = describeDurationMismatch(criteria, matchCount, estimatedSec);
  return isUnchanged ? <Notice severity="warning" message={message} /> : null;
}
