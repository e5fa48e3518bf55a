import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { DragHandle } from '../../../components/DragHandle';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { ExerciseThumbnail } from '../../../exercises/components/ExerciseThumbnail';
import { SetSummary } from '../../../exercises/components/SetSummary';
import { formatSets } from '../../../exercises/utils/metricFormat';
import { useSettings } from '../../../settings/hooks/useSettings';
import { useDraft } from '../../hooks/draftStore';
import { useEditorDependencies } from '../../hooks/EditorContext';
import type { BlockItem, BlockKind } from '../../models/block';
import { SetTable } from './SetTable';

interface ItemRowProps {
  item: BlockItem;
  blockKind: BlockKind;
}

export function ItemRow({ item, blockKind }: ItemRowProps): ReactElement {
  const { getExercise, lastResults, onOpenExercise, ItemButtons } =
    useEditorDependencies();
  const units = useSettings();
  const isExpanded = useDraft(draft => draft.expandedItemId === item.id);
  const toggleExpandedItem = useDraft(draft => draft.toggleExpandedItem);
  const exercise = getExercise(item.exerciseId);
  const lastSets = lastResults?.get(exercise.id);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={`About ${exercise.name}`}
          onPress={() => onOpenExercise(exercise.id)}
        >
          <ExerciseThumbnail exercise={exercise} />
        </Touchable>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint="Shows the sets and options"
          onPress={() => toggleExpandedItem(item.id)}
          style={styles.summary}
        >
          <AppText variant="label">{exercise.name}</AppText>
          {!isExpanded && (
            <SetSummary
              sets={item.sets}
              restSec={blockKind === 'superset' ? 0 : item.sets[0].restSec}
            />
          )}
          {lastSets && (
            <Caption>Last time {formatSets(lastSets, units)}</Caption>
          )}
        </Touchable>
        {ItemButtons && <ItemButtons item={item} />}
        <DragHandle label={`Drag ${exercise.name}`} />
      </View>
      {isExpanded && (
        <SetTable
          key={exercise.id}
          item={item}
          exercise={exercise}
          blockKind={blockKind}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.thumbnail,
    paddingLeft: spacing.md,
  },
});
