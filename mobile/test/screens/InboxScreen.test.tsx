import { act, screen, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { confirmProposal } from '../../src/store/borrowings/borrowingThunks';
import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { selectUnreadInboxCount } from '../../src/store/inbox/inboxSelectors';
import { deleteRecord } from '../../src/store/records/recordThunks';
import {
  selectBorrowings,
  selectFriends,
  selectLoveRecs,
} from '../../src/store/records/recordSelectors';
import {
  createLinkedDevices,
  createRequestedDevices,
} from '../support/linkedDevices';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedBorrowing, seedFriend, seedLoveRec } from '../support/seedRecords';
import { createSignedInDevice } from '../support/testDevice';
import { pressButton, pressControl } from '../support/userActions';

describe('link requests', () => {
  test('shows that an unknown number is not in the friends', async () => {
    const { recipient } = await createRequestedDevices();

    await renderApp(recipient, 'Inbox');

    expect(
      await screen.findByText(/^\+1 303 .* · not in your friends$/),
    ).toBeOnTheScreen();
  });

  test('shows the saved name when the sender uses another', async () => {
    const { sender, recipient } = await createRequestedDevices();
    await seedFriend(recipient, { name: 'Plumber', phone: sender.phone });
    await recipient.sync();

    await renderApp(recipient, 'Inbox');

    expect(
      await screen.findByText(/in your friends as Plumber$/),
    ).toBeOnTheScreen();
  });

  test('links the friend chosen under "Which friend is this?"', async () => {
    const { sender, recipient } = await createRequestedDevices();
    const friendId = await seedFriend(recipient, { name: 'Nunu', phone: null });
    await renderApp(recipient, 'Inbox');

    await pressButton('Accept Noor Haddad');
    await pressButton(/Nunu/);

    await screen.findByText('You and Nunu are linked');
    expect(recipient.select(selectFriendById, friendId)?.linkedUserId).toBe(
      sender.userId,
    );
  });

  test('adds the sender to the friends for "New friend"', async () => {
    const { sender, recipient } = await createRequestedDevices();
    await seedFriend(recipient, { name: 'Nunu', phone: null });
    await renderApp(recipient, 'Inbox');

    await pressButton('Accept Noor Haddad');
    await pressButton(/New friend/);

    await screen.findByText('You and Noor are linked');
    expect(recipient.select(selectFriends)).toContainEqual(
      expect.objectContaining({
        name: 'Noor Haddad',
        linkedUserId: sender.userId,
      }),
    );
  });

  test('explains that a request was cancelled before Accept', async () => {
    const { sender, recipient, friendId } = await createRequestedDevices();
    await sender.dispatch(deleteRecord('friend', friendId));
    await sender.sync();
    await renderApp(recipient, 'Inbox');

    await pressButton('Accept Noor Haddad');

    expect(
      await screen.findByText('That request is no longer open.'),
    ).toBeOnTheScreen();
  });

  test('removes the request of a sender who is blocked', async () => {
    const { recipient } = await createRequestedDevices();
    await renderApp(recipient, 'Inbox');

    await pressButton('More options for Noor Haddad');
    await pressButton('Block');
    await screen.findByText('Block Noor?');
    await pressButton('Block');

    await screen.findByText('Noor is blocked');
    expect(screen.queryByText('Noor Haddad wants to link')).toBeNull();
  });

  test('hides a request after 30 days', async () => {
    const { recipient } = await createRequestedDevices();
    recipient.platform.clock.advanceBy(31 * MS_PER_DAY);
    await recipient.sync();

    await renderApp(recipient, 'Inbox');

    expect(await screen.findByText('All quiet here')).toBeOnTheScreen();
  });

  test('shows that Accept needs a connection when offline', async () => {
    const { recipient } = await createRequestedDevices();
    recipient.goOffline();
    await renderApp(recipient, 'Inbox');

    await pressButton('Accept Noor Haddad');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Needs a connection',
    );
  });
});

describe('unread items', () => {
  test('marks an item as new for one visit', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');
    await renderApp(recipient, 'Inbox');
    expect(await screen.findByText(/^New ·\s+Just now$/)).toBeOnTheScreen();

    await pressControl('tab', 'Home');
    await pressControl('tab', 'Inbox');

    expect(screen.queryByText(/^New/)).toBeNull();
  });

  test('clears the tab badge after a visit', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');
    await renderApp(recipient);

    await pressControl('tab', 'Inbox, 1 new');
    await pressControl('tab', 'Home');

    expect(screen.getByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('leaves an item unread that arrives while the app is in the background', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await renderApp(recipient, 'Inbox');
    await act(async () =>
      recipient.platform.appLifecycle.setIsForeground(false),
    );

    await act(() => deliverGesture('hug'));

    expect(recipient.select(selectUnreadInboxCount)).toBe(1);
  });

  test('counts none of a new device’s history as unread, also after a restart', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');

    const newDevice = await createSignedInDevice({ phone: recipient.phone });
    await newDevice.restart();

    expect(newDevice.select(selectUnreadInboxCount)).toBe(0);
  });
});

test('shows gestures beyond the latest five after "Show all"', async () => {
  const { recipient, deliverGesture } = await createLinkedDevices();
  await deliverGesture('love_surge');
  for (let count = 0; count < 5; count += 1) {
    await deliverGesture('hug');
  }
  await renderApp(
    await createSignedInDevice({ phone: recipient.phone }),
    'Inbox',
  );
  expect(screen.queryByText('Noor sent a love surge')).toBeNull();

  await pressButton('Show all');

  expect(await screen.findByText('Noor sent a love surge')).toBeOnTheScreen();
});

describe('updates', () => {
  test('opens the love or rec that was shared', async () => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    await seedLoveRec(sender, friendId, {
      title: 'Piranesi',
      sharedWithUserId: recipient.userId,
    });
    await sender.sync();
    await recipient.sync();
    await renderApp(recipient, 'Inbox');

    await pressButton(/Noor shared “Piranesi”/);

    const [loveRec] = recipient.select(selectLoveRecs);
    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'LoveRecEdit',
        params: { loveRecId: loveRec?.id },
      }),
    );
  });

  test('opens the borrowing that was confirmed', async () => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    const borrowingId = await seedBorrowing(sender, friendId, {
      sharedWithUserId: recipient.userId,
    });
    await sender.sync();
    await recipient.sync();
    await recipient.dispatch(
      confirmProposal(recipient.select(selectBorrowings)[0]!),
    );
    await sender.sync();
    await renderApp(sender, 'Inbox');

    await pressButton(/Ada confirmed/);

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'BorrowingEdit',
        params: { borrowingId },
      }),
    );
  });

  test('opens the friend who accepted a request', async () => {
    const { sender, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Inbox');

    await pressButton(/Ada is now linked with you/);

    expect(getCurrentRoute()).toEqual({ name: 'Friend', params: { friendId } });
  });
});

test('hides the items of a friend who was deleted offline', async () => {
  const { recipient, recipientFriendId, deliverGesture } =
    await createLinkedDevices();
  await deliverGesture('hug');
  recipient.goOffline();
  await recipient.dispatch(deleteRecord('friend', recipientFriendId));

  await renderApp(recipient, 'Inbox');

  expect(await screen.findByText('All quiet here')).toBeOnTheScreen();
});
