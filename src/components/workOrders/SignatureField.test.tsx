import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SignatureField } from './SignatureField';

jest.useFakeTimers();

function renderField(value: string) {
  const onChange = jest.fn();
  render(<SignatureField signerName="Luis Moreno" value={value} onChange={onChange} />);
  return onChange;
}

it('keeps a stroke whose points all arrive before the next render', () => {
  const onChange = renderField('');

  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { x: 1, y: 2 },
      { x: 1, y: 2 },
      { x: 30, y: 40 },
    ]),
  );

  expect(onChange).toHaveBeenLastCalledWith(expect.stringMatching(/^M1.0 2.0.*L30.0 40.0$/));
});

it('clears the drawing', () => {
  const onChange = renderField('M1 1L9 9');

  fireEvent.press(screen.getByRole('button', { name: 'Clear signature' }));

  expect(onChange).toHaveBeenLastCalledWith('');
});
