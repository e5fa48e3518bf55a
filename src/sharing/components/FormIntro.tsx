import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { accent, radii, spacing } from '../../constants/theme';

interface FormIntroProps {
  icon: IconName;
  message: string;
}

/** Explains a one-field form. It is short enough to fit above the keyboard. */
export function FormIntro({ icon, message }: FormIntroProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color={accent.color} />
      </View>
      <Caption variant="callout" style={styles.message}>
        {message}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  iconCircle: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: accent.tint,
  },
  message: { flex: 1, minWidth: 0 },
});
