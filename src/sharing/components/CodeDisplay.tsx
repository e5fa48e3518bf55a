import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { colors, radii, spacing } from '../../constants/theme';

interface CodeDisplayProps {
  code: string;
  color: string;
}

/** The spaces in the accessible name make a screen reader spell the code. */
export function CodeDisplay({ code, color }: CodeDisplayProps): ReactElement {
  const characters = [...code];
  return (
    <View
      accessible
      role="group"
      aria-label={`Share code: ${characters.join(' ')}`}
      style={styles.row}
    >
      {characters.map((character, index) => (
        <View key={index} style={styles.tile}>
          <Figure size="large" value={character} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
