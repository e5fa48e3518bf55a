import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { AppModal } from '../../src/components/overlays/AppModal';

test('a modal dismisses the keyboard when it opens', () => {
  jest.spyOn(Keyboard, 'dismiss');
  render(<AppModal placement="bottom" isVisible={false} />);

  screen.rerender(<AppModal placement="bottom" isVisible />);

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
