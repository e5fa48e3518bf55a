import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/appDriver';
import { launchLogs } from '../support/logsDriver';
import { createTestServices } from '../support/testServices';

const HISTORY = {
  '2026-06-01T18:00': 50,
  '2026-11-02T18:00': 60,
  '2026-12-01T18:00': 65,
};

const getChart = () => screen.getByRole('img', { name: /chart/ });

async function openRecordsTab(history = HISTORY, services = undefined) {
  await launchLogs(history, services);
  await pressControl('radio', 'PRs');
}

async function openChart(services = undefined) {
  await openRecordsTab(HISTORY, services);
  await pressButton('Track Barbell bench press');
  await pressButton(/Barbell bench press/);
}

async function trackPlankTime() {
  await pressButton('Track an exercise');
  await enterText('Search exercises', 'plank');
  await pressButton('Plank');
  await pressButton('Best time');
}

describe('the PR tab', () => {
  test('lists a suggested exercise with its best once it is tracked', async () => {
    await openRecordsTab();
    await pressButton('Track Barbell bench press');
    expect(
      screen.getByRole('button', { name: /Barbell bench press/ }),
    ).toHaveTextContent(/Best weight 1 Dec 2026.*65 kg/);
  });

  test('tracks an exercise that has no logs, whose chart says what to do', async () => {
    await openRecordsTab({});
    await trackPlankTime();
    await pressButton(/Plank/);
    expect(
      screen.getByText(
        'Log a timed set without a distance to start this chart.',
      ),
    ).toBeOnTheScreen();
  });

  test('drops an exercise that is untracked on its chart', async () => {
    await openChart();
    await pressControl('switch', 'Track weight in PRs');
    await pressButton('Back');
    expect(screen.getByText('No tracked exercises')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('opens from a flagged record', async () => {
    await launchLogs(HISTORY);
    await pressButton(/Tue 1 Dec/);
    await pressButton(/Was 60 kg/);
    expect(getChart()).toHaveAccessibleName(/^Best weight chart/);
  });

  test('has a text summary of the last three months', async () => {
    await openChart();
    expect(getChart()).toHaveAccessibleName(
      'Best weight chart, 2 points, rising from 60 kg on 2 Nov 2026 to 65 kg on 1 Dec 2026. Best: 65 kg on 1 Dec 2026. 2 personal records.',
    );
  });

  test('spans the whole history on All', async () => {
    await openChart();
    await pressControl('radio', 'All');
    expect(screen.getByText('+15 kg in 6 months')).toBeOnTheScreen();
  });

  test('says when a period has no results', async () => {
    await openChart();
    await pressControl('radio', '1M');
    expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
  });

  test('switches to another metric', async () => {
    await openChart();
    await pressControl('radio', 'Reps');
    expect(getChart()).toHaveAccessibleName(
      /^Best reps chart, 2 points, level from 5 reps/,
    );
  });

  test('shows the value of a touched point', async () => {
    await openChart();
    fireEvent(getChart(), 'responderGrant', {
      nativeEvent: { locationX: 20, locationY: 100 },
    });
    expect(screen.getByText('60 kg · Mon 2 Nov 2026')).toBeOnTheScreen();
  });

  test('uses the user’s units', async () => {
    await openChart(
      createTestServices({
        locale: { measurementSystem: 'us', firstWeekday: 0 },
      }),
    );
    expect(getChart()).toHaveAccessibleName(/from 132.28 lb .* to 143.3 lb/);
  });

  test('opens the session of a listed record', async () => {
    await openChart();
    await pressButton(/2 Nov 2026/);
    expect(screen.getByText('Was 50 kg')).toBeOnTheScreen();
  });
});
