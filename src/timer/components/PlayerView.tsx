import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { metricColors } from '../../constants/theme';
import { useSettings } from '../../settings/hooks/useSettings';
import { useBackupNotifications } from '../hooks/useBackupNotifications';
import { useCues } from '../hooks/useCues';
import { usePlayerMenu } from '../hooks/usePlayerMenu';
import { useSessionTicks } from '../hooks/useSessionTicks';
import { useWakeLock } from '../hooks/useWakeLock';
import type { ActiveSession } from '../models/activeSession';
import { getRoundLabel } from '../utils/stepLabels';
import { getCurrentStep } from '../utils/stepQueries';
import { ControlPanel } from './ControlPanel';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { PlayerProps } from './playerProps';
import { SavingState } from './SavingState';
import { SegmentBar } from './SegmentBar';
import { StepDisplay } from './StepDisplay';

interface PlayerViewProps extends Pick<PlayerProps, 'getExercise'> {
  session: ActiveSession;
  onEnd: () => unknown;
}

/** Runs the session for as long as it is mounted. */
export function PlayerView({
  session,
  getExercise,
  onEnd,
}: PlayerViewProps): ReactElement {
  const { player } = session;
  const [isMuted, setIsMuted] = useState(false);
  const cueContext = { getExercise, units: useSettings() };
  const showMenu = usePlayerMenu(player, getExercise);
  useSessionTicks(session, isMuted);
  useCues(cueContext, isMuted);
  useBackupNotifications(player, cueContext);
  useWakeLock();

  const endButton = (
    <Button label="End" variant="destructive" isCompact onPress={onEnd} />
  );
  if (player.endedAt !== null) {
    return (
      <Screen title={session.workoutName} leading={endButton}>
        <SavingState />
      </Screen>
    );
  }
  const isResting = getCurrentStep(player).kind === 'rest';
  return (
    <Screen
      title={getRoundLabel(player)}
      backgroundColor={isResting ? metricColors.rest.tint : undefined}
      leading={endButton}
      actions={
        <>
          <IconButton
            label={isMuted ? 'Unmute' : 'Mute'}
            icon={isMuted ? 'volume-off' : 'volume-high'}
            onPress={() => setIsMuted(!isMuted)}
          />
          <IconButton
            label="Adjust workout"
            icon="dots-horizontal"
            onPress={showMenu}
          />
        </>
      }
    >
      <SegmentBar player={player} />
      <StepDisplay player={player} getExercise={getExercise} />
      <DoubleTapGuard transitionCount={player.transitionCount}>
        <ControlPanel player={player} getExercise={getExercise} />
      </DoubleTapGuard>
    </Screen>
  );
}
