import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { createOfflineDeviceWithFriend } from '../support/devicePairs';
import { renderApp } from '../support/renderApp';
import { seedContact, seedContacts } from '../support/seedRecords';
import { pressButton } from '../support/userActions';

const getLoadedCount = () =>
  screen.UNSAFE_getByType(SectionList).props.sections[0].data.length;

test('an empty log offers to log a contact', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await renderApp(device, 'ContactLog', { friendId });

  await pressButton('Log contact');

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

test('groups contacts by year, latest first', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContact(device, friendId, { localDate: '2024-03-01' });
  await seedContact(device, friendId, { localDate: '2026-06-01' });

  await renderApp(device, 'ContactLog', { friendId });

  const headings = await screen.findAllByRole('heading', { name: /^\d{4}$/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    '2026',
    '2024',
  ]);
});

test('a row under a year heading omits the year', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContact(device, friendId, {
    type: 'call',
    localDate: '2024-03-01',
  });

  await renderApp(device, 'ContactLog', { friendId });

  expect(await screen.findByText('Call · 1 Mar')).toBeOnTheScreen();
});

test('a row’s label names the mood', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContact(device, friendId, { type: 'meet', mood: 5, note: 'Ramen' });

  await renderApp(device, 'ContactLog', { friendId });

  expect(
    await screen.findByLabelText('Met up · Today, Felt great, Ramen'),
  ).toBeOnTheScreen();
});

test('a row opens its contact for editing', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContact(device, friendId, { note: 'Ramen' });
  await renderApp(device, 'ContactLog', { friendId });

  await pressButton(/Ramen/);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Ramen');
});

test('loads the next page at the end of the list', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContacts(device, friendId, 40);
  await renderApp(device, 'ContactLog', { friendId });
  expect(getLoadedCount()).toBe(30);

  await act(async () =>
    fireEvent(screen.getByText('40 catch-ups'), 'endReached'),
  );

  expect(getLoadedCount()).toBe(40);
});

test('a failed load can be retried', async () => {
  const { device, friendId } = await createOfflineDeviceWithFriend();
  await seedContact(device, friendId, { note: 'Ramen' });
  const execute = device.platform.sqlite.execute;
  const executeSpy = jest
    .spyOn(device.platform.sqlite, 'execute')
    .mockImplementation((sql, parameters) =>
      sql.startsWith('SELECT data FROM connects')
        ? Promise.reject(new Error('disk I/O error'))
        : execute(sql, parameters),
    );
  await renderApp(device, 'ContactLog', { friendId });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  executeSpy.mockRestore();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Ramen')).toBeOnTheScreen();
});
