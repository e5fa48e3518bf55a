import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { accent, colors } from '../../constants/theme';
import { formatCount } from '../../utils/formatNumber';
import type { SharedExercise, SharePayload } from '../models/sharePayload';

function joinNames(exercises: SharedExercise[]): string {
  return exercises.map(exercise => exercise.name).join(', ');
}

/** Tells the sender what leaves the device. */
export function PayloadContents({
  payload: { blocks, exercises },
}: {
  payload: SharePayload;
}): ReactElement {
  const customExercises = exercises.filter(exercise => !exercise.isBuiltIn);
  const photoExercises = exercises.filter(exercise => exercise.photoFileName);
  return (
    <Section title="What is shared">
      <ListCard>
        <ListRow
          leading={<Icon name="format-list-bulleted" color={accent.color} />}
          title={formatCount(blocks.length, 'block')}
          subtitle="The exercises, with every set’s targets and rest"
        />
        {customExercises.length > 0 && (
          <ListRow
            leading={<Icon name="dumbbell" color={accent.color} />}
            title={formatCount(customExercises.length, 'custom exercise')}
            subtitle={`With your instructions and notes: ${joinNames(customExercises)}`}
          />
        )}
        {photoExercises.length > 0 && (
          <ListRow
            leading={<Icon name="image-outline" color={accent.color} />}
            title={formatCount(photoExercises.length, 'photo')}
            subtitle={joinNames(photoExercises)}
          />
        )}
        <ListRow
          leading={<Icon name="lock-outline" color={colors.secondaryText} />}
          title="Never shared"
          subtitle="Your logs, records, schedules and email address"
        />
      </ListCard>
    </Section>
  );
}
