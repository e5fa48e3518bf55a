import { screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  launchApp,
  pressButton,
} from '../support/appDriver';
import {
  enterForeground,
  getPendingNotifications,
  getSavedSchedules,
  launchCalendar,
  launchScheduleEditor,
  launchWithSchedules,
} from '../support/calendarDriver';
import { advanceTime, pressStepButton } from '../support/playerDriver';

const DAILY_SCHEDULES = [{ repeat: 'daily' }];
const PERMISSION_MESSAGE = /^Reminders are off because/;

async function changePermissionInSettings(services, permission) {
  services.notifications.store.setState({ permission });
  await enterForeground();
}

describe('a stored schedule’s reminder', () => {
  let services;
  let reminder;

  beforeEach(async () => {
    services = await launchWithSchedules({ schedules: DAILY_SCHEDULES });
    await screen.findByText('Today, 19:00');
    [reminder] = getPendingNotifications(services);
  });

  test('is scheduled on launch', () => {
    expect(reminder).toMatchObject({
      title: 'Leg day',
      trigger: { type: 'daily', hour: 19, minute: 0 },
    });
  });

  test('is restored on foreground', async () => {
    await services.notifications.cancelNotification(reminder.id);

    await enterForeground();

    expect(getPendingNotifications(services)).toEqual([reminder]);
  });

  test('follows a rename of the workout', async () => {
    await pressButton('Leg day');
    await enterText('Workout name', 'Squats');
    await pressButton('Save');

    expect(getPendingNotifications(services)).toMatchObject([
      { title: 'Squats' },
    ]);
  });

  test('is cancelled when the workout is deleted', async () => {
    await pressButton('Options for Leg day');
    await pressButton('Delete');
    await pressButton('Delete');
    await screen.findByText('No workouts yet');

    expect(getPendingNotifications(services)).toEqual([]);
  });

  test('opens the workout when tapped', async () => {
    services.notifications.tapNotification(reminder.id);
    await flushUpdates();

    expect(await screen.findByLabelText('Workout name')).toHaveDisplayValue(
      'Leg day',
    );
  });

  test('leaves the player on screen when tapped during a session', async () => {
    await pressButton('Start Leg day');

    services.notifications.tapNotification(reminder.id);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('closes the picker of the workout’s open editor when tapped', async () => {
    await pressButton('Leg day');
    await pressButton('Add exercise');

    services.notifications.tapNotification(reminder.id);
    await flushUpdates();
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Start Leg day' }),
    ).toBeOnTheScreen();
  });

  test('returns to the form that it interrupted once the summary closes', async () => {
    await pressButton('New workout');
    await enterText('Workout name', 'Arms');
    services.notifications.tapNotification(reminder.id);
    await flushUpdates();
    await pressButton('Start');
    await advanceTime(services, 5);
    await pressStepButton('Done');

    await pressButton('Close');

    expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Arms');
  });

  test('opens the workout when its tap launches the app', async () => {
    screen.unmount();

    services.notifications.tapNotification(reminder.id);
    await launchApp({ services });

    expect(await screen.findByLabelText('Workout name')).toHaveDisplayValue(
      'Leg day',
    );
  });
});

test('saving the first reminder asks for the permission and schedules it', async () => {
  const services = await launchScheduleEditor({
    notificationState: { permission: 'undetermined', promptAnswer: 'granted' },
  });

  await pressButton('Save');

  expect(getPendingNotifications(services)).toMatchObject([
    { title: 'Leg day' },
  ]);
});

describe('when the prompt is refused', () => {
  let services;

  beforeEach(async () => {
    services = await launchScheduleEditor({
      notificationState: { permission: 'undetermined', promptAnswer: 'denied' },
    });
    await pressButton('Save');
  });

  test('the schedule is saved with its reminder off', async () => {
    expect(await getSavedSchedules(services)).toMatchObject([
      { remind: false },
    ]);
  });

  test('saving again after a visit to Settings turns the reminder on', async () => {
    await pressButton('Open Settings');
    await changePermissionInSettings(services, 'granted');
    await pressButton('Save');

    expect(await getSavedSchedules(services)).toMatchObject([{ remind: true }]);
  });
});

describe('with the permission denied, the editor', () => {
  let services;

  beforeEach(async () => {
    services = await launchScheduleEditor({
      notificationState: { permission: 'denied' },
    });
  });

  test('shows the reminder as off', () => {
    expect(screen.getByRole('switch', { name: /Reminder/ })).not.toBeChecked();
  });

  test('saves the schedule with its reminder off', async () => {
    await pressButton('Save');

    expect(await getSavedSchedules(services)).toMatchObject([
      { remind: false },
    ]);
  });

  test('says that the saved schedule has no reminder', async () => {
    await pressButton('Save');

    expect(
      screen.getByText('Schedule saved without a reminder'),
    ).toBeOnTheScreen();
  });

  test('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(services.notifications.store.getState().openedSettings).toEqual([
      'notifications',
    ]);
  });
});

test('the calendar shows a permission that is revoked in Settings', async () => {
  const services = await launchCalendar({ schedules: DAILY_SCHEDULES });

  await changePermissionInSettings(services, 'denied');

  expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reminder off')).toBeOnTheScreen();
});

test('reminders resume when the permission is granted again', async () => {
  const services = await launchCalendar({
    schedules: DAILY_SCHEDULES,
    notificationState: { permission: 'denied' },
  });

  await changePermissionInSettings(services, 'granted');

  expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();
  expect(getPendingNotifications(services)).toHaveLength(1);
});
