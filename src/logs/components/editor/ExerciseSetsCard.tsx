import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { colors, sizes, spacing } from '../../../constants/theme';
import { ExerciseThumbnail } from '../../../exercises/components/ExerciseThumbnail';
import type { Exercise } from '../../../exercises/models/exercise';
import { useDialogs, type DialogAction } from '../../../hooks/useDialogs';
import { formatCount } from '../../../utils/formatNumber';
import { SetRow } from '../../../workouts/components/editor/SetRow';
import { SetTableHeader } from '../../../workouts/components/editor/SetTableHeader';
import { useSetColumns } from '../../../workouts/hooks/useSetColumns';
import type { DraftSet } from '../../models/sessionDraft';
import { appendSet } from '../../utils/draftSetEdits';

interface ExerciseSetsCardProps {
  exercise: Exercise;
  sets: DraftSet[];
  onChange: (exerciseId: string, sets: DraftSet[]) => void;
}

export const ExerciseSetsCard = memo(function ExerciseSetsCard({
  exercise,
  sets,
  onChange,
}: ExerciseSetsCardProps): ReactElement {
  const { id, name } = exercise;
  const { showMenu } = useDialogs();
  const { columns, hiddenMetrics, showMetric, toggleDistanceUnit } =
    useSetColumns(exercise, sets, false);

  const options: DialogAction[] = [
    ...hiddenMetrics.map<DialogAction>(metric => ({
      label: `Add ${metric}`,
      icon: 'plus',
      onPress: () => showMetric(metric),
    })),
    {
      label: 'Remove exercise',
      icon: 'trash-can-outline',
      variant: 'destructive',
      onPress: () => onChange(id, []),
    },
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={formatCount(sets.length, 'set')}
        leading={<ExerciseThumbnail exercise={exercise} />}
        trailing={
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label={`Options for ${name}`}
            onPress={() => showMenu({ title: name, options })}
          />
        }
      />
      <View style={styles.tableHeader}>
        <SetTableHeader
          columns={columns}
          onToggleDistanceUnit={toggleDistanceUnit}
        />
      </View>
      {sets.map((set, index) => (
        <SetRow
          key={set.key}
          setIndex={index}
          sets={sets}
          columns={columns}
          labelPrefix={`${name}, `}
          onChange={(_, changes) =>
            onChange(
              id,
              sets.map(other =>
                other === set ? { ...set, ...changes } : other,
              ),
            )
          }
          trailing={
            <IconButton
              variant="plain"
              icon="minus-circle-outline"
              iconColor={colors.secondaryText}
              label={`Remove set ${index + 1} of ${name}`}
              onPress={() =>
                onChange(
                  id,
                  sets.filter(other => other !== set),
                )
              }
            />
          }
        />
      ))}
      <Button
        isCompact
        variant="plain"
        icon="plus"
        label="Add set"
        accessibleName={`Add set to ${name}`}
        onPress={() => onChange(id, appendSet(sets))}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  tableHeader: { paddingRight: sizes.touchTarget + spacing.xs },
});
