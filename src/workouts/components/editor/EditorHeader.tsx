import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { FieldError } from '../../../components/fields/FieldError';
import { TitleField } from '../../../components/fields/TitleField';
import { accent, spacing } from '../../../constants/theme';
import { nameSchema } from '../../../utils/textSchemas';
import { findErrorMessage } from '../../../utils/validation';
import { useDraft } from '../../hooks/draftStore';
import { listExerciseIds } from '../../utils/blockIds';
import { estimateDurationSec } from '../../utils/estimateDuration';
import { WorkoutTotals } from '../WorkoutTotals';
import { ColorTagPicker } from './ColorTagPicker';

/** The name, the colour tag and the live estimate. */
export function EditorHeader(): ReactElement {
  const { name, color, isGenerated, blocks } = useDraft(draft => draft.workout);
  const editWorkout = useDraft(draft => draft.editWorkout);
  const hasFailedSave = useDraft(draft => draft.failedSaveCount > 0);
  const nameError = findErrorMessage(nameSchema, name);

  return (
    <View>
      <View style={styles.titleRow}>
        <TitleField
          label="Workout name"
          text={name}
          onChangeText={text => editWorkout({ name: text })}
        />
        <ColorTagPicker
          selectedTag={color}
          onSelect={colorTag => editWorkout({ color: colorTag })}
        />
      </View>
      {(hasFailedSave || name !== '') && <FieldError message={nameError} />}
      <View style={styles.totalsRow}>
        <WorkoutTotals
          durationSec={estimateDurationSec(blocks)}
          exerciseCount={listExerciseIds(blocks).length}
        />
        {isGenerated && (
          <Badge label="Generated" icon="star-four-points" colorPair={accent} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  totalsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
