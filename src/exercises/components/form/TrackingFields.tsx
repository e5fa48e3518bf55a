import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/fields/FieldError';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import { METRIC_LABELS, METRICS } from '../../models/metrics';
import { toggleMetric } from '../../utils/draftEdits';
import { DefaultTargetRow } from './DefaultTargetRow';

export function TrackingFields({
  form,
}: {
  form: ExerciseFormState;
}): ReactElement {
  const { draft, errors, updateDraft } = form;
  return (
    <Section title="What to track">
      <ChipGroup
        options={METRICS}
        getLabel={metric => METRIC_LABELS[metric]}
        selectedOptions={draft.targetMetrics}
        onPress={metric => updateDraft(toggleMetric(draft, metric))}
      />
      <FieldError message={errors.targetMetrics} />
      <ListCard>
        {draft.targetMetrics
          .filter(metric => metric !== 'weight')
          .map(metric => (
            <DefaultTargetRow key={metric} form={form} metric={metric} />
          ))}
        <DefaultTargetRow form={form} metric="rest" />
        <SwitchRow
          title="Per side"
          subtitle="Reps are per side. Time covers both sides."
          isOn={draft.isPerSide}
          onChange={isPerSide => updateDraft({ isPerSide })}
        />
        {draft.targetMetrics.includes('weight') && (
          <SwitchRow
            title="Assisted"
            subtitle="The weight helps you, so less is better."
            isOn={draft.isAssisted}
            onChange={isAssisted => updateDraft({ isAssisted })}
          />
        )}
      </ListCard>
    </Section>
  );
}
