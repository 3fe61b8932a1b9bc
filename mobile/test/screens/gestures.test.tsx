import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { playbackEnded } from '../../src/store/gestures/gesturePlaybackSlice';
import { unlinkFriend } from '../../src/store/links/linkThunks';
import { setNotificationToggle } from '../../src/store/preferences/preferenceThunks';
import { selectGestures } from '../../src/store/records/recordSelectors';
import { LIMITS } from '../../src/types/api';
import {
  createLinkedDevices,
  createUnlinkedDevices,
} from '../support/linkedDevices';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';
import { advanceLongTimers } from '../support/timers';
import { pressButton } from '../support/userActions';

const queryOverlay = () => screen.queryByLabelText('Noor sent you a hug');

describe('sending', () => {
  test.each([
    ['Hug', 'hug', 'soft'],
    ['Love surge', 'love_surge', 'heavy'],
    ['Thinking of you', 'thinking_of_you', 'success'],
  ])('%s sends kind %s with the %s haptic', async (label, kind, haptic) => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });

    await pressButton(label);
    await screen.findByText('Sent');
    await recipient.sync();

    expect(recipient.select(selectGestures)).toMatchObject([{ kind }]);
    expect(sender.platform.haptics.effects).toEqual([haptic]);
  });

  test('has no buttons for an unlinked friend', async () => {
    const { sender, friendId } = await createUnlinkedDevices();

    await renderApp(sender, 'Friend', { friendId });

    await screen.findByText('on the app');
    expect(screen.queryByRole('button', { name: 'Hug' })).toBeNull();
  });

  test('sends one gesture for a double tap', async () => {
    const { sender, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });
    const button = await screen.findByRole('button', { name: 'Hug' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Sent');

    expect(sender.network.getRequests('/gestures')).toHaveLength(1);
  });

  test('sends one gesture when the response arrives between the taps of a double tap', async () => {
    const { sender, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });
    await pressButton('Hug');
    await screen.findByText('Sent');
    sender.platform.clock.advanceBy(200);

    await pressButton('Hug');
    await screen.findByText('Sent');

    expect(sender.network.getRequests('/gestures')).toHaveLength(1);
  });

  test('delivers one gesture for a retry after a lost response', async () => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });
    sender.network.dropNextResponse('/gestures');
    await pressButton('Hug');
    await screen.findByRole('alert');
    sender.platform.clock.advanceBy(1_000);

    await pressButton('Hug');
    await screen.findByText('Sent');
    await recipient.sync();

    expect(recipient.select(selectGestures)).toHaveLength(1);
  });

  test('delivers a second gesture after a successful one', async () => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    await renderApp(sender, 'Friend', { friendId });
    await pressButton('Hug');
    await screen.findByText('Sent');
    sender.platform.clock.advanceBy(1_000);

    await pressButton('Hug');
    await screen.findByText('Sent');
    await recipient.sync();

    expect(recipient.select(selectGestures)).toHaveLength(2);
  });

  test('answers the gesture over the daily limit with a message', async () => {
    const { sender, friendId, deliverGesture } = await createLinkedDevices();
    for (let count = 0; count < LIMITS.gesturesPerDay; count += 1) {
      await deliverGesture('hug');
    }
    await renderApp(sender, 'Friend', { friendId });

    await pressButton('Hug');

    expect(
      await screen.findByText(/plenty of love for one day/),
    ).toBeOnTheScreen();
  });

  test('queues an announcement of the daily limit', async () => {
    const { sender, friendId, deliverGesture } = await createLinkedDevices();
    for (let count = 0; count < LIMITS.gesturesPerDay; count += 1) {
      await deliverGesture('hug');
    }
    await renderApp(sender, 'Friend', { friendId });
    jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();

    await pressButton('Hug');
    await screen.findByText(/plenty of love/);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith(expect.stringContaining('plenty of love'), {
      queue: true,
    });
  });

  test('explains that the friend has unlinked meanwhile', async () => {
    const { sender, recipient, friendId, recipientFriendId } =
      await createLinkedDevices();
    await recipient.dispatch(unlinkFriend(recipientFriendId));
    await renderApp(sender, 'Friend', { friendId });

    await pressButton('Hug');

    expect(
      await screen.findByText('You and Ada are no longer linked.'),
    ).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  test('plays a gesture that arrives while the app is open', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await renderApp(recipient);

    await act(() => deliverGesture('hug'));

    expect(recipient.platform.haptics.effects).toEqual(['soft']);
  });

  test('plays a gesture once when it arrives in the open Inbox', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await renderApp(recipient, 'Inbox');

    await act(() => deliverGesture('hug'));

    expect(recipient.platform.haptics.effects).toEqual(['soft']);
  });

  test('plays nothing on arrival when gesture notifications are off', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await recipient.dispatch(setNotificationToggle('gestures', false));
    await renderApp(recipient);

    await act(() => deliverGesture('hug'));

    expect(queryOverlay()).toBeNull();
  });

  test('plays an unread gesture when the Inbox is opened', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');
    recipient.dispatch(playbackEnded());

    await renderApp(recipient, 'Inbox');

    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('plays a read gesture only when its row is pressed', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');
    await renderApp(
      await createSignedInDevice({ phone: recipient.phone }),
      'Inbox',
    );
    expect(queryOverlay()).toBeNull();

    await pressButton(/Noor sent you a hug/);

    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('removes the overlay without any input', async () => {
    const { recipient, deliverGesture } = await createLinkedDevices();
    await deliverGesture('hug');
    await renderApp(recipient);
    expect(queryOverlay()).toBeOnTheScreen();

    act(() => advanceLongTimers(3_000));

    expect(queryOverlay()).toBeNull();
  });
});
