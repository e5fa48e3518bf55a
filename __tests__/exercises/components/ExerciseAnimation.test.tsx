import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseAnimation } from '../../../src/exercises/components/ExerciseAnimation';
import { getBuiltIn } from '../../support/builders';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

/** The visible pose at the start and after each of two pose durations. */
function recordPoses({ isPaused = false, isMotionReduced = false }) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  render(
    <ExerciseAnimation exercise={getBuiltIn('push-up')} isPaused={isPaused} />,
  );
  return [0, 1100, 1100].map(durationMs => {
    act(() => jest.advanceTimersByTime(durationMs));
    return screen.getByTestId(/^pose-/).props.testID;
  });
}

test('alternates the key poses', () => {
  expect(recordPoses({})).toEqual(['pose-0', 'pose-1', 'pose-0']);
});

test('holds its pose while paused', () => {
  expect(recordPoses({ isPaused: true })).toEqual([
    'pose-0',
    'pose-0',
    'pose-0',
  ]);
});

test('holds the last pose under Reduce Motion', () => {
  expect(recordPoses({ isMotionReduced: true })).toEqual([
    'pose-1',
    'pose-1',
    'pose-1',
  ]);
});
