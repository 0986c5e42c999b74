import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '../TextField';

function buildField(value) {
  return <TextField label="Title" value={value} onChangeText={jest.fn()} />;
}

beforeEach(() => {
  render(buildField(''));
  fireEvent.changeText(screen.getByLabelText('Title'), 'F');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fe');
});

it('keeps a keystroke when the value of the previous one arrives late', () => {
  screen.rerender(buildField('F'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fe');
});

it('shows a value that was not typed', () => {
  screen.rerender(buildField('Dock'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dock');
});
