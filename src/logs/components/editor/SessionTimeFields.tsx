import type { ReactElement } from 'react';
import { DateField } from '../../../components/fields/DateField';
import { DurationField } from '../../../components/fields/DurationField';
import { TimeField } from '../../../components/fields/TimeField';
import { ListCard } from '../../../components/ListCard';
import { metricColors } from '../../../constants/theme';
import { formatTimeOfDay } from '../../../utils/formatDate';
import type { SessionForm } from '../../hooks/useSessionForm';
import { moveDraft, resizeDraft } from '../../utils/sessionDraft';

export function SessionTimeFields({
  form: { draft, setDraft, errors },
}: {
  form: SessionForm;
}): ReactElement {
  return (
    <ListCard>
      <DateField
        label="Date"
        value={draft.localDate}
        error={errors.localDate}
        onChange={localDate => setDraft(moveDraft(draft, { localDate }))}
      />
      <TimeField
        label="Start time"
        value={formatTimeOfDay(draft.startedAt)}
        error={errors.startedAt}
        onChange={timeOfDay => setDraft(moveDraft(draft, { timeOfDay }))}
      />
      <DurationField
        label="Duration"
        color={metricColors.time.color}
        value={draft.activeDurationSec}
        onChange={durationSec => setDraft(resizeDraft(draft, durationSec))}
      />
    </ListCard>
  );
}
