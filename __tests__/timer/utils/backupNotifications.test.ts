import { listBackupNotifications } from '../../../src/timer/utils/backupNotifications';
import {
  CIRCUIT,
  CUE_CONTEXT,
  PLANK,
  runPlayer,
  TWO_PLANKS,
} from '../../support/playerFixtures';

function listNotifications(blocks, inputs = []) {
  return listBackupNotifications(runPlayer(blocks, inputs).player, CUE_CONTEXT);
}

test('one follows each deadline by 2 s, up to the first step that needs Done', () => {
  const rows = listNotifications([CIRCUIT]).map(({ trigger, title, body }) => [
    trigger.fireAt,
    title,
    body,
  ]);

  expect(rows).toEqual([
    [7000, 'Go', 'Plank, 30 seconds'],
    [37_000, 'Rest', 'Next: Push-up, 10 reps'],
    [47_000, 'Go', 'Push-up, 10 reps'],
  ]);
});

test('the last one announces the completion', () => {
  expect(listNotifications([PLANK]).at(-1).title).toBe('Workout complete');
});

test('there are at most 10', () => {
  expect(listNotifications(Array(5).fill(TWO_PLANKS))).toHaveLength(10);
});

test.each(['pause', 'end'])('there are none after %s', actionType => {
  expect(listNotifications([PLANK], [actionType])).toEqual([]);
});
