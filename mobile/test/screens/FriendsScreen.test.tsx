import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { linkMembers, seedMemberFriend } from '../support/accounts';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedContact, seedFriend, seedFriends } from '../support/seedRecords';
import {
  createOfflineDevice,
  createSignedInDevice,
} from '../support/testDevice';
import { enterText, pressButton, selectOption } from '../support/userActions';

const ARCHIVED_AT = '2020-01-01T00:00:00.000Z';
const OVERDUE_CREATED_DATE = '2020-01-01';

const queryRow = (name: string) =>
  screen.queryByRole('button', { name: new RegExp(name) });
const findRow = (name: string) =>
  screen.findByRole('button', { name: new RegExp(name) });
const enterQuery = (query: string) =>
  enterText('Search friends and notes', query);

test('an empty list offers to add a friend', async () => {
  await renderApp(await createOfflineDevice(), 'Friends');

  await pressButton('Add a friend');

  expect(
    await screen.findByRole('heading', { name: 'New friend' }),
  ).toBeOnTheScreen();
});

test('lists friends by name', async () => {
  const device = await createOfflineDevice();
  await seedFriend(device, { name: 'Zoë Smith' });
  await seedFriend(device, { name: 'Élise Smith' });
  await seedFriend(device, { name: 'anna Smith' });

  await renderApp(device, 'Friends');

  expect(screen.getAllByText(/Smith/).map(text => text.props.children)).toEqual(
    ['anna Smith', 'Élise Smith', 'Zoë Smith'],
  );
});

test('a row opens its friend', async () => {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device, { name: 'Maya Chen' });
  await renderApp(device, 'Friends');

  fireEvent.press(await findRow('Maya Chen'));

  await screen.findByText('When did you last catch up?');
  expect(getCurrentRoute()).toEqual({ name: 'Friend', params: { friendId } });
});

test('mounts only the first rows of 1,500 friends', async () => {
  const device = await createOfflineDevice();
  await seedFriends(device, 1_500);

  await renderApp(device, 'Friends');

  expect(screen.getByText('All 1,500')).toBeOnTheScreen();
  expect(screen.getAllByText('Due in 30 days').length).toBeLessThan(30);
});

describe('filters', () => {
  test('Due lists only due friends', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, {
      name: 'Maya Chen',
      createdDate: OVERDUE_CREATED_DATE,
    });
    await seedFriend(device, { name: 'Jun Lee' });
    await renderApp(device, 'Friends');

    await selectOption('Due 1');

    expect(queryRow('Maya Chen')).toBeOnTheScreen();
    expect(queryRow('Jun Lee')).toBeNull();
  });

  test('an archived friend is listed only under Archived', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Owen Price', archivedAt: ARCHIVED_AT });
    await renderApp(device, 'Friends');
    expect(queryRow('Owen Price')).toBeNull();

    await selectOption('Archived 1');

    expect(queryRow('Owen Price')).toBeOnTheScreen();
  });

  test('a linked friend counts as Linked and not as On the app', async () => {
    const device = await createSignedInDevice();
    await linkMembers(device, await createSignedInDevice());

    await renderApp(device, 'Friends');

    expect(screen.getByRole('radio', { name: 'Linked 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'On the app' })).toBeOnTheScreen();
  });

  test('On the app lists an unlinked member with a Link button', async () => {
    const device = await createSignedInDevice();
    await seedMemberFriend(device, await createSignedInDevice());
    await device.sync();
    await renderApp(device, 'Friends');

    await selectOption('On the app 1');

    expect(screen.getByText('Link')).toBeOnTheScreen();
  });

  test('an empty filter leads back to all friends', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Maya Chen' });
    await renderApp(device, 'Friends');
    await selectOption('Linked');

    fireEvent.press(screen.getByRole('button', { name: 'Show all friends' }));

    expect(queryRow('Maya Chen')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['a name without its accent', 'brid'],
    ['a formatted number', '(303) 555-01'],
  ])('finds a friend by %s', async (_description, query) => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Bríd Murphy', phone: '+13035550199' });
    await seedFriend(device, { name: 'Jun Lee' });
    await renderApp(device, 'Friends');

    await enterQuery(query);

    await waitFor(() => expect(queryRow('Jun Lee')).toBeNull());
    expect(queryRow('Bríd Murphy')).toBeOnTheScreen();
  });

  test('shows the note that matches', async () => {
    const device = await createOfflineDevice();
    await seedContact(device, await seedFriend(device), {
      note: 'Moving to Málaga',
    });
    await renderApp(device, 'Friends');

    await enterQuery('malaga');

    expect(await screen.findByText('“Moving to Málaga”')).toBeOnTheScreen();
  });

  test('lists a match by name before a match by note', async () => {
    const device = await createOfflineDevice();
    await seedContact(
      device,
      await seedFriend(device, { name: 'Anna Smith' }),
      { note: 'Met Zoë' },
    );
    await seedFriend(device, { name: 'Zoë Smith' });
    await renderApp(device, 'Friends');

    await enterQuery('zoe');

    await screen.findByText('“Met Zoë”');
    expect(
      screen.getAllByText(/Smith/).map(text => text.props.children),
    ).toEqual(['Zoë Smith', 'Anna Smith']);
  });

  test('finds an archived friend under All', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Owen Price', archivedAt: ARCHIVED_AT });
    await renderApp(device, 'Friends');

    await enterQuery('owen');

    expect(await findRow('Owen Price')).toBeOnTheScreen();
  });

  test('offers the matches that a filter hides', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Jun Lee' });
    await renderApp(device, 'Friends');
    await selectOption('Due');
    await enterQuery('jun');

    await pressButton('Search all friends');

    expect(queryRow('Jun Lee')).toBeOnTheScreen();
  });

  test('shows the no-results state when nothing matches', async () => {
    const device = await createOfflineDevice();
    await seedContact(device, await seedFriend(device), { note: 'Ramen' });
    await renderApp(device, 'Friends');

    await enterQuery('%');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
