import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accent, colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { ToastAction } from '../toast';

interface ToastViewProps {
  message: string | undefined;
  isError?: boolean;
  action?: ToastAction;
  onHide: () => void;
}

export function ToastView({
  message,
  isError = false,
  action,
  onHide,
}: ToastViewProps): ReactElement {
  return (
    <View style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? colors.destructive : accent.color}
      />
      <AppText role="alert" variant="callout" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          isCompact
          label={action.label}
          onPress={() => {
            onHide();
            return action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    marginHorizontal: spacing.screenMargin,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  message: { flexShrink: 1, padding: spacing.md, paddingRight: spacing.lg },
});
