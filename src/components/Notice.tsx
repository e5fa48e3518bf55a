import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const SEVERITIES = {
  info: { ...palette.blue, icon: 'information-outline' },
  warning: { ...palette.orange, icon: 'alert-outline' },
  error: { ...palette.pink, icon: 'alert-circle-outline' },
} as const;

interface NoticeProps extends PropsWithChildren {
  severity: keyof typeof SEVERITIES;
  message: string;
}

/** An inline message. `children` are its actions. */
export function Notice({
  severity,
  message,
  children,
}: NoticeProps): ReactElement {
  const { color, tint, icon } = SEVERITIES[severity];
  return (
    <Card tint={tint}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="callout"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
