import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Footer } from './Footer';
import { HeaderBar } from './HeaderBar';
import { ScreenContext, type ScreenLayout } from './ScreenContext';

const COLLAPSE_OFFSET = 32;

interface ScreenProps extends PropsWithChildren {
  title: string;
  /**
   * - `inline`: always in the header bar.
   * - `large`: above the content, collapsing into the header bar.
   * - `onScroll`: in the header bar once the content, with its own title, scrolls.
   */
  titleMode?: 'inline' | 'large' | 'onScroll';
  onBack?: () => unknown;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  backgroundColor?: string;
}

/** The frame of every screen. Its child is a ScreenScrollView or a ScreenList. */
export function Screen({
  title,
  titleMode = 'inline',
  onBack,
  leading = onBack && (
    <IconButton icon="chevron-left" label="Back" onPress={onBack} />
  ),
  actions,
  footer,
  backgroundColor = colors.background,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const [isScrolled, setIsScrolled] = useState(false);

  const largeTitle = titleMode === 'large' ? title : null;
  const bottomPadding = spacing.xl + (footer ? 0 : bottomInset);
  const layout = useMemo<ScreenLayout>(
    () => ({
      largeTitle,
      bottomPadding,
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    }),
    [largeTitle, bottomPadding],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}
    >
      <HeaderBar
        title={title}
        isTitleVisible={titleMode === 'inline' || isScrolled}
        leading={leading}
        actions={actions}
      />
      <View style={styles.content}>
        <ScreenContext value={layout}>{children}</ScreenContext>
      </View>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1 },
});
