import type { Cue, CueContext } from '../models/cue';
import type { Player, PlayerSnapshot } from '../models/player';
import { COMPLETION_ANNOUNCEMENT, getStepAnnouncement } from './announcements';
import { getStepDurationMs, getStepElapsedMs } from './playerTime';
import { getCurrentStep, isSetStep } from './stepQueries';

export const MAX_CUE_DELAY_MS = 1000;
const COUNTDOWN_NUMBERS = [3, 2, 1];
const SPEECH_MS_PER_CHARACTER = 70;

const START_BEEPS = {
  leadIn: 'countdown',
  work: 'work',
  rest: 'rest',
} as const;

const SWITCH_SIDES_CUE: Cue = {
  utterance: 'Switch sides',
  beep: 'switchSides',
  hapticPattern: 'impact',
};

const COMPLETION_CUE: Cue = {
  utterance: COMPLETION_ANNOUNCEMENT,
  beep: 'finish',
  hapticPattern: 'success',
};

interface ScheduledCue {
  cue: Cue;
  /** From the start of the step. */
  offsetMs: number;
}

function isSpeakingAt({ cue, offsetMs }: ScheduledCue, atMs: number): boolean {
  const speechMs = (cue.utterance?.length ?? 0) * SPEECH_MS_PER_CHARACTER;
  return offsetMs <= atMs && atMs < offsetMs + speechMs;
}

/** A number that would interrupt an announcement only beeps. */
function listCountdownCues(
  durationMs: number,
  announcements: ScheduledCue[],
): ScheduledCue[] {
  return COUNTDOWN_NUMBERS.flatMap<ScheduledCue>(number => {
    const offsetMs = durationMs - number * 1000;
    const isTaken = announcements.some(other => other.offsetMs === offsetMs);
    if (offsetMs < 0 || isTaken) {
      return [];
    }
    const isSilent = announcements.some(other => isSpeakingAt(other, offsetMs));
    const utterance = isSilent ? null : String(number);
    return {
      offsetMs,
      cue: { utterance, beep: 'countdown', hapticPattern: 'tick' },
    };
  });
}

/** The cues of the current step, in order. */
function listStepCues(player: Player, context: CueContext): ScheduledCue[] {
  const step = getCurrentStep(player);
  const durationMs = getStepDurationMs(player);
  const startCue: Cue = {
    utterance: getStepAnnouncement(player, context),
    beep: START_BEEPS[step.kind],
    hapticPattern: 'impact',
  };
  const cues = [{ offsetMs: 0, cue: startCue }];
  if (durationMs === null) {
    return cues;
  }
  if (isSetStep(step) && context.getExercise(step.exerciseId).isPerSide) {
    cues.push({ offsetMs: durationMs / 2, cue: SWITCH_SIDES_CUE });
  }
  return [...cues, ...listCountdownCues(durationMs, cues)].sort(
    (first, second) => first.offsetMs - second.offsetMs,
  );
}

/**
 * The latest cue that fell due between two snapshots of one session, unless it
 * is late. `previous` is null at the start.
 */
export function selectCue(
  previous: PlayerSnapshot | null,
  { player, now }: PlayerSnapshot,
  context: CueContext,
): Cue | null {
  if (player.endedAt !== null) {
    // Only a tap ends a paused workout, although `endedAt` is the pause's start.
    const isLate =
      player.pausedAt === null && now - player.endedAt >= MAX_CUE_DELAY_MS;
    const hasJustEnded = previous?.player.endedAt === null && !isLate;
    return hasJustEnded && player.results.length > 0 ? COMPLETION_CUE : null;
  }
  if (player.pausedAt !== null) {
    return null;
  }
  const elapsedMs = getStepElapsedMs(player, now);
  const wasStepRunning =
    previous?.player.transitionCount === player.transitionCount &&
    previous.player.pausedAt === null;
  const windowStartMs = Math.max(
    elapsedMs - MAX_CUE_DELAY_MS,
    wasStepRunning ? getStepElapsedMs(previous.player, previous.now) : -1,
  );
  const dueCue = listStepCues(player, context).findLast(
    ({ offsetMs }) => windowStartMs < offsetMs && offsetMs <= elapsedMs,
  );
  return dueCue?.cue ?? null;
}
