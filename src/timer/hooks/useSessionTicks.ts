import { useEffect, useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import type { BackgroundLoop } from '../../services/audio';
import type { ActiveSession } from '../models/activeSession';
import { TICK_INTERVAL_MS } from '../models/player';
import { isPlayerRunning } from '../utils/playerTime';
import { reportDeviceError } from './reportDeviceError';
import { useSessionActions } from './useSessionStore';

/** Ticks from an interval and, with the screen locked, from the audio loop. */
export function useSessionTicks(
  { player, workoutName }: ActiveSession,
  isMuted: boolean,
): void {
  const { audio } = useServices();
  const { handleTick, dispatchAction } = useSessionActions();
  const loopRef = useRef<BackgroundLoop>(null);
  const isRunning = isPlayerRunning(player);

  useForegroundEffect(handleTick);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [handleTick, isRunning]);

  useEffect(() => {
    const loop = audio.createBackgroundLoop({
      title: workoutName,
      tickIntervalMs: TICK_INTERVAL_MS,
      onTick: handleTick,
      onSystemChange: isPlaying =>
        dispatchAction({ type: isPlaying ? 'resume' : 'pause' }),
    });
    loopRef.current = loop;
    return () => loop.release();
  }, [audio, dispatchAction, handleTick, workoutName]);

  // The App Store allows background audio only while there is something to hear.
  const isAudible = isRunning && !isMuted;
  useEffect(() => {
    if (isAudible) {
      loopRef.current?.play().catch(reportDeviceError);
    } else {
      loopRef.current?.pause();
    }
  }, [isAudible]);
}
