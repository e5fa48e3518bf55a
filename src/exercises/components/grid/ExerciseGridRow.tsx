import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EqualColumns } from '../../../components/EqualColumns';
import { Section } from '../../../components/Section';
import { GRID_COLUMN_COUNT, type GridRow } from '../../utils/gridRows';
import { ExerciseTile } from '../ExerciseTile';
import { DeletedExerciseRow } from './DeletedExerciseRow';

/** The callbacks must be stable, or every tile renders again on each change. */
export interface TileInteractionProps {
  /** In the order of selection. Makes every tile a checkbox. */
  selectedIds?: readonly string[];
  onPressExercise: (exerciseId: string) => unknown;
  onOpenDetail?: (exerciseId: string) => unknown;
}

interface ExerciseGridRowProps extends TileInteractionProps {
  row: GridRow;
  favoriteIds: ReadonlySet<string>;
}

export function ExerciseGridRow({
  row,
  favoriteIds,
  selectedIds,
  onPressExercise,
  onOpenDetail,
}: ExerciseGridRowProps): ReactElement {
  switch (row.kind) {
    case 'header':
      return <Section title={row.title} />;
    case 'deleted':
      return <DeletedExerciseRow exercise={row.exercise} />;
    case 'tiles':
      return (
        <EqualColumns>
          {row.exercises.map((exercise, columnIndex) => (
            <ExerciseTile
              key={columnIndex}
              exercise={exercise}
              isFavorite={favoriteIds.has(exercise.id)}
              selectionNumber={
                selectedIds && selectedIds.indexOf(exercise.id) + 1
              }
              onPress={onPressExercise}
              onOpenDetail={onOpenDetail}
            />
          ))}
          {row.exercises.length < GRID_COLUMN_COUNT && <View />}
        </EqualColumns>
      );
  }
}
