import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

const BEEP_SOURCES = {
  countdown: require('../assets/sounds/countdown.wav'),
  work: require('../assets/sounds/work.wav'),
  rest: require('../assets/sounds/rest.wav'),
  switchSides: require('../assets/sounds/switch-sides.wav'),
  finish: require('../assets/sounds/finish.wav'),
};
const SILENCE_SOURCE = require('../assets/sounds/silence.wav');

export type Beep = keyof typeof BEEP_SOURCES;

export interface BackgroundLoopOptions {
  /** Shown in Android's media notification. */
  title: string;
  tickIntervalMs: number;
  /** Natively timed, so it is also called while JavaScript timers are halted. */
  onTick: () => void;
  /** A call, unplugged headphones or a media button stopped or started the loop. */
  onSystemChange: (isPlaying: boolean) => void;
}

/** A silent track. While it plays, the app runs with the screen locked. */
export interface BackgroundLoop {
  play(): Promise<void>;
  pause(): void;
  release(): void;
}

export interface Audio {
  playBeep(beep: Beep): Promise<void>;
  /** Call in the foreground: Android starts no service from the background. */
  createBackgroundLoop(options: BackgroundLoopOptions): BackgroundLoop;
}

function createBackgroundLoop(
  { title, tickIntervalMs, onTick, onSystemChange }: BackgroundLoopOptions,
  ensureAudioMode: () => Promise<void>,
): BackgroundLoop {
  const player = createAudioPlayer(SILENCE_SOURCE, {
    updateInterval: tickIntervalMs,
    keepAudioSessionActive: true,
  });
  player.loop = true;
  if (Platform.OS === 'android') {
    // Starts the foreground service. iOS would need exclusive audio for this.
    player.setActiveForLockScreen(true, { title, artist: 'Repertoire' });
  }
  let shouldPlay = false;
  let wasPlaying = false;

  const subscription = player.addListener('playbackStatusUpdate', status => {
    // iOS reports a third status, "waiting", between two repetitions.
    if (!status.playing && status.timeControlStatus !== 'paused') {
      return;
    }
    const isPlaying = status.playing;
    const isUnrequested = isPlaying !== wasPlaying && isPlaying !== shouldPlay;
    wasPlaying = isPlaying;
    // An event can predate the last request, so the player must confirm it.
    if (isUnrequested && player.paused !== isPlaying) {
      shouldPlay = isPlaying;
      onSystemChange(isPlaying);
    } else if (isPlaying) {
      onTick();
    }
  });

  return {
    async play() {
      shouldPlay = true;
      await ensureAudioMode();
      if (shouldPlay) {
        player.play();
      }
    },
    pause() {
      shouldPlay = false;
      player.pause();
    },
    release() {
      shouldPlay = false;
      subscription.remove();
      // remove() only unregisters the player. release() stops it and the service.
      player.remove();
      player.release();
    },
  };
}

export function createAudio(): Audio {
  const beepPlayers: Partial<Record<Beep, AudioPlayer>> = {};
  let isAudioModeSet = false;

  /** Playing in the default mode would stop the user's music. */
  async function ensureAudioMode(): Promise<void> {
    if (!isAudioModeSet) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      isAudioModeSet = true;
    }
  }

  return {
    async playBeep(beep) {
      await ensureAudioMode();
      // Otherwise iOS ends the audio session, and any speech, after the beep.
      const player = (beepPlayers[beep] ??= createAudioPlayer(
        BEEP_SOURCES[beep],
        { keepAudioSessionActive: true },
      ));
      if (player.currentTime > 0) {
        await player.seekTo(0);
      }
      player.play();
    },
    createBackgroundLoop: options =>
      createBackgroundLoop(options, ensureAudioMode),
  };
}
