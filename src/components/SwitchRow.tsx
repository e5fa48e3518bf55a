import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { accent, colors } from '../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.control, true: accent.color }}
            thumbColor={colors.text}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
