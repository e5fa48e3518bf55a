import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type {
  LocalNotification,
  Notifications,
} from '../../services/notifications';
import type { CueContext } from '../models/cue';
import type { Player } from '../models/player';
import {
  listBackupNotifications,
  NOTIFICATION_ID_PREFIX,
} from '../utils/backupNotifications';
import { reportDeviceError } from './reportDeviceError';

/** Cancels every notification of the timer except `keptIds`. */
export async function cancelBackupNotifications(
  notifications: Notifications,
  keptIds: readonly string[] = [],
): Promise<void> {
  for (const id of await notifications.listScheduledIds()) {
    if (id.startsWith(NOTIFICATION_ID_PREFIX) && !keptIds.includes(id)) {
      await notifications.cancelNotification(id);
    }
  }
}

/** Returns a function that leaves exactly `expected` scheduled, in call order. */
function createScheduler(
  notifications: Notifications,
): (expected: LocalNotification[]) => void {
  const mutex = new Mutex();
  let scheduled: LocalNotification[] = [];

  const isMissing = ({ id, body }: LocalNotification): boolean =>
    !scheduled.some(other => other.id === id && other.body === body);

  async function replaceNotifications(
    expected: LocalNotification[],
  ): Promise<void> {
    const expectedIds = expected.map(({ id }) => id);
    scheduled = scheduled.filter(({ id }) => expectedIds.includes(id));
    await cancelBackupNotifications(notifications, expectedIds);
    if ((await notifications.getPermission()) === 'granted') {
      for (const notification of expected.filter(isMissing)) {
        await notifications.scheduleNotification(notification);
      }
      scheduled = expected;
    }
  }

  return expected => {
    mutex
      .runExclusive(() => replaceNotifications(expected))
      .catch(reportDeviceError);
  };
}

export function useBackupNotifications(
  player: Player,
  { getExercise, units }: CueContext,
): void {
  const { notifications } = useServices();
  const [scheduleNotifications] = useState(() =>
    createScheduler(notifications),
  );

  useEffect(() => {
    scheduleNotifications(
      listBackupNotifications(player, { getExercise, units }),
    );
  }, [getExercise, player, scheduleNotifications, units]);

  useEffect(() => () => scheduleNotifications([]), [scheduleNotifications]);
}
