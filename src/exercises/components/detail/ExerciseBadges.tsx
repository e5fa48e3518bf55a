import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { accent, spacing } from '../../../constants/theme';
import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from '../../models/categoryLabels';
import type { Exercise } from '../../models/exercise';

export function ExerciseBadges({
  exercise: { bodyParts, equipment, type },
}: {
  exercise: Exercise;
}): ReactElement {
  return (
    <View style={styles.badges}>
      {bodyParts.map(bodyPart => (
        <Badge
          key={bodyPart}
          isLarge
          label={BODY_PART_LABELS[bodyPart]}
          colorPair={accent}
        />
      ))}
      {equipment.map(item => (
        <Badge key={item} isLarge label={EQUIPMENT_LABELS[item]} />
      ))}
      <Badge isLarge label={EXERCISE_TYPE_LABELS[type]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
