import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';

const FADE_DURATION_MS = 150;

interface HeaderBarProps {
  title: string;
  isTitleVisible?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The title is centred, and is offset only where it would overlap the buttons. */
export function HeaderBar({
  title,
  isTitleVisible = true,
  leading,
  actions,
}: HeaderBarProps): ReactElement {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const sideWidth = Math.max(leadingWidth, actionsWidth);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTitleVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <View style={styles.bar}>
      <View
        style={styles.buttons}
        onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}
      >
        {leading}
      </View>
      {/* A spacer on the narrower side makes up the difference in width. */}
      <View style={styles.titleArea}>
        <View style={[styles.spacer, { width: sideWidth - leadingWidth }]} />
        <Animated.View
          aria-hidden={!isTitleVisible}
          style={[styles.title, fadeStyle]}
        >
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
        <View style={[styles.spacer, { width: sideWidth - actionsWidth }]} />
      </View>
      <View
        style={styles.buttons}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  titleArea: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1 },
  title: { maxWidth: '100%' },
});
