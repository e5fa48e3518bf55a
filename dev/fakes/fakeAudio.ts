import type {
  Audio,
  BackgroundLoopOptions,
  Beep,
} from '../../src/services/audio';

interface FakeAudio extends Audio {
  beeps: Beep[];
  /** The loop in use. Call its listeners to act as the system. */
  loop: (BackgroundLoopOptions & { isPlaying: boolean }) | null;
}

export function createFakeAudio(): FakeAudio {
  const audio: FakeAudio = {
    beeps: [],
    loop: null,
    async playBeep(beep) {
      audio.beeps.push(beep);
    },
    createBackgroundLoop(options) {
      const loop = { ...options, isPlaying: false };
      audio.loop = loop;
      return {
        async play() {
          loop.isPlaying = true;
        },
        pause() {
          loop.isPlaying = false;
        },
        release() {
          audio.loop = null;
        },
      };
    },
  };
  return audio;
}
