import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { sizes, spacing } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatNumber';
import type { LibraryControls } from '../../hooks/useLibraryControls';

export interface ResultActionProps {
  controls: LibraryControls;
  /** The search text, unless it is blank or the name of an exercise. */
  newName: string | undefined;
  onCreate: (initialName?: string) => void;
}

export function ResultBar({
  matchCount,
  controls,
  newName,
  onCreate,
}: ResultActionProps & { matchCount: number }): ReactElement {
  return (
    <View style={styles.bar}>
      <Caption
        variant="callout"
        accessibilityLiveRegion="polite"
        style={styles.count}
      >
        {formatCount(matchCount, 'exercise')}
      </Caption>
      {newName !== undefined && (
        <Button
          variant="plain"
          isCompact
          label={`Create “${newName}”`}
          onPress={() => onCreate(newName)}
          style={[styles.button, styles.createButton]}
        />
      )}
      {controls.hasFilters && (
        <Button
          variant="plain"
          isCompact
          label="Clear"
          accessibleName="Clear filters"
          onPress={controls.clearFilters}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets take the place of the gaps around the bar.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  count: { flexGrow: 1, flexShrink: 0 },
  button: { paddingHorizontal: spacing.xs },
  createButton: { flexShrink: 1 },
});
