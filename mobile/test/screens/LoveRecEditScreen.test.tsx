import { screen, waitFor } from '@testing-library/react-native';

import { selectLoveRecs } from '../../src/store/records/recordSelectors';
import { deleteRecord } from '../../src/store/records/recordThunks';
import { LIMITS } from '../../src/types/api';
import { createLinkedPair } from '../support/devicePairs';
import { renderApp } from '../support/renderApp';
import { seedFriend, seedLoveRec } from '../support/seedRecords';
import { createOfflineDevice, type TestDevice } from '../support/testDevice';
import {
  enterText,
  pressButton,
  saveAndClose,
  selectOption,
  selectPickerIndex,
} from '../support/userActions';

async function renderWithUnlinkedFriend() {
  const device = await createOfflineDevice();
  await renderApp(device, 'LoveRecEdit', {
    friendId: await seedFriend(device),
  });
  return device;
}

async function renderWithLinkedFriend() {
  const { first, firstFriendId } = await createLinkedPair();
  first.goOffline();
  await renderApp(first, 'LoveRecEdit', { friendId: firstFriendId });
  return first;
}

async function createRecipient() {
  const { first, second, firstFriendId, secondFriendId } =
    await createLinkedPair();
  await seedLoveRec(first, firstFriendId, { sharedWithUserId: second.userId });
  await first.sync();
  await second.sync();
  return { recipient: second, friendId: secondFriendId };
}

async function renderOnlyRecord(device: TestDevice) {
  device.goOffline();
  const [loveRec] = device.select(selectLoveRecs);
  await renderApp(device, 'LoveRecEdit', { loveRecId: loveRec?.id });
}

describe('a new record', () => {
  test('can be a recommendation received from an unlinked friend', async () => {
    const device = await renderWithUnlinkedFriend();
    await selectOption('From Maya');
    await enterText('Title', '  Past \n Lives ');
    await selectPickerIndex('Category', 1);

    await saveAndClose();

    expect(device.select(selectLoveRecs)).toMatchObject([
      {
        type: 'rec',
        direction: 'received',
        about: 'friend',
        title: 'Past Lives',
        category: 'film',
      },
    ]);
  });

  test('can be the member’s own love', async () => {
    const device = await renderWithUnlinkedFriend();
    await selectOption('Love');
    await enterText('Title', 'Cold swims');

    await saveAndClose();

    expect(device.select(selectLoveRecs)).toMatchObject([
      { type: 'love', direction: 'given', about: 'me' },
    ]);
  });

  test('requires a title', async () => {
    await renderWithUnlinkedFriend();
    await enterText('Title', '   ');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  test('rejects a note over the limit', async () => {
    await renderWithUnlinkedFriend();
    await enterText('Note', 'a'.repeat(LIMITS.noteLength + 1));

    await pressButton('Save');

    expect(
      await screen.findByText('Keep it to 2,000 characters'),
    ).toBeOnTheScreen();
  });

  test('has no Share switch for an unlinked friend', async () => {
    await renderWithUnlinkedFriend();

    expect(
      screen.getByRole('button', { name: 'Friend, Maya Chen' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test('is private by default for a linked friend', async () => {
    const device = await renderWithLinkedFriend();
    await enterText('Title', 'Piranesi');

    await saveAndClose();

    expect(device.select(selectLoveRecs)).toMatchObject([
      { sharedWithUserId: null },
    ]);
  });
});

describe('a received copy', () => {
  test('has no editable title', async () => {
    const { recipient } = await createRecipient();

    await renderOnlyRecord(recipient);

    expect(
      screen.getByRole('heading', { name: 'Past Lives' }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  test('saves its status at once', async () => {
    const { recipient } = await createRecipient();
    await renderOnlyRecord(recipient);

    await selectOption('Liked');

    await waitFor(() =>
      expect(recipient.select(selectLoveRecs)).toMatchObject([
        { status: 'liked' },
      ]),
    );
  });

  test('is deleted after confirmation', async () => {
    const { recipient } = await createRecipient();
    await renderOnlyRecord(recipient);
    await pressButton('Delete recommendation');

    await pressButton('Delete');

    await screen.findByText('Recommendation deleted');
    expect(recipient.select(selectLoveRecs)).toEqual([]);
  });

  test('is editable after its friend is deleted', async () => {
    const { recipient, friendId } = await createRecipient();
    await recipient.dispatch(deleteRecord('friend', friendId));
    await renderOnlyRecord(recipient);
    await enterText('Title', 'Past Lives (2023)');

    await saveAndClose();

    expect(recipient.select(selectLoveRecs)).toMatchObject([
      { title: 'Past Lives (2023)', syncState: 'unlinked' },
    ]);
  });
});

test('an unknown loveRecId shows the not-found state', async () => {
  await renderApp(await createOfflineDevice(), 'LoveRecEdit', {
    loveRecId: 'unknown',
  });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
