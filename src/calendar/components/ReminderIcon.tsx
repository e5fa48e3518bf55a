import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { colors, metricColors, sizes } from '../../constants/theme';
import { useReminderPermission } from '../hooks/useReminderPermission';
import type { Schedule } from '../models/schedule';

/** A reminder that lacks the permission is shown as off. */
export function ReminderIcon({
  remind,
}: Pick<Schedule, 'remind'>): ReactElement {
  const { permission } = useReminderPermission();
  const isOn = remind && permission === 'granted';
  return (
    <View
      accessible
      role="img"
      aria-label={isOn ? 'Reminder on' : 'Reminder off'}
    >
      <Icon
        name={isOn ? 'bell' : 'bell-off-outline'}
        size={sizes.iconSmall}
        color={isOn ? metricColors.schedule.color : colors.secondaryText}
      />
    </View>
  );
}
