import {
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import PhoneField, {
  type PhoneFieldValue,
} from '../../../src/components/common/PhoneField';

function PhoneForm({ initialText = '' }) {
  const [value, setValue] = useState<PhoneFieldValue>({
    country: 'US',
    text: initialText,
  });
  return <PhoneField label="Phone" value={value} onChange={setValue} />;
}

const getInput = () => screen.getByLabelText('Phone');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('formats a national number as it is typed', () => {
  render(<PhoneForm initialText="(202) 555" />);

  fireEvent.changeText(getInput(), '(202) 5550');

  expect(getInput()).toHaveDisplayValue('(202) 555-0');
});

test('does not restore punctuation that was deleted', () => {
  render(<PhoneForm initialText="(202)" />);

  fireEvent.changeText(getInput(), '(202');

  expect(getInput()).toHaveDisplayValue('(202');
});

test.each([
  '+44 20 7946 0958',
  '\u202D+44 20 7946 0958\u202C',
  '+442079460958',
])('switches the country when %j is pasted', text => {
  render(<PhoneForm />);

  fireEvent.changeText(getInput(), text);

  expect(
    screen.getByRole('button', { name: 'Country, GB +44' }),
  ).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('020 7946 0958');
});

test('leaves pasted text that is not a phone number unchanged', () => {
  render(<PhoneForm />);

  fireEvent.changeText(getInput(), '202 555 or 0123');

  expect(getInput()).toHaveDisplayValue('202 555 or 0123');
});

async function selectPortugal() {
  await fireEventAsync.press(screen.getByRole('button', { name: /^Country/ }));
  await fireEventAsync.changeText(
    screen.getByLabelText('Search by name or code'),
    'portu',
  );
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Portugal, +351' }),
  );
}

test('selects a country that was found by name', async () => {
  render(<PhoneForm />);

  await selectPortugal();

  expect(screen.getByLabelText('Country, PT +351')).toBeOnTheScreen();
});

test('removes a typed calling code when another country is selected', async () => {
  render(<PhoneForm initialText="+1 912 345 678" />);

  await selectPortugal();

  expect(getInput()).toHaveDisplayValue('912 345 678');
});
