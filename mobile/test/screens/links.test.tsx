import { act, screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { blockMember, fetchBlocks } from '../../src/store/links/linkThunks';
import { updateAccount } from '../../src/store/session/sessionThunks';
import {
  createLinkedDevices,
  createRequestedDevices,
  createUnlinkedDevices,
} from '../support/linkedDevices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

describe('the Link button', () => {
  test('returns when the request has expired', async () => {
    const { sender } = await createRequestedDevices();
    sender.platform.clock.advanceBy(31 * MS_PER_DAY);
    await sender.sync();

    await renderApp(sender, 'Friends');

    expect(
      await screen.findByRole('button', { name: 'Link with Ada Park' }),
    ).toBeOnTheScreen();
  });

  test('disappears with the badge when the member is no longer discoverable', async () => {
    const { sender, recipient } = await createUnlinkedDevices();
    await recipient.dispatch(updateAccount({ isDiscoverable: false }));
    await renderApp(sender, 'Friends');

    await pressButton('Link with Ada Park');

    await screen.findByText('We can’t find them on Fondly right now.');
    expect(screen.queryByText('on the app')).toBeNull();
  });
});

describe('the Link button of a blocked friend', () => {
  async function pressLinkAfterBlocking() {
    const { sender, recipient } = await createLinkedDevices();
    await sender.dispatch(blockMember(recipient.userId));
    await sender.sync();
    await renderApp(sender, 'Friends');
    await pressButton('Link with Ada Park');
    await screen.findByText('You blocked Ada');
    return sender;
  }

  test('leaves the block in effect when the dialog is cancelled', async () => {
    const device = await pressLinkAfterBlocking();

    await pressButton('Keep blocked');

    expect(await act(() => device.dispatch(fetchBlocks()))).toHaveLength(1);
  });

  test('sends the request after "Unblock and link"', async () => {
    await pressLinkAfterBlocking();

    await pressButton('Unblock and link');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });
});

describe('the friend’s menu', () => {
  test('retains the link when the Unlink dialog is cancelled', async () => {
    const { sender, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });
    await pressButton('More');
    await pressButton('Unlink');
    await screen.findByText('Unlink from Ada?');

    await pressButton('Cancel');

    expect(sender.network.getRequests(`/friends/${friendId}/link`)).toEqual([]);
  });

  test('shows that Unlink needs a connection when offline', async () => {
    const { sender, friendId } = await createLinkedDevices();
    sender.goOffline();
    await renderApp(sender, 'Friend', { friendId });

    await pressButton('More');

    expect(
      await screen.findByRole('button', { name: /Unlink/ }),
    ).toHaveTextContent(/Needs a connection/);
  });
});

describe('blocked members', () => {
  async function createBlockingDevice() {
    const { sender, recipient } = await createRequestedDevices();
    await recipient.dispatch(blockMember(sender.userId));
    return { device: recipient, blockedUserId: sender.userId };
  }

  test('loads the list after a failure and "Try again"', async () => {
    const { device } = await createBlockingDevice();
    device.network.failNext('/blocks', { status: 500 });
    await renderApp(device, 'BlockedMembers');

    await pressButton('Try again');

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
  });

  test('loads the list when the connection returns', async () => {
    const { device } = await createBlockingDevice();
    device.goOffline();
    await renderApp(device, 'BlockedMembers');
    await screen.findByText('Needs a connection');

    await act(() => device.goOnline());

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
  });

  test('still lists the member when Unblock fails', async () => {
    const { device, blockedUserId } = await createBlockingDevice();
    device.network.failNext(`/blocks/${blockedUserId}`, { status: 500 });
    await renderApp(device, 'BlockedMembers');

    await pressButton('Unblock Noor Haddad');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByText('Noor Haddad')).toBeOnTheScreen();
  });
});
