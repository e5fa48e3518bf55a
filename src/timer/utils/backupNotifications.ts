import type { LocalNotification } from '../../services/notifications';
import type { CueContext } from '../models/cue';
import type { Player } from '../models/player';
import { COMPLETION_ANNOUNCEMENT, describeSet } from './announcements';
import { getStepDeadline } from './playerTime';
import { MAX_CUE_DELAY_MS } from './selectCue';
import { findPendingSet, getCurrentStep } from './stepQueries';
import { advancePlayer } from './stepTransitions';

export const NOTIFICATION_ID_PREFIX = 'timer:';
const MAX_NOTIFICATION_COUNT = 10;

/** Leaves a running app the time to play the cue and cancel its notification. */
const NOTIFICATION_DELAY_MS = 2 * MAX_CUE_DELAY_MS;

function getNotificationText(
  player: Player,
  context: CueContext,
): Pick<LocalNotification, 'title' | 'body'> {
  if (player.endedAt !== null) {
    return { title: COMPLETION_ANNOUNCEMENT, body: 'Tap to see your summary' };
  }
  const set = findPendingSet(player);
  if (!set) {
    return { title: 'Rest', body: 'That was the last set' };
  }
  return set === getCurrentStep(player)
    ? { title: 'Go', body: describeSet(set, context) }
    : { title: 'Rest', body: `Next: ${describeSet(set, context)}` };
}

/** One notification for each of the next transitions that need no tap. */
export function listBackupNotifications(
  player: Player,
  context: CueContext,
): LocalNotification[] {
  const notifications: LocalNotification[] = [];
  // Results do not affect timing, and each transition would copy them.
  let futurePlayer: Player = { ...player, results: [] };
  let deadline = getStepDeadline(futurePlayer);
  while (deadline !== null && notifications.length < MAX_NOTIFICATION_COUNT) {
    futurePlayer = advancePlayer(futurePlayer, deadline);
    notifications.push({
      id: `${NOTIFICATION_ID_PREFIX}${deadline}`,
      channel: 'timer',
      ...getNotificationText(futurePlayer, context),
      trigger: { type: 'date', fireAt: deadline + NOTIFICATION_DELAY_MS },
    });
    deadline = getStepDeadline(futurePlayer);
  }
  return notifications;
}
