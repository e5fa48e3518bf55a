import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createAudio } from '../../src/services/audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const onTick = jest.fn();
const onSystemChange = jest.fn();
let player;

function createLoop() {
  return createAudio().createBackgroundLoop({
    title: 'Leg day',
    tickIntervalMs: 250,
    onTick,
    onSystemChange,
  });
}

function emitStatus(
  timeControlStatus,
  isPausedNow = timeControlStatus === 'paused',
) {
  const [, listener] = player.addListener.mock.lastCall;
  player.paused = isPausedNow;
  listener({ timeControlStatus, playing: timeControlStatus === 'playing' });
}

async function createPlayingLoop() {
  const loop = createLoop();
  await loop.play();
  emitStatus('playing');
  return loop;
}

beforeEach(() => {
  jest.clearAllMocks();
  player = {
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  createAudioPlayer.mockReturnValue(player);
});

describe('a beep', () => {
  test('plays only once the audio mode mixes with the user’s music', async () => {
    const playback = createAudio().playBeep('work');
    expect(player.play).not.toHaveBeenCalled();

    await playback;

    expect(player.play).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('keeps the audio session active for speech', async () => {
    await createAudio().playBeep('work');

    expect(createAudioPlayer.mock.lastCall[1]).toEqual({
      keepAudioSessionActive: true,
    });
  });

  test('rewinds its player to play again', async () => {
    const audio = createAudio();
    await audio.playBeep('work');
    player.currentTime = 0.4;

    await audio.playBeep('work');

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.seekTo.mock.calls).toEqual([[0]]);
  });
});

describe('the background loop', () => {
  test('repeats', () => {
    createLoop();

    expect(player.loop).toBe(true);
  });

  test('reports its status at the tick interval', () => {
    createLoop();

    expect(createAudioPlayer.mock.lastCall[1].updateInterval).toBe(250);
  });

  test('takes the lock screen on Android only', () => {
    createLoop();

    expect(player.setActiveForLockScreen.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [[true, { title: 'Leg day', artist: 'Repertoire' }]],
      }),
    );
  });

  test('ticks on each status update while it plays', async () => {
    await createPlayingLoop();

    emitStatus('playing');

    expect(onTick).toHaveBeenCalledTimes(2);
  });

  test('reports each stop and start by the system once', async () => {
    await createPlayingLoop();

    for (const status of ['paused', 'paused', 'playing', 'playing']) {
      emitStatus(status);
    }

    expect(onSystemChange.mock.calls).toEqual([[false], [true]]);
  });

  test('does not report a requested pause', async () => {
    const loop = await createPlayingLoop();

    loop.pause();
    emitStatus('paused');

    expect(onSystemChange).not.toHaveBeenCalled();
  });

  test('does not report a pause event that arrives after a new start', async () => {
    const loop = await createPlayingLoop();
    loop.pause();
    await loop.play();

    emitStatus('paused', false);

    expect(onSystemChange).not.toHaveBeenCalled();
  });

  test('does not report loading as a pause', async () => {
    await createLoop().play();

    emitStatus('paused');

    expect(onSystemChange).not.toHaveBeenCalled();
  });

  test('does not start after it has been released', async () => {
    const loop = createLoop();

    const playback = loop.play();
    loop.release();
    await playback;

    expect(player.release).toHaveBeenCalledTimes(1);
    expect(player.play).not.toHaveBeenCalled();
  });
});
