import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { emitEvent } from '../../test/support/interactions';
import { Stepper } from './Stepper';

jest.useFakeTimers();

function HoursStepper() {
  const [value, setValue] = useState('0');
  return <Stepper kind="hours" tone="reg" label="Hours" value={value} onChangeText={setValue} />;
}

test('a held button steps from the latest value until it is released', async () => {
  render(<HoursStepper />);
  const button = screen.getByRole('button', { name: 'Increase Hours' });

  await emitEvent(button, 'longPress');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2.5');

  await emitEvent(button, 'pressOut');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2.5');
});
