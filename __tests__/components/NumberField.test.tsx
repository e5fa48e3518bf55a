import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { NumberField } from '../../src/components/fields/NumberField';
import { parseDecimal } from '../../src/utils/parseNumber';

function WeightForm() {
  const [weight, setWeight] = useState(60);
  return (
    <>
      <NumberField
        label="Weight"
        value={weight}
        formatValue={String}
        parseText={parseDecimal}
        onChange={setWeight}
      />
      <Text role="status">{weight}</Text>
    </>
  );
}

function typeWeight(text) {
  render(<WeightForm />);
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(
      screen.getByLabelText('Weight'),
      text.slice(0, length),
    );
  }
}

test('valid text becomes the value', () => {
  typeWeight('62,5');

  expect(screen.getByRole('status')).toHaveTextContent('62.5');
});

test('invalid text restores the value from before the first keystroke', () => {
  typeWeight('1,000');

  expect(screen.getByRole('status')).toHaveTextContent('60');
});
