import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { accent, metricColors, spacing } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { SetSummary } from '../../exercises/components/SetSummary';
import type { SetTarget } from '../../exercises/models/metrics';
import { toDurationQuantity } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import { joinQuantity } from '../../utils/quantity';
import {
  BLOCK_KIND_LABELS,
  BLOCK_PHASE_LABELS,
  type BlockTemplate,
} from '../../workouts/models/block';
import type { ExerciseImport } from '../models/importPlan';
import { SharedExerciseThumbnail } from './SharedExerciseThumbnail';

interface PreviewItemProps {
  exerciseImport: ExerciseImport;
  sets: SetTarget[];
}

function PreviewItem({ exerciseImport, sets }: PreviewItemProps): ReactElement {
  const { sharedExercise, match } = exerciseImport;
  return (
    <ListRow
      leading={
        match ? (
          <ExerciseThumbnail exercise={match} />
        ) : (
          <SharedExerciseThumbnail exerciseImport={exerciseImport} />
        )
      }
      title={(match ?? sharedExercise).name}
      subtitle={<SetSummary sets={sets} restSec={sets[0].restSec} />}
      trailing={!match && <Badge label="New" colorPair={accent} />}
    />
  );
}

/** Empty for a single exercise of the main workout. */
function formatBlockTitle({ kind, phase }: BlockTemplate): string {
  return [
    phase !== 'main' && BLOCK_PHASE_LABELS[phase],
    kind !== 'single' && BLOCK_KIND_LABELS[kind],
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PreviewBlockProps {
  block: BlockTemplate;
  importsBySharedId: Record<string, ExerciseImport>;
}

export function PreviewBlock({
  block,
  importsBySharedId,
}: PreviewBlockProps): ReactElement {
  const title = formatBlockTitle(block);
  return (
    <Card style={styles.card}>
      {title !== '' && (
        <View style={styles.header}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {block.kind === 'circuit' && (
            <Badge label={formatCount(block.rounds, 'round')} />
          )}
        </View>
      )}
      {block.items.map(({ exerciseId, sets }, index) => (
        <PreviewItem
          key={index}
          exerciseImport={importsBySharedId[exerciseId]}
          sets={sets}
        />
      ))}
      {block.restAfterBlockSec > 0 && (
        <Caption color={metricColors.rest.color} style={styles.extraRest}>
          Then {joinQuantity(toDurationQuantity(block.restAfterBlockSec))} extra
          rest
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, marginBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  extraRest: { paddingBottom: spacing.md },
});
