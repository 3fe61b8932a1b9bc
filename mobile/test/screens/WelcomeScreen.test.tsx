import { act, fireEvent, screen } from '@testing-library/react-native';

import { expireSession } from '../../src/store/session/sessionThunks';
import { createPhoneNumber } from '../support/accounts';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { createSignedInDevice, createTestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

function submitPhone(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your phone number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('presets the country from the phone’s region', async () => {
  const device = await createTestDevice();
  device.platform.locale.countryCode = 'GB';

  await renderApp(device);

  expect(
    screen.getByRole('button', { name: 'Country, GB +44' }),
  ).toBeOnTheScreen();
});

test('sends a code to a number typed without its country code', async () => {
  const phone = createPhoneNumber();
  await renderApp(await createTestDevice());

  submitPhone(phone.replace('+1', ''));

  await screen.findByText('Check your texts');
  expect(getCurrentRoute().params).toMatchObject({ phone });
});

test.each([
  ['', 'Enter a phone number'],
  ['202 555', 'That number is too short'],
])(
  'shows the validation error for the number "%s"',
  async (text, expectedMessage) => {
    await renderApp(await createTestDevice());

    submitPhone(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

test('shows no offline message when the server is unreachable', async () => {
  const device = await createTestDevice();
  device.network.dropNextResponse('/auth/code');
  await renderApp(device);

  submitPhone(createPhoneNumber());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Can’t reach Fondly right now. Try again.',
  );
});

test('needs a connection', async () => {
  const device = await createTestDevice();
  device.goOffline();
  await renderApp(device);

  submitPhone(createPhoneNumber());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Needs a connection',
  );
});

test.each([
  [
    { status: 429, code: 'rate_limited', retryAfterSeconds: 1_500 },
    'Too many tries. Try again in 25 minutes.',
  ],
  [
    { status: 429, code: 'rate_limited', retryAfterSeconds: 7_300 },
    'Too many tries. Try again in 3 hours.',
  ],
  [
    { status: 400, code: 'country_not_supported' },
    'We can’t send texts to that country yet',
  ],
  [
    { status: 503, code: 'sms_unavailable' },
    'We couldn’t send the text. Try again.',
  ],
  [{ status: 504 }, 'That took too long. Try again.'],
  [{ status: 500 }, 'Something went wrong. Try again.'],
] as const)(
  'explains the error response %j',
  async (response, expectedMessage) => {
    const device = await createTestDevice();
    device.network.failNext('/auth/code', response);
    await renderApp(device);

    submitPhone(createPhoneNumber());

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

test('returns to code entry when the last code is too recent to resend', async () => {
  const device = await createTestDevice();
  device.network.failNext('/auth/code', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 12,
  });
  await renderApp(device);

  submitPhone(createPhoneNumber());

  expect(
    await screen.findByRole('button', { name: 'Send a new code in 0:12' }),
  ).toBeDisabled();
});

test('retains the number after going back from code entry', async () => {
  await renderApp(await createTestDevice());
  const phone = createPhoneNumber();
  submitPhone(phone);
  const displayedText = screen.getByLabelText('Your phone number').props.value;

  await pressButton('Back');

  expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue(
    displayedText,
  );
});

test('explains a sign-out by the server', async () => {
  const device = await createSignedInDevice();
  await renderApp(device);

  await act(() => device.dispatch(expireSession()));

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});
