import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { ChipGroup } from '../../../components/ChipGroup';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import { EXERCISE_TYPES } from '../../models/categories';
import { EXERCISE_TYPE_LABELS } from '../../models/categoryLabels';
import { changeType } from '../../utils/draftEdits';
import { EXERCISE_TYPE_APPEARANCE } from '../exerciseTypeAppearance';

export function TypeField({
  form: { draft, updateDraft },
}: {
  form: ExerciseFormState;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Type">
      <Caption variant="captionStrong">Type</Caption>
      <ChipGroup
        role="radio"
        options={EXERCISE_TYPES}
        getLabel={type => EXERCISE_TYPE_LABELS[type]}
        getIcon={type => EXERCISE_TYPE_APPEARANCE[type].icon}
        selectedOptions={[draft.type]}
        onPress={type => updateDraft(changeType(draft, type))}
      />
    </View>
  );
}
