import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  accent,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { toggleItem } from '../../../utils/collections';
import { listWeekdays, WEEKDAY_NAMES } from '../../utils/calendarDays';

interface WeekdayPickerProps {
  weekdays: readonly number[];
  /** Receives the selected weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { locale } = useServices();
  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {listWeekdays(locale.firstWeekday).map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            onPress={() =>
              onChange(toggleItem(weekdays, weekday).sort((a, b) => a - b))
            }
            style={styles.touchTarget}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText
                variant="label"
                color={isSelected ? colors.onColor : colors.text}
              >
                {WEEKDAY_NAMES[weekday].charAt(0)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that seven targets fit a 360 pt screen.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginHorizontal: -spacing.sm,
  },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selectedCircle: { backgroundColor: accent.color },
});
