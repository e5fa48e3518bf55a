import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { LargeTitle } from './LargeTitle';
import { useScreenLayout } from './ScreenContext';

interface ScreenScrollViewProps extends PropsWithChildren {
  ref?: AnimatedRef<Animated.ScrollView>;
}

export function ScreenScrollView({
  ref,
  children,
}: ScreenScrollViewProps): ReactElement {
  const { bottomPadding, onScroll } = useScreenLayout();
  return (
    <Animated.ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <LargeTitle />
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
  },
});
