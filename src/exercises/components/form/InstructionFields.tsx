import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/fields/TextField';
import { Section } from '../../../components/Section';
import { sizes } from '../../../constants/theme';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';

export function InstructionFields({
  form: { draft, errors, updateDraft },
}: {
  form: ExerciseFormState;
}): ReactElement {
  return (
    <Section title="How to do it">
      <TextField
        label="Instructions"
        placeholder="One step per line"
        multiline
        value={draft.instructions}
        error={errors.instructions}
        onChangeText={instructions => updateDraft({ instructions })}
        style={styles.instructions}
      />
      <TextField
        label="Notes"
        placeholder="Form tips, seat height, anything to remember"
        multiline
        value={draft.notes}
        error={errors.notes}
        onChangeText={notes => updateDraft({ notes })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  instructions: { minHeight: 3 * sizes.row },
});
