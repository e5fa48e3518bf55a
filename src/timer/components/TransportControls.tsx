import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import type { PlayerAction } from '../models/player';

const BUTTON_SIZES = {
  large: { center: 88, side: 70 },
  small: { center: 52, side: 48 },
};

interface TransportControlsProps {
  isPaused: boolean;
  /** Keeps the buttons smaller than Done. */
  isSecondary: boolean;
  onAction: (action: PlayerAction) => Promise<void>;
}

export function TransportControls({
  isPaused,
  isSecondary,
  onAction,
}: TransportControlsProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  const { center, side } =
    BUTTON_SIZES[isWindowShort || isSecondary ? 'small' : 'large'];
  return (
    <View style={styles.row}>
      <IconButton
        label="Back"
        icon="skip-previous"
        variant="control"
        size={side}
        onPress={() => onAction({ type: 'back' })}
      />
      <IconButton
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'accent' : 'control'}
        size={center}
        onPress={() => onAction({ type: isPaused ? 'resume' : 'pause' })}
      />
      <IconButton
        label="Skip"
        icon="skip-next"
        variant="control"
        size={side}
        onPress={() => onAction({ type: 'skip' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
