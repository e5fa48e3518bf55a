import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Caption';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';

interface PaywallLinkProps {
  label: string;
  role: 'button' | 'link';
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function PaywallLink({
  label,
  role,
  isDisabled,
  onPress,
}: PaywallLinkProps): ReactElement {
  return (
    <Touchable
      role={role}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.link}
    >
      <Caption variant="captionStrong">{label}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
