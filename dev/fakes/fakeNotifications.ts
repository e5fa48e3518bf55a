import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '../../src/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications';

interface FakeNotificationState {
  permission: NotificationPermission;
  scheduled: LocalNotification[];
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<FakeNotificationState>;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    scheduled: [],
  }));
  const listScheduledExcept = (id: string): LocalNotification[] =>
    store.getState().scheduled.filter(notification => notification.id !== id);

  return {
    store,
    getPermission: async () => store.getState().permission,
    requestPermission: async () => store.getState().permission,
    async scheduleNotification(notification) {
      store.setState({
        scheduled: [...listScheduledExcept(notification.id), notification],
      });
    },
    async cancelNotification(id) {
      store.setState({ scheduled: listScheduledExcept(id) });
    },
    listScheduledIds: async () =>
      store
        .getState()
        .scheduled.filter(({ trigger }) => trigger.fireAt > clock.now())
        .map(({ id }) => id),
  };
}
