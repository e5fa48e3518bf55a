import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { speech } from '../../src/services/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('speaks English through the app’s audio session', async () => {
  await speech.speakText('Rest');

  expect(speak).toHaveBeenCalledWith('Rest', {
    language: Platform.select({ ios: 'en-US', android: 'en' }),
    useApplicationAudioSession: true,
  });
});

test('stops the current utterance first, so that none is queued', async () => {
  await speech.speakText('Rest');

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(
    speak.mock.invocationCallOrder[0],
  );
});
