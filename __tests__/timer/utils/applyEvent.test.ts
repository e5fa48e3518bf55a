import {
  getActiveDurationSec,
  getStepClockSec,
} from '../../../src/timer/utils/playerTime';
import { buildSingle } from '../../support/builders';
import {
  CIRCUIT,
  listRemainingSteps,
  PLANK,
  runPlayer,
  TWO_PLANKS,
  TWO_SQUATS,
} from '../../support/playerFixtures';

describe('time', () => {
  test('a workout begins with a lead-in of 5 s', () => {
    const { player } = runPlayer([PLANK]);

    expect(listRemainingSteps(player)).toEqual(['leadIn 5', 'Plank 1/1']);
  });

  test('a timed set counts down', () => {
    const { player, now } = runPlayer([PLANK], [5, 3.25]);

    expect(getStepClockSec(player, now)).toBe(27);
  });

  test('a set of reps counts up', () => {
    const { player, now } = runPlayer([TWO_SQUATS], [5, 600]);

    expect(getStepClockSec(player, now)).toBe(600);
  });

  test('catching up stops at the first step that needs Done', () => {
    const { player } = runPlayer([CIRCUIT], [3600]);

    expect(listRemainingSteps(player)[0]).toBe('Push-up 1/2');
  });

  test('a workout that ended during a suspension keeps its true times', () => {
    const { player, sets } = runPlayer([TWO_PLANKS], [3600]);

    expect(sets.map(set => set.completedAt)).toEqual([35_000, 75_000]);
    expect(player.endedAt).toBe(85_000);
  });

  test('a pause holds the countdown', () => {
    const { player, now } = runPlayer([PLANK], [15, 'pause', 600, 'resume', 1]);

    expect(getStepClockSec(player, now)).toBe(19);
  });

  test('a pause does not count toward the duration', () => {
    const { player, now } = runPlayer(
      [PLANK],
      [15, 'pause', 600, 'resume', 60],
    );

    expect(getActiveDurationSec(player, now)).toBe(35);
  });

  test('extending a rest adds 15 s', () => {
    const { player, now } = runPlayer([TWO_PLANKS], [37, 'extendRest']);

    expect(getStepClockSec(player, now)).toBe(23);
  });

  test('extending a rest leaves later rests alone', () => {
    const { player } = runPlayer([TWO_PLANKS], [37, 'extendRest', 600]);

    expect(player.endedAt).toBe(100_000);
  });
});

describe('Done', () => {
  test('logs a set of reps without a time', () => {
    const { sets } = runPlayer([TWO_SQUATS], [5, 40, 'done']);

    expect(sets).toMatchObject([{ reps: 12, weight: 60, timeSec: null }]);
  });

  test('logs a distance with the time that it took', () => {
    const row = buildSingle('rowing-machine', [{ distance: 0.5 }]);

    const { sets } = runPlayer([row], [5, 112, 'done']);

    expect(sets).toMatchObject([{ distance: 0.5, timeSec: 112 }]);
  });

  test('is ignored during a rest', () => {
    const { player } = runPlayer([TWO_SQUATS], [5, 'done', 'done']);

    expect(listRemainingSteps(player)[0]).toBe('rest 60');
  });

  test('resumes a paused workout', () => {
    const { player, now } = runPlayer(
      [TWO_SQUATS],
      [5, 'pause', 90, 'done', 10],
    );

    expect(getStepClockSec(player, now)).toBe(50);
  });
});

describe('Skip and Back', () => {
  test('Skip logs nothing', () => {
    expect(runPlayer([TWO_PLANKS], [20, 'skip']).sets).toEqual([]);
  });

  test('Back passes over a rest to the previous set', () => {
    const { player } = runPlayer([TWO_PLANKS], [50, 'back']);

    expect(listRemainingSteps(player)[0]).toBe('Plank 1/2');
  });

  test('Back restarts the first set', () => {
    const { player, now } = runPlayer([PLANK], [20, 'back']);

    expect(getStepClockSec(player, now)).toBe(30);
  });

  test('a repeated set is logged once', () => {
    const { sets } = runPlayer([TWO_SQUATS], [5, 'done', 'back', 20, 'done']);

    expect(sets).toMatchObject([{ completedAt: 25_000 }]);
  });

  test('skipping a set after Back keeps its earlier result', () => {
    const { sets } = runPlayer([TWO_SQUATS], [5, 'done', 'back', 'skip']);

    expect(sets).toMatchObject([{ reps: 12 }]);
  });
});

describe('End', () => {
  test('logs a timed set in progress with its real time', () => {
    const { sets } = runPlayer([PLANK], [5, 12.5, 'end']);

    expect(sets).toMatchObject([{ timeSec: 12 }]);
  });

  test('does not log the target distance of a timed set in progress', () => {
    const row = buildSingle('rowing-machine', [{ timeSec: 1200, distance: 5 }]);

    const { sets } = runPlayer([row], [5, 60, 'end']);

    expect(sets).toMatchObject([{ timeSec: 60, distance: null }]);
  });

  test('does not log a set of reps in progress', () => {
    expect(runPlayer([TWO_SQUATS], [5, 30, 'end']).sets).toEqual([]);
  });

  test('keeps a full set over its unfinished repeat', () => {
    const { sets } = runPlayer([TWO_PLANKS], [36, 'back', 8, 'end']);

    expect(sets).toMatchObject([{ timeSec: 30 }]);
  });

  test('ends a paused workout at the time of the pause', () => {
    const { player } = runPlayer([PLANK], [20, 'pause', 600, 'end']);

    expect(player.endedAt).toBe(20_000);
  });

  test('leaves later actions without effect', () => {
    const { sets } = runPlayer([TWO_SQUATS], [5, 'end', 'done']);

    expect(sets).toEqual([]);
  });
});
