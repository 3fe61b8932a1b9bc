import { act, fireEvent, screen } from '@testing-library/react-native';

import { requestCode } from '../../src/store/session/sessionThunks';
import {
  createPhoneNumber,
  getSmsCode,
  getWrongCode,
} from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

const RESEND_INTERVAL_MS = 30_000;

async function renderCodeScreen() {
  const device = await createTestDevice();
  const phone = createPhoneNumber();
  await device.dispatch(requestCode(phone));
  const code = await getSmsCode(phone);
  const resendAtMs =
    device.platform.clock.getNow().getTime() + RESEND_INTERVAL_MS;
  await renderApp(device, 'Code', { phone, resendAtMs });
  return { device, code, wrongCode: getWrongCode(code) };
}

const getCodeInput = () => screen.getByLabelText('6-digit code');
const enterCode = (text: string) => fireEvent.changeText(getCodeInput(), text);

test('signs in with the last digit', async () => {
  const { code } = await renderCodeScreen();

  enterCode(code);

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('accepts a pasted message', async () => {
  const { code } = await renderCodeScreen();

  enterCode(`Your Fondly code is ${code}. It expires in 10 minutes.`);

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('offers SMS autofill', async () => {
  await renderCodeScreen();

  expect(getCodeInput()).toHaveProp('autoComplete', 'one-time-code');
});

test('asks for the missing digits', async () => {
  await renderCodeScreen();
  enterCode('123');

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter all 6 digits',
  );
});

test('shows the remaining attempts after a wrong code', async () => {
  const { wrongCode } = await renderCodeScreen();

  enterCode(wrongCode);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That code isn’t right. 4 tries left.',
  );
});

test('clears a wrong code', async () => {
  const { wrongCode } = await renderCodeScreen();

  enterCode(wrongCode);

  await screen.findByRole('alert');
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('asks for a new code after the fifth wrong code', async () => {
  const { wrongCode } = await renderCodeScreen();

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    enterCode(wrongCode);
    await screen.findByRole('alert');
  }

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too many wrong tries. Ask for a new code.',
  );
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('shows that a code has expired', async () => {
  const { device, code } = await renderCodeScreen();
  device.network.failNext('/auth/verify', {
    status: 400,
    code: 'code_expired',
  });

  enterCode(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That code has expired. Ask for a new one.',
  );
});

test('retries the same digits after the connection returns', async () => {
  const { device, code } = await renderCodeScreen();
  act(() => device.goOffline());
  enterCode(code);
  await screen.findByText('Needs a connection');

  act(() => device.platform.connectivity.setIsOnline(true));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('counts down to the resend', async () => {
  const { device } = await renderCodeScreen();

  device.platform.clock.advanceBy(21_000);

  expect(
    await screen.findByRole('button', { name: 'Send a new code in 0:09' }),
  ).toBeDisabled();
});

test('accepts digits again after an expired code is replaced', async () => {
  const { device, code } = await renderCodeScreen();
  device.network.failNext('/auth/verify', {
    status: 400,
    code: 'code_expired',
  });
  enterCode(code);
  await screen.findByRole('alert');
  device.platform.clock.advanceBy(RESEND_INTERVAL_MS);

  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way');
  enterCode('12');

  expect(getCodeInput()).toHaveDisplayValue('12');
});
