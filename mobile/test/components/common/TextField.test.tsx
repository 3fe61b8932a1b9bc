import { render, screen, userEvent } from '@testing-library/react-native';
import TextField from '../../../src/components/common/TextField';

test('passes on pasted text that exceeds characterLimit', async () => {
  const onChangeText = jest.fn();
  render(
    <TextField
      label="Note"
      value=""
      characterLimit={5}
      onChangeText={onChangeText}
    />,
  );

  await userEvent.paste(screen.getByLabelText('Note'), 'Lisbon in May');

  expect(onChangeText).toHaveBeenCalledWith('Lisbon in May');
});

test('counts the characters against characterLimit', () => {
  render(<TextField label="Note" value="Lisbon" characterLimit={2000} />);

  expect(screen.getByText('6 / 2,000')).toBeOnTheScreen();
});

test('replaces the hint with the error', () => {
  render(
    <TextField
      label="Name"
      value=""
      hint="Only you see it"
      error="Enter a name"
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Only you see it')).toBeNull();
});
