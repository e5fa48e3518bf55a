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

/** Leaves `expected` as the only scheduled notifications of the timer. */
export async function replaceBackupNotifications(
  notifications: Notifications,
  expected: readonly LocalNotification[],
): Promise<void> {
  for (const id of await notifications.listScheduledIds()) {
    const isExpected = expected.some(notification => notification.id === id);
    if (id.startsWith(NOTIFICATION_ID_PREFIX) && !isExpected) {
      await notifications.cancelNotification(id);
    }
  }
  if ((await notifications.getPermission()) === 'granted') {
    for (const notification of expected) {
      await notifications.scheduleNotification(notification);
    }
  }
}

export function useBackupNotifications(
  player: Player,
  { getExercise, units }: CueContext,
): void {
  const { notifications } = useServices();
  const [scheduleInOrder] = useState(() => {
    const mutex = new Mutex();
    return (expected: LocalNotification[]): void => {
      mutex
        .runExclusive(() => replaceBackupNotifications(notifications, expected))
        .catch(reportDeviceError);
    };
  });

  useEffect(() => {
    scheduleInOrder(listBackupNotifications(player, { getExercise, units }));
  }, [getExercise, player, scheduleInOrder, units]);

  useEffect(() => () => scheduleInOrder([]), [scheduleInOrder]);
}
