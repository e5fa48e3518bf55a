import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { accent, sizes, spacing } from '../../constants/theme';

interface GeneratedDraftButtonsProps {
  onRegenerate: () => Promise<void>;
  onSave: () => Promise<void>;
  onStart: () => Promise<void>;
}

export function GeneratedDraftButtons({
  onRegenerate,
  onSave,
  onStart,
}: GeneratedDraftButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="refresh"
        label="Regenerate"
        onPress={onRegenerate}
        style={styles.regenerateButton}
      />
      <Button label="Save" onPress={onSave} style={styles.saveButton} />
      <IconButton
        variant="plain"
        icon="play"
        iconColor={accent.color}
        size={sizes.button}
        label="Start"
        onPress={onStart}
        style={styles.startButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  regenerateButton: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
  },
  saveButton: { flexGrow: 3, paddingHorizontal: spacing.sm },
  startButton: { backgroundColor: accent.tint },
});
