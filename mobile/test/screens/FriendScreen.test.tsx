import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { deleteRecord } from '../../src/store/records/recordThunks';
import { linkMembers } from '../support/accounts';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedContact, seedFriend } from '../support/seedRecords';
import {
  createOfflineDevice,
  createSignedInDevice,
} from '../support/testDevice';
import { pressButton } from '../support/userActions';

async function renderFriend(
  overrides: Parameters<typeof seedFriend>[1] = {},
  contactDates: string[] = [],
) {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device, overrides);
  for (const localDate of contactDates) {
    await seedContact(device, friendId, { localDate });
  }
  await renderApp(device, 'Friend', { friendId });
  return { device, friendId };
}

test('shows the next due date, the last contact and the contact count', async () => {
  await renderFriend({ intervalDays: 14 }, ['2026-05-01', '2026-06-10']);

  expect(screen.getByLabelText('Next due, 24 Jun')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last contact, 10 Jun')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Catch-ups, 2')).toBeOnTheScreen();
});

test('lists only the latest two contacts', async () => {
  await renderFriend({}, ['2026-05-01', '2026-06-10', '2026-06-01']);

  const titles = await screen.findAllByText(/^Call · /);

  expect(titles.map(title => title.props.children)).toEqual([
    'Call · 10 Jun',
    'Call · 1 Jun',
  ]);
});

test('the header names the friend once the page has scrolled', async () => {
  await renderFriend({ name: 'Jun Lee' });

  fireEvent.scroll(screen.getByText('Contact log'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getByRole('heading', { name: 'Jun' })).toBeOnTheScreen();
});

test.each([
  ['Which days matter?', 'DateEdit'],
  ['Lent or borrowed anything?', 'BorrowingEdit'],
  ['What’s worth passing on?', 'LoveRecEdit'],
])('the empty section “%s” opens %s', async (title, expectedRoute) => {
  await renderFriend();

  await act(async () => fireEvent.press(screen.getByText(title)));

  expect(getCurrentRoute()?.name).toBe(expectedRoute);
});

test('states in words that a friend is overdue', async () => {
  await renderFriend({ intervalDays: 7 }, ['2026-06-05']);

  expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
});

test('a dates-only friend has no due date', async () => {
  await renderFriend({ isReachOutEnabled: false });

  expect(screen.getByLabelText('Next due, Off')).toBeOnTheScreen();
});

test('a due friend can be snoozed from the menu', async () => {
  await renderFriend({ createdDate: '2026-01-01' });

  await pressButton('More');
  await pressButton('Snooze');
  await pressButton(/In 3 days/);

  expect(await screen.findByText('Until 18 Jun')).toBeOnTheScreen();
});

test('the menu has no Snooze for a friend who is not due', async () => {
  await renderFriend();

  await pressButton('More');

  await screen.findByRole('button', { name: 'Delete friend' });
  expect(screen.queryByRole('button', { name: 'Snooze' })).toBeNull();
});

test('ending a snooze restores the due date', async () => {
  await renderFriend({
    createdDate: '2026-05-01',
    dueDateOverride: '2026-06-20',
  });

  await pressButton('End snooze');

  expect(screen.getByLabelText('Next due, 31 May')).toBeOnTheScreen();
});

test('the early first reminder of an imported friend is not a snooze', async () => {
  await renderFriend({ dueDateOverride: '2026-06-20' });

  expect(screen.queryByText('Snoozed')).toBeNull();
});

test('archiving can be undone', async () => {
  const { device, friendId } = await renderFriend();
  await pressButton('More');
  await pressButton(/^Archive/);

  await pressButton('Undo');

  expect(device.select(selectFriendById, friendId)?.archivedAt).toBeNull();
});

test('an archived friend can be unarchived from the banner', async () => {
  const { device, friendId } = await renderFriend({
    archivedAt: '2026-01-01T00:00:00.000Z',
  });

  await pressButton('Unarchive');

  expect(device.select(selectFriendById, friendId)?.archivedAt).toBeNull();
});

test('the Delete dialog of a linked friend shows that the link ends', async () => {
  const device = await createSignedInDevice();
  const { firstFriendId } = await linkMembers(
    device,
    await createSignedInDevice({ displayName: 'Jun Lee' }),
  );
  await renderApp(device, 'Friend', { friendId: firstFriendId });

  await pressButton('More');
  await pressButton('Delete friend');

  expect(await screen.findByText(/Your link with Jun ends/)).toBeOnTheScreen();
});

test('shows the not-found state when the friend is deleted while the page is open', async () => {
  const { device, friendId } = await renderFriend();

  await act(() => device.dispatch(deleteRecord('friend', friendId)));

  expect(screen.getByText('No longer on your list')).toBeOnTheScreen();
});
