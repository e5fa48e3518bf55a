/**
 * @jest-environment ./__tests__/support/timeZoneEnvironment.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { screen } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../support/appDriver';
import {
  enterForeground,
  launchCalendar,
  launchWithSchedules,
} from '../support/calendarDriver';
import { MONDAY, SUNDAY } from '../support/scheduleBuilders';
import { createTestServices } from '../support/testServices';

function listDayLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(day => day.props.accessibilityLabel);
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

beforeEach(() => setTimeZone('Europe/London'));

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s',
  timeZone => {
    test('each day’s label names its markers', async () => {
      setTimeZone(timeZone);

      await launchCalendar({
        sessionStarts: ['2027-01-01T00:55', '2027-01-08T07:00'],
        schedules: [{ startDate: '2027-01-08' }, { startDate: '2027-01-31' }],
      });

      expect(listDayLabels(/January, /)).toEqual([
        'Friday 1 January, trained',
        'Friday 8 January, today, trained, scheduled',
        'Sunday 31 January, scheduled',
      ]);
    });
  },
);

test.each([
  [MONDAY, 'MTWTFSS'],
  [SUNDAY, 'SMTWTFS'],
])(
  'with first weekday %i, the columns are %s',
  async (firstWeekday, expected) => {
    const locale = { measurementSystem: 'metric', firstWeekday };
    await launchCalendar({ services: createTestServices({ locale }) });

    const initials = screen.getAllByText(/^[MTWFS]$/, {
      includeHiddenElements: true,
    });

    expect(initials.map(text => text.props.children).join('')).toBe(expected);
  },
);

describe('the counters', () => {
  test('show a dash for skipped days before any log', async () => {
    await launchCalendar();

    expect(screen.getByLabelText('Skipped: —')).toBeOnTheScreen();
  });

  test('count two sessions on one day as one trained day', async () => {
    await launchCalendar({
      sessionStarts: ['2027-01-06T07:00', '2027-01-06T18:00'],
    });

    expect(screen.getByLabelText('Trained: 1 day')).toBeOnTheScreen();
  });

  test('follow the visible month', async () => {
    await launchCalendar({ sessionStarts: ['2026-12-29T18:00'] });

    await pressButton('Previous month');

    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 2 days')).toBeOnTheScreen();
  });
});

describe('today', () => {
  test('is selected by Today from another month', async () => {
    await launchCalendar();
    await pressButton('Next month');
    await pressButton('Sunday 14 February');

    await pressButton('Today');

    expect(screen.getByLabelText('Friday 8 January, today')).toBeSelected();
  });

  test('moves at midnight', async () => {
    const { clock } = await launchCalendar();

    clock.setTime(new Date('2027-01-09T00:00'));
    await flushUpdates(60_000);

    expect(screen.getByLabelText('Saturday 9 January, today')).toBeSelected();
  });

  test('moves when the app returns to the foreground', async () => {
    const { clock } = await launchCalendar();

    clock.setTime(new Date('2027-02-02T08:00'));
    await enterForeground();

    expect(screen.getByLabelText('Tuesday 2 February, today')).toBeSelected();
  });
});

describe('a selected day', () => {
  test('opens its session', async () => {
    await launchCalendar({ sessionStarts: ['2027-01-04T07:00'] });

    await pressButton('Monday 4 January, trained');
    await pressButton(/Push day/);

    expect(await screen.findByText('Barbell bench press')).toBeOnTheScreen();
  });

  test('starts its scheduled workout', async () => {
    await launchCalendar({ schedules: [{ startDate: '2027-01-11' }] });

    await pressButton('Monday 11 January, scheduled');
    await pressButton('Start Leg day');

    expect(await screen.findByText('Get ready')).toBeOnTheScreen();
  });

  test('in the past offers only to log a workout on that day', async () => {
    await launchCalendar();

    await pressButton('Monday 4 January');
    expect(queryButton('Schedule a workout')).toBeNull();
    await pressButton('Log a workout');

    expect(await screen.findByText('Mon 4 Jan 2027')).toBeOnTheScreen();
  });

  test('in the future offers only to schedule a workout on that day', async () => {
    await launchCalendar();

    await pressButton('Wednesday 20 January');
    expect(queryButton('Log a workout')).toBeNull();
    await pressButton('Schedule a workout');

    expect(await screen.findByText('Wed 20 Jan 2027')).toBeOnTheScreen();
  });
});

describe('a workout’s card', () => {
  const schedules = [
    { repeat: 'weekly', weekdays: [MONDAY], timeOfDay: '12:30' },
    { startDate: '2027-01-08', timeOfDay: '19:00' },
  ];

  test('shows the next of its schedules', async () => {
    await launchWithSchedules({ schedules });

    expect(await screen.findByText('Today, 19:00')).toBeOnTheScreen();
  });

  test('shows the following one after that has passed', async () => {
    const { clock } = await launchWithSchedules({ schedules });
    await screen.findByText('Today, 19:00');

    clock.setTime(new Date('2027-01-08T19:00'));
    await flushUpdates(60_000);

    expect(screen.getByText('Mon, 12:30')).toBeOnTheScreen();
  });
});
