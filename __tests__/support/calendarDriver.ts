import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listSchedules } from '../../src/calendar/repositories/scheduleRepository';
import {
  flushUpdates,
  getDatabase,
  launchApp,
  openTab,
  pressButton,
} from './appDriver';
import { logSession } from './logBuilders';
import { saveScheduledWorkout } from './scheduleBuilders';
import { createTestServices } from './testServices';

/** Launches with the workout "Leg day", its `schedules`, and "Push day" sessions. */
export async function launchWithSchedules({
  schedules = [],
  sessionStarts = [],
  notificationState = {},
  services = createTestServices(),
} = {}) {
  services.notifications.store.setState(notificationState);
  return launchApp({
    services,
    async seed(transaction) {
      await saveScheduledWorkout(transaction, schedules);
      for (const start of sessionStarts) {
        await logSession(transaction, start, [{ reps: 5 }]);
      }
    },
  });
}

export async function launchCalendar(options = {}) {
  const services = await launchWithSchedules(options);
  await openTab('Calendar');
  return services;
}

/** Opens a new schedule for "Leg day". */
export async function launchScheduleEditor(options = {}) {
  const services = await launchWithSchedules(options);
  await pressButton('Options for Leg day');
  await pressButton('Schedule');
  return services;
}

export async function enterForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
  await flushUpdates();
}

export async function getSavedSchedules(services) {
  return listSchedules(await getDatabase(services));
}

export function getPendingNotifications(services) {
  return services.notifications.store.getState().scheduled;
}
