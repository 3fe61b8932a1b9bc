import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSmsCode, getWrongCode } from '../support/accounts';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

const enterCode = (code: string) =>
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);

async function renderDeletion() {
  const device = await createSignedInDevice();
  await renderApp(device, 'AccountDeletion');
  return device;
}

async function renderCodeStep() {
  const device = await renderDeletion();
  await pressButton('Send a code to confirm');
  await screen.findByLabelText('6-digit code');
  return getSmsCode(device.phone);
}

test('offers an export first', async () => {
  await renderDeletion();

  await pressButton('Export first');

  expect(getCurrentRoute().name).toBe('Backup');
});

test('needs a connection', async () => {
  const device = await renderDeletion();
  await act(async () => device.goOffline());

  await pressButton('Send a code to confirm');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Needs a connection',
  );
});

test('does not submit with the last digit', async () => {
  enterCode(await renderCodeStep());

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).not.toBeBusy();
});

test('rejects a wrong code', async () => {
  const code = await renderCodeStep();

  enterCode(getWrongCode(code));
  await pressButton('Delete my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That code isn’t right. 4 tries left.',
  );
});

test('returns to Welcome after the deletion', async () => {
  enterCode(await renderCodeStep());

  await pressButton('Delete my account');

  await screen.findByText('Your account is deleted');
  expect(getCurrentRoute().name).toBe('Welcome');
});
