import type { Player } from '../models/player';

/** Constant while `player` is paused and after it has ended. */
export function getPlayerTime(player: Player, now: number): number {
  return (
    player.endedAt ?? player.pausedAt ?? Math.max(now, player.stepStartedAt)
  );
}

export function isPlayerRunning({ pausedAt, endedAt }: Player): boolean {
  return pausedAt === null && endedAt === null;
}

/** Null if the current step waits for Done. */
export function getStepDurationMs(player: Player): number | null {
  const step = player.steps[player.stepIndex];
  const durationSec =
    step.kind === 'work'
      ? step.target.timeSec
      : step.durationSec + player.extraRestSec;
  return durationSec === null ? null : durationSec * 1000;
}

/** When the current step ends by itself; null if it does not. */
export function getStepDeadline(player: Player): number | null {
  const durationMs = getStepDurationMs(player);
  return durationMs !== null && isPlayerRunning(player)
    ? player.stepStartedAt + durationMs
    : null;
}

export function getStepElapsedMs(player: Player, now: number): number {
  return getPlayerTime(player, now) - player.stepStartedAt;
}

/** The seconds left of a timed step, or the seconds spent on any other. */
export function getStepClockSec(player: Player, now: number): number {
  const durationMs = getStepDurationMs(player);
  const elapsedMs = getStepElapsedMs(player, now);
  return durationMs === null
    ? Math.floor(elapsedMs / 1000)
    : Math.ceil((durationMs - elapsedMs) / 1000);
}

/** From 1 to 0. Stays at 1 if the step waits for Done. */
export function getRemainingFraction(player: Player, now: number): number {
  const durationMs = getStepDurationMs(player) ?? Infinity;
  return 1 - getStepElapsedMs(player, now) / durationMs;
}

export function getActiveDurationSec(player: Player, now: number): number {
  const totalMs = getPlayerTime(player, now) - player.startedAt;
  return Math.floor((totalMs - player.pausedDurationMs) / 1000);
}
