import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { TextField } from '../../../components/fields/TextField';
import { accent, colors, spacing, textStyles } from '../../../constants/theme';
import { nameSchema } from '../../../utils/textSchemas';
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
  const nameError = nameSchema.safeParse(name).error?.issues[0].message;

  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.nameField}>
          <TextField
            label="Workout name"
            isLabelHidden
            placeholder="Workout name"
            returnKeyType="done"
            value={name}
            onChangeText={text => editWorkout({ name: text })}
            error={hasFailedSave || name !== '' ? nameError : undefined}
            style={styles.nameInput}
          />
        </View>
        <ColorTagPicker
          selectedTag={color}
          onSelect={colorTag => editWorkout({ color: colorTag })}
        />
      </View>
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
  nameField: { flex: 1 },
  nameInput: {
    ...textStyles.title,
    lineHeight: undefined,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    backgroundColor: colors.transparent,
  },
  totalsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
