import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { RetryBoundary } from '../components/RetryBoundary';

const REFOCUS_DELAY_MS = 300;

/**
 * Ignores touches while the screen is covered, and briefly afterwards. The
 * second tap of a double tap on Save would otherwise press the button below it.
 */
export function RootScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsEnabled(true), REFOCUS_DELAY_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsEnabled(false);
      };
    }, []),
  );

  return (
    <>
      <RetryBoundary>{children}</RetryBoundary>
      {!isEnabled && (
        <View style={StyleSheet.absoluteFill} collapsable={false} />
      )}
    </>
  );
}
