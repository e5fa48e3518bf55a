import { getDevApiUrl } from '../../dev/devApiUrl';

jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: '192.0.2.7:8081' },
}));

test('a phone finds the dev API on the host that serves its bundle', () => {
  process.env.EXPO_PUBLIC_DEV_API_PORT = '40123';

  expect(getDevApiUrl()).toBe('http://192.0.2.7:40123');
});
