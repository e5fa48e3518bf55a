import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Figure } from '../../components/Figure';
import { ListCard } from '../../components/ListCard';
import { sizes, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/formatNumber';
import type { DataCounts } from '../models/dataCounts';

const ROWS: { field: keyof DataCounts; label: string }[] = [
  { field: 'workouts', label: 'Workouts' },
  { field: 'sessions', label: 'Logged sessions' },
  { field: 'customExercises', label: 'Custom exercises' },
  { field: 'photos', label: 'Photos' },
  { field: 'schedules', label: 'Schedules' },
];

interface CountColumn {
  heading: string;
  counts: DataCounts;
  color: string;
}

/** "3 on phone, 5 in backup" */
function describeCounts(
  columns: CountColumn[],
  field: keyof DataCounts,
): string {
  return columns
    .map(({ heading, counts }) => `${counts[field]} ${heading.toLowerCase()}`)
    .join(', ');
}

export function CountTable({
  columns,
}: {
  columns: CountColumn[];
}): ReactElement {
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {columns.map(({ heading }) => (
          <View key={heading} style={styles.cell}>
            <Caption numberOfLines={1} adjustsFontSizeToFit>
              {heading}
            </Caption>
          </View>
        ))}
      </View>
      {ROWS.map(({ field, label }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={`${label}: ${describeCounts(columns, field)}`}
          style={styles.row}
        >
          <AppText variant="callout" style={styles.label}>
            {label}
          </AppText>
          {columns.map(({ heading, counts, color }) => (
            <View key={heading} style={styles.cell}>
              <Figure value={formatNumber(counts[field])} color={color} />
            </View>
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  cell: { width: '29%', alignItems: 'flex-end' },
});
