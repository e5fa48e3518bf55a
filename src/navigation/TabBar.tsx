import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { accent, colors, radii, sizes, spacing } from '../constants/theme';

const TABS: Record<string, { label: string; icon: IconName }> = {
  WorkoutsTab: { label: 'Workouts', icon: 'lightning-bolt' },
  ExercisesTab: { label: 'Exercises', icon: 'dumbbell' },
  CalendarTab: { label: 'Calendar', icon: 'calendar-month' },
  LogsTab: { label: 'Logs', icon: 'chart-line' },
  SettingsTab: { label: 'Settings', icon: 'cog' },
};

/** iOS has no trait for `tablist`, and Android rejects `tabbar`. */
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    // The tab's stack pops to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <LinearGradient
      colors={[colors.transparent, colors.background]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View {...BAR_ROLE_PROPS} style={styles.bar}>
        <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? accent.color : colors.text;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} color={color} />
              <AppText
                variant="tabLabel"
                color={color}
                allowFontScaling={false}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.screenMargin,
  },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.translucent },
});
