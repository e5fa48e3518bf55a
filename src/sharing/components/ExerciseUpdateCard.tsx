import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { palette, sizes } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import type { Exercise } from '../../exercises/models/exercise';
import { toggleItem } from '../../utils/collections';
import type { ExerciseImport, UpdatableField } from '../models/importPlan';
import type { SharedExercise } from '../models/sharePayload';
import { SharedExerciseThumbnail } from './SharedExerciseThumbnail';

const FIELD_ICONS: Record<UpdatableField, IconName> = {
  instructions: 'format-list-numbered',
  notes: 'note-text-outline',
  photo: 'image-off-outline',
};

interface ExerciseUpdateCardProps {
  exerciseImport: ExerciseImport;
  selectedFields: UpdatableField[];
  onChange: (selectedFields: UpdatableField[]) => void;
}

function describeUpdate(
  field: UpdatableField,
  { instructions, notes, photoUrl }: SharedExercise,
  match: Exercise,
): string {
  const replacement = {
    instructions: instructions.length > 0 && `“${instructions.join(' ')}”`,
    notes: notes && `“${notes}”`,
    photo: photoUrl && 'this photo',
  }[field];
  if (!replacement) {
    return 'Removes yours, as the shared exercise has none';
  }
  const hasOwnValue = {
    instructions: match.instructions.length > 0,
    notes: Boolean(match.notes),
    photo: match.photoFileName !== null,
  }[field];
  return hasOwnValue
    ? `Replaces yours with ${replacement}`
    : `Adds ${replacement}`;
}

/** Offers each difference between a shared exercise and the recipient's own. */
export function ExerciseUpdateCard({
  exerciseImport,
  selectedFields,
  onChange,
}: ExerciseUpdateCardProps): ReactElement | null {
  const { sharedExercise, match, changedFields } = exerciseImport;
  if (!match || changedFields.length === 0) {
    return null;
  }
  return (
    <ListCard tint={palette.blue.tint}>
      <ListRow
        leading={<ExerciseThumbnail exercise={match} />}
        title={match.name}
        subtitle="Your version differs. Choose what to update."
      />
      {changedFields.map(field => (
        <SwitchRow
          key={field}
          title={`Update ${field}`}
          subtitle={describeUpdate(field, sharedExercise, match)}
          leading={
            field === 'photo' && sharedExercise.photoUrl ? (
              <SharedExerciseThumbnail exerciseImport={exerciseImport} />
            ) : (
              <View style={styles.icon}>
                <Icon name={FIELD_ICONS[field]} color={palette.blue.color} />
              </View>
            )
          }
          isOn={selectedFields.includes(field)}
          onChange={() => onChange(toggleItem(selectedFields, field))}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  icon: { width: sizes.thumbnail, alignItems: 'center' },
});
