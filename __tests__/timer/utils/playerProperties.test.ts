import fc from 'fast-check';
import {
  getActiveDurationSec,
  getStepClockSec,
} from '../../../src/timer/utils/playerTime';
import { estimateDurationSec } from '../../../src/workouts/utils/estimateDuration';
import { buildSingle } from '../../support/builders';
import {
  buildCorrection,
  CIRCUIT,
  PLANK,
  runPlayer,
  SUPERSET,
  TWO_PLANKS,
  TWO_SQUATS,
} from '../../support/playerFixtures';

const PARAMETERS = { seed: 6, numRuns: 300 };

const blocksArbitrary = fc.array(
  fc.constantFrom(PLANK, TWO_PLANKS, TWO_SQUATS, SUPERSET, CIRCUIT),
  { minLength: 3, maxLength: 5 },
);

const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      'pause',
      'resume',
      'done',
      'skip',
      'back',
      'extendRest',
    ),
  },
  fc.record({
    type: fc.constantFrom('addSet', 'postponeBlock'),
    blockIndex: fc.nat(2),
  }),
  fc.nat(12).map(setId => buildCorrection(setId, { weight: 5 * setId })),
);

const scriptArbitrary = fc.array(
  fc.record({ delayMs: fc.nat(70_000), action: actionArbitrary }),
  { maxLength: 40, size: 'max' },
);

function listTicks(durationMs, intervalMs) {
  const tickCount = Math.floor(durationMs / intervalMs);
  const remainderMs = durationMs % intervalMs;
  return [...Array(tickCount).fill(intervalMs / 1000), remainderMs / 1000];
}

function runScript(blocks, script, intervalMs = Infinity) {
  const inputs = script.flatMap(({ delayMs, action }) => [
    ...listTicks(delayMs, intervalMs),
    action,
  ]);
  return runPlayer(blocks, [...inputs, 'end']);
}

test('any actions give the same log with 250 ms ticks as with none', () => {
  const property = fc.property(
    blocksArbitrary,
    scriptArbitrary,
    (blocks, script) => {
      expect(runScript(blocks, script, 250)).toEqual(runScript(blocks, script));
    },
  );

  fc.assert(property, PARAMETERS);
});

test('no actions log a set twice', () => {
  const property = fc.property(
    blocksArbitrary,
    scriptArbitrary,
    (blocks, script) => {
      const setKeys = runScript(blocks, script).player.results.map(
        ({ set }) => `${set.blockIndex}/${set.itemIndex}/${set.roundIndex}`,
      );
      expect(setKeys).toEqual([...new Set(setKeys)]);
    },
  );

  fc.assert(property, PARAMETERS);
});

test('no actions give a negative time', () => {
  const property = fc.property(
    blocksArbitrary,
    scriptArbitrary,
    (blocks, script) => {
      const { player, now } = runScript(blocks, script);
      expect(getStepClockSec(player, now)).toBeGreaterThanOrEqual(0);
      expect(getActiveDurationSec(player, now)).toBeGreaterThanOrEqual(0);
    },
  );

  fc.assert(property, PARAMETERS);
});

test('a 120-minute workout has no drift when every tick is late', () => {
  const intervals = Array(20).fill({ timeSec: 40, restSec: 20 });
  const blocks = Array(6).fill(buildSingle('burpee', intervals));

  const { player } = runPlayer(blocks, listTicks(121 * 60_000, 263));

  expect(estimateDurationSec(blocks)).toBe(7200);
  expect(player.endedAt).toBe(7_205_000);
});
