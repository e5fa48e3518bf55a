import { screen } from '@testing-library/react-native';
import {
  enterText,
  pickFromWheels,
  pressButton,
  pressControl,
} from '../support/appDriver';
import {
  getPendingNotifications,
  getSavedSchedules,
  launchCalendar,
  launchScheduleEditor,
} from '../support/calendarDriver';
import { FRIDAY, MONDAY } from '../support/scheduleBuilders';
import { createTestServices } from '../support/testServices';

async function launchSavedSchedule() {
  const services = await launchCalendar({ schedules: [{ repeat: 'daily' }] });
  await pressButton('Edit schedule of Leg day at 19:00');
  return services;
}

test('a schedule is saved with the value of every field', async () => {
  const services = await launchScheduleEditor();

  await pickFromWheels(/Start date/, { Day: '15' });
  await pickFromWheels(/^Time/, { Hour: '07', Minute: '30' });
  await pressControl('radio', 'Weekly');
  await pressControl('checkbox', 'Monday');
  await pressControl('switch', /Reminder/);
  await pressButton('Save');

  expect(await getSavedSchedules(services)).toMatchObject([
    {
      startDate: '2027-01-15',
      timeOfDay: '07:30',
      repeat: 'weekly',
      weekdays: [MONDAY, FRIDAY],
      remind: false,
    },
  ]);
});

test('a schedule created from the calendar marks its day', async () => {
  await launchCalendar();
  await pressButton('Wednesday 20 January');

  await pressButton('New schedule');
  await pressButton(/Tap to choose one/);
  await pressButton(/Leg day/);
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Wednesday 20 January, scheduled'),
  ).toBeOnTheScreen();
});

test('a workout created from the picker becomes the schedule’s workout', async () => {
  const services = await launchScheduleEditor();
  await pressButton(/^Leg day/);

  await pressButton('New workout');
  await enterText('Workout name', 'Core');
  await pressButton('Add exercise');
  await enterText('Search exercises', 'plank');
  await pressControl('checkbox', 'Plank');
  await pressButton('Add 1 exercise');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Core/ });
  await pressButton('Save');

  expect(getPendingNotifications(services)).toMatchObject([{ title: 'Core' }]);
});

test('a weekly schedule without a weekday is refused', async () => {
  const services = await launchScheduleEditor();

  await pressControl('radio', 'Weekly');
  await pressControl('checkbox', 'Friday');
  await pressButton('Save');

  expect(screen.getAllByText('Choose at least one day')[0]).toBeOnTheScreen();
  expect(await getSavedSchedules(services)).toEqual([]);
});

test('the workout’s other schedules open for editing', async () => {
  await launchScheduleEditor({
    schedules: [{ repeat: 'weekly', weekdays: [MONDAY] }],
  });

  await pressButton(/Every Monday/);

  expect(await screen.findByRole('checkbox', { name: 'Monday' })).toBeChecked();
});

test('an edit moves the reminder', async () => {
  const services = await launchSavedSchedule();

  await pickFromWheels(/^Time/, { Hour: '06' });
  await pressButton('Save');

  expect(getPendingNotifications(services)).toMatchObject([
    { trigger: { type: 'daily', hour: 6, minute: 0 } },
  ]);
});

test('Delete removes the schedule and its reminder', async () => {
  const services = await launchSavedSchedule();

  await pressButton('Delete schedule');
  await pressButton('Delete');

  expect(await getSavedSchedules(services)).toEqual([]);
  expect(getPendingNotifications(services)).toEqual([]);
});

test('Back asks before it discards a change', async () => {
  await launchScheduleEditor();

  await pressControl('radio', 'Daily');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a phone with an exact-alarm setting gets a link to it', async () => {
  const services = createTestServices();
  services.notifications.hasExactAlarmSetting = true;
  await launchScheduleEditor({ services });

  await pressControl('link', /Alarms & reminders/);

  expect(services.notifications.store.getState().openedSettings).toEqual([
    'exactAlarms',
  ]);
});
