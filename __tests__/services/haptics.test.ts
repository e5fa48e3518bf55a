import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../src/services/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tick', 'impactLight'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('the %s pattern triggers %s', (pattern, feedbackType) => {
  haptics.playPattern(pattern);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
