import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../constants/theme';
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
      <View style={styles.chips}>
        {EXERCISE_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            icon={EXERCISE_TYPE_APPEARANCE[type].icon}
            label={EXERCISE_TYPE_LABELS[type]}
            isSelected={type === draft.type}
            onPress={() => updateDraft(changeType(draft, type))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
