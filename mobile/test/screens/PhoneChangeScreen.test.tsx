import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  formatNationalPhone,
  PHONE_ERROR_MESSAGES,
} from '../../src/domain/phone';
import { createPhoneNumber, getSmsCode } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';

async function renderPhoneChange() {
  const device = await createSignedInDevice();
  await renderApp(device, 'PhoneChange');
  return device;
}

function submitPhone(text: string) {
  fireEvent.changeText(screen.getByLabelText('New phone number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(phone: string) {
  const codeInput = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeInput, await getSmsCode(phone));
}

test('reads a national number in the country of the current one', async () => {
  const device = await renderPhoneChange();
  const newPhone = createPhoneNumber();

  submitPhone(formatNationalPhone(newPhone));
  await enterCode(newPhone);

  await screen.findByText('Your number is changed');
  expect(device.phone).toBe(newPhone);
});

test('rejects a number that is too short', async () => {
  await renderPhoneChange();

  submitPhone('303 62');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    PHONE_ERROR_MESSAGES.tooShort,
  );
});

test('rejects the current number', async () => {
  const device = await renderPhoneChange();

  submitPhone(device.phone);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That’s already your number',
  );
});

test('returns to the phone field when another account uses the number', async () => {
  const { phone } = await createSignedInDevice();
  await renderPhoneChange();

  submitPhone(phone);
  await enterCode(phone);

  await screen.findByText('Another account uses that number');
  expect(screen.getByLabelText('New phone number')).toBeOnTheScreen();
});

test('retains the number after going back from the code', async () => {
  await renderPhoneChange();
  const nationalPhone = formatNationalPhone(createPhoneNumber());
  submitPhone(nationalPhone);
  await screen.findByLabelText('6-digit code');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('New phone number')).toHaveDisplayValue(
    nationalPhone,
  );
});

test('needs a connection', async () => {
  const device = await renderPhoneChange();
  await act(async () => device.goOffline());

  submitPhone(createPhoneNumber());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Needs a connection',
  );
});
