import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

interface DoubleTapGuardProps extends PropsWithChildren {
  transitionCount: number;
}

/** Ignores touches briefly after each transition, so that a double tap acts once. */
export function DoubleTapGuard({
  transitionCount,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [enabledTransition, setEnabledTransition] = useState<number>();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setEnabledTransition(transitionCount),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [transitionCount]);

  return (
    <View
      collapsable={false}
      style={enabledTransition !== transitionCount && styles.disabled}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // On iOS, 'none' would also disable a field that has the focus.
  disabled: { pointerEvents: 'box-only' },
});
