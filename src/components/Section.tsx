import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line. */
  trailing?: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
