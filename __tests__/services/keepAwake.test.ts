import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../src/services/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('releases the lock with the tag that acquired it', async () => {
  await keepAwake.acquireLock();
  await keepAwake.releaseLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('workout');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('workout');
});
