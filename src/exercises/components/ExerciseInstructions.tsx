import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { accent, spacing } from '../../constants/theme';
import type { Exercise } from '../models/exercise';

interface ExerciseInstructionsProps {
  exercise: Pick<Exercise, 'instructions' | 'notes'>;
}

/** The numbered steps, then the form tip or the user's notes. */
export function ExerciseInstructions({
  exercise: { instructions, notes },
}: ExerciseInstructionsProps): ReactElement {
  return (
    <View style={styles.list}>
      {instructions.map((instruction, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Figure value={index + 1} color={accent.color} />
          </View>
          <AppText variant="callout" style={styles.stepText}>
            {instruction}
          </AppText>
        </View>
      ))}
      {Boolean(notes) && (
        <Card tint={accent.tint} style={styles.tip}>
          <Icon name="lightbulb-on-outline" color={accent.color} />
          <AppText variant="callout" style={styles.tipText}>
            {notes}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.sm },
  stepNumber: { minWidth: spacing.md },
  stepText: { flex: 1, paddingTop: spacing.xs + 1 },
  tip: { flexDirection: 'row', marginTop: spacing.sm },
  tipText: { flex: 1 },
});
