import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/appDriver';
import {
  advanceTime,
  getTimer,
  launchPlayer,
  listUtterances,
} from '../support/playerDriver';
import { PLANK } from '../support/playerFixtures';
import { createTestServices } from '../support/testServices';

async function countNotifications(services) {
  return (await services.notifications.listScheduledIds()).length;
}

describe('cues', () => {
  test('beep with the voice off', async () => {
    const services = createTestServices();
    const settings = { weightUnit: 'kg', distanceUnit: 'km', voice: false };
    await services.keyValueStorage.setItem(
      'settings',
      JSON.stringify(settings),
    );
    await launchPlayer([PLANK], services);

    await advanceTime(services, 5);

    expect(services.audio.beeps).toEqual(['countdown', 'work']);
    expect(listUtterances(services)).toEqual([]);
  });

  test('only vibrate after Mute', async () => {
    const services = await launchPlayer([PLANK]);
    await pressButton('Mute');

    await advanceTime(services, 2);

    expect(services.audio.beeps).toEqual(['countdown']);
    expect(listUtterances(services)).toEqual(['Next: Plank, 30 seconds']);
    expect(services.haptics.patterns).toEqual(['impact', 'tick']);
  });

  test('follow the audio loop while JavaScript timers are halted', async () => {
    const services = await launchPlayer([PLANK]);

    services.clock.advanceSeconds(5);
    await act(async () => services.audio.loop.onTick());

    expect(listUtterances(services).at(-1)).toBe('Plank');
  });
});

describe('the audio loop', () => {
  test('stops on Pause', async () => {
    const services = await launchPlayer([PLANK]);
    expect(services.audio.loop.isPlaying).toBe(true);

    await pressButton('Pause');

    expect(services.audio.loop.isPlaying).toBe(false);
  });

  test('pauses the workout when the system stops it', async () => {
    const services = await launchPlayer([PLANK]);

    await act(() => services.audio.loop.onSystemChange(false));

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('is released at the end', async () => {
    const services = await launchPlayer([PLANK]);

    await advanceTime(services, 35);

    expect(services.audio.loop).toBeNull();
  });
});

test('the screen stays awake until the end', async () => {
  const services = await launchPlayer([PLANK]);
  expect(services.keepAwake.isLockHeld).toBe(true);

  await advanceTime(services, 35);

  expect(services.keepAwake.isLockHeld).toBe(false);
});

describe('backup notifications', () => {
  test('are cancelled one by one as their steps begin', async () => {
    const services = await launchPlayer([PLANK]);
    const counts = [await countNotifications(services)];

    for (const durationSec of [5, 30]) {
      await advanceTime(services, durationSec);
      counts.push(await countNotifications(services));
    }

    expect(counts).toEqual([2, 1, 0]);
  });

  test.each(['Pause', 'End'])('are cancelled by %s', async buttonName => {
    const services = await launchPlayer([PLANK]);

    await pressButton(buttonName);

    expect(await countNotifications(services)).toBe(0);
  });

  test('do not block a workout when their permission is denied', async () => {
    const services = createTestServices();
    services.notifications.store.setState({ permission: 'denied' });
    await launchPlayer([PLANK], services);

    await advanceTime(services, 8);

    expect(getTimer('Time left: 0:27')).toBeOnTheScreen();
    expect(await countNotifications(services)).toBe(0);
  });
});
