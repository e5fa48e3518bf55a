import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '../../src/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTrigger,
} from '../../src/services/notifications';

export interface TimedNotification extends LocalNotification {
  /** When it fires next, or when it fired. */
  fireAt: number;
}

interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the user answers when the permission prompt appears. */
  promptAnswer: 'granted' | 'denied';
  scheduled: TimedNotification[];
  /** Oldest first. */
  fired: TimedNotification[];
  openedSettings: ('notifications' | 'exactAlarms')[];
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<FakeNotificationState>;
  /** Fires everything that the clock has passed since the previous call. */
  fireDueNotifications(): void;
  /** Without a listener, the tap counts as the one that launches the app. */
  tapNotification(id: string): void;
}

function getNextFireTime(trigger: NotificationTrigger, after: number): number {
  if (trigger.type === 'date') {
    return trigger.fireAt;
  }
  const { hour: hours, minute: minutes } = trigger;
  for (let dayOffset = 0; ; dayOffset++) {
    const day = addDays(after, dayOffset);
    const time = set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
    const isFiringDay =
      trigger.type === 'daily' || trigger.weekday === day.getDay();
    if (isFiringDay && time.getTime() > after) {
      return time.getTime();
    }
  }
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    promptAnswer: 'granted',
    scheduled: [],
    fired: [],
    openedSettings: [],
  }));
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  function removeNotification(id: string): void {
    store.setState(({ scheduled }) => ({
      scheduled: scheduled.filter(notification => notification.id !== id),
    }));
  }

  /** Keeps `scheduled` in firing order. */
  function addNotification(
    notification: LocalNotification,
    after: number,
  ): void {
    const fireAt = getNextFireTime(notification.trigger, after);
    store.setState(({ scheduled }) => ({
      scheduled: [...scheduled, { ...notification, fireAt }].sort(
        (a, b) => a.fireAt - b.fireAt,
      ),
    }));
  }

  function fireNotification(notification: TimedNotification): void {
    removeNotification(notification.id);
    if (notification.trigger.type !== 'date') {
      addNotification(notification, notification.fireAt);
    }
    if (store.getState().permission === 'granted') {
      store.setState(({ fired }) => ({ fired: [...fired, notification] }));
    }
  }

  function fireDueNotifications(): void {
    let [next] = store.getState().scheduled;
    while (next && next.fireAt <= clock.now()) {
      fireNotification(next);
      [next] = store.getState().scheduled;
    }
  }

  async function recordOpenedSettings(
    page: FakeNotificationState['openedSettings'][number],
  ): Promise<void> {
    store.setState(({ openedSettings }) => ({
      openedSettings: [...openedSettings, page],
    }));
  }

  return {
    store,
    fireDueNotifications,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'undetermined') {
        store.setState({ permission: promptAnswer });
      }
      return store.getState().permission;
    },
    async scheduleNotification(notification) {
      fireDueNotifications();
      removeNotification(notification.id);
      addNotification(notification, clock.now());
    },
    async cancelNotification(id) {
      fireDueNotifications();
      removeNotification(id);
    },
    async listScheduledIds() {
      fireDueNotifications();
      return store.getState().scheduled.map(({ id }) => id);
    },
    tapNotification(id) {
      if (tapListener) {
        tapListener(id);
      } else {
        launchTapId = id;
      }
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchTapId !== null) {
        listener(launchTapId);
        launchTapId = null;
      }
      return () => {
        tapListener = null;
      };
    },
    openSettings: () => recordOpenedSettings('notifications'),
    hasExactAlarmSetting: false,
    openExactAlarmSetting: () => recordOpenedSettings('exactAlarms'),
  };
}
