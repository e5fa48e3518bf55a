import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../settings/hooks/useSettings';
import type { CueContext } from '../models/cue';
import type { PlayerSnapshot } from '../models/player';
import { selectCue } from '../utils/selectCue';
import { reportDeviceError } from './reportDeviceError';
import type { SessionState } from './sessionStore';
import { useSessionState, useSessionStore } from './useSessionStore';

/** Passes each cue to speech, audio and haptics, without rendering. */
export function useCues(context: CueContext, isMuted: boolean): void {
  const { audio, haptics, speech } = useServices();
  const { voice } = useSettings();
  const store = useSessionStore();
  const isPaused = useSessionState(({ session }) =>
    Boolean(session && session.player.pausedAt !== null),
  );

  const playDueCue = useEffectEvent(
    (previous: PlayerSnapshot | null, current: PlayerSnapshot) => {
      const cue = selectCue(previous, current, context);
      if (!cue) {
        return;
      }
      haptics.playPattern(cue.hapticPattern);
      if (isMuted) {
        return;
      }
      audio.playBeep(cue.beep).catch(reportDeviceError);
      if (voice && cue.utterance !== null) {
        speech.speakText(cue.utterance).catch(reportDeviceError);
      }
    },
  );

  useEffect(() => {
    let previous: PlayerSnapshot | null = null;
    function handleStateChange({ session, now }: SessionState): void {
      if (session) {
        const current = { player: session.player, now };
        playDueCue(previous, current);
        previous = current;
      }
    }
    handleStateChange(store.getState());
    return store.subscribe(handleStateChange);
  }, [store]);

  useEffect(() => {
    if (isPaused || isMuted) {
      speech.stopSpeaking().catch(reportDeviceError);
    }
  }, [isMuted, isPaused, speech]);
}
