import { setAudioModeAsync } from 'expo-audio';

export interface Audio {
  startSession(): Promise<void>;
}

export function createAudio(): Audio {
  return {
    startSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      }),
  };
}
