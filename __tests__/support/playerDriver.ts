import { screen } from '@testing-library/react-native';
import { sessions, setLogs } from '../../src/database/schema/logs';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/timer/components/DoubleTapGuard';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { flushUpdates, getDatabase, launchApp, pressButton } from './appDriver';
import { buildWorkout } from './builders';

/** For a button that opens a step. Resolves once that step accepts touches. */
export async function pressStepButton(name) {
  await pressButton(name);
  await flushUpdates(DOUBLE_TAP_TIMEOUT_MS);
}

/** Starts a saved workout named "Leg day", and stops in its lead-in. */
export async function launchPlayer(blocks, services = undefined) {
  const workout = buildWorkout({ blocks });
  const appServices = await launchApp({
    services,
    seed: transaction => saveWorkout(transaction, workout),
  });
  await pressStepButton('Start Leg day');
  return appServices;
}

/** Moves the clock, then lets the player tick. */
export async function advanceTime(services, durationSec) {
  services.clock.advanceSeconds(durationSec);
  await flushUpdates(250);
  await flushUpdates(DOUBLE_TAP_TIMEOUT_MS);
}

/** `name` is such as "Time left: 0:27". */
export function getTimer(name) {
  return screen.getByRole('timer', { name });
}

export function listUtterances(services) {
  return services.speech.store.getState().utterances;
}

export async function listStoredSessions(services) {
  return (await getDatabase(services)).select().from(sessions);
}

export async function listStoredSets(services) {
  const database = await getDatabase(services);
  return database.select().from(setLogs).orderBy(setLogs.sequenceIndex);
}

export async function launchFirstSet(blocks) {
  const services = await launchPlayer(blocks);
  await advanceTime(services, 5);
  return services;
}

export async function endAndListSets(services) {
  await pressButton('End');
  await pressButton('Save');
  return listStoredSets(services);
}
