import { act, fireEvent, screen } from '@testing-library/react-native';

import { declineProposal } from '../../src/store/borrowings/borrowingThunks';
import { selectBorrowings } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import { getBorrowing } from '../support/readRecords';
import { renderApp } from '../support/renderApp';
import { seedBorrowing } from '../support/seedRecords';
import {
  createConfirmedBorrowing,
  createLenderAndBorrower,
  createProposal,
} from '../support/sharedBorrowings';
import { advanceLongTimers } from '../support/timers';
import { pressButton } from '../support/userActions';

describe('the creator', () => {
  test('is shown who will be asked to confirm, and who gets the note', async () => {
    const { ada, friendId } = await createLenderAndBorrower();

    await renderApp(ada, 'BorrowingEdit', { friendId });

    expect(
      screen.getByText('You’re linked, so Ben will be asked to confirm.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note, shared with Ben')).toBeOnTheScreen();
  });

  test('cannot change the friend of a shared borrowing', async () => {
    const { ada, borrowingId } = await createProposal();

    await renderApp(ada, 'BorrowingEdit', { borrowingId });

    expect(screen.getByText('Ben Cole')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Friend,/ })).toBeNull();
  });

  test('withdraws a proposal', async () => {
    const { ada, ben, borrowingId } = await createProposal();
    await renderApp(ada, 'BorrowingEdit', { borrowingId });
    await pressButton('Withdraw borrowing');

    await pressButton('Withdraw');

    await screen.findByText('Borrowing withdrawn');
    await act(() => ada.sync());
    await ben.sync();
    expect(ben.select(selectBorrowings)).toEqual([]);
  });

  test('is shown what deleting a confirmed borrowing does to the other copy', async () => {
    const { ada, borrowingId } = await createConfirmedBorrowing();
    await renderApp(ada, 'BorrowingEdit', { borrowingId });

    await pressButton('Delete borrowing');

    expect(
      screen.getByText(/Ben keeps theirs, marked unlinked/),
    ).toBeOnTheScreen();
  });

  test('shares a declined borrowing again', async () => {
    const { ada, ben, borrowingId } = await createProposal();
    await ben.dispatch(declineProposal(getBorrowing(ben)));
    await ada.sync();
    // A share that is older than the decline would be stale.
    ada.platform.clock.advanceBy(60_000);
    await renderApp(ada, 'BorrowingEdit', { borrowingId });

    await pressButton('Share');

    await screen.findByText('Ben will be asked to confirm');
    await act(() => ada.sync());
    expect(getBorrowing(ada).syncState).toBe('proposed');
  });

  test('shares a private borrowing from the Friend page', async () => {
    const { ada, friendId } = await createLenderAndBorrower();
    await seedBorrowing(ada, friendId, { itemName: 'Tent' });
    await ada.sync();
    await renderApp(ada, 'Friend', { friendId });

    await pressButton('Share Tent');

    expect(await screen.findByText('proposed')).toBeOnTheScreen();
  });

  test('edits a copy whose friend was deleted', async () => {
    const { ada, friendId, borrowingId } = await createConfirmedBorrowing();
    await ada.dispatch(deleteRecord('friend', friendId));
    await ada.sync();
    await renderApp(ada, 'BorrowingEdit', { borrowingId });

    await pressButton('Mark returned');

    await screen.findByText('Marked returned');
    await act(() => ada.sync());
    expect(getBorrowing(ada)).toMatchObject({
      syncState: 'unlinked',
      status: 'returned',
    });
    expect(ada.select(selectFailedChanges)).toEqual([]);
  });
});

describe('the recipient of a proposal', () => {
  test('has no editable fields', async () => {
    const { ben, proposalId } = await createProposal();

    await renderApp(ben, 'BorrowingEdit', { borrowingId: proposalId });

    expect(screen.getByText('Ada lent you “Piranesi”')).toBeOnTheScreen();
    expect(screen.queryByLabelText('What is it?')).toBeNull();
  });

  test('confirms it from its screen', async () => {
    const { ben, proposalId } = await createProposal();
    await renderApp(ben, 'BorrowingEdit', { borrowingId: proposalId });

    await pressButton('Confirm');

    await screen.findByRole('tab', { name: 'Home' });
    expect(getBorrowing(ben).syncState).toBe('confirmed');
  });

  test('is still shown it when the tombstone arrives before the response to Decline', async () => {
    const { ben, proposalId } = await createProposal();
    await renderApp(ben, 'BorrowingEdit', { borrowingId: proposalId });
    const response = ben.network.holdNextResponse(
      `/borrowings/${proposalId}/decline`,
    );
    // pressButton would wait for the held response.
    fireEvent.press(await screen.findByRole('button', { name: 'Decline' }));
    await act(() => response.arrived);

    await act(() => ben.sync());

    expect(screen.getByText('Ada lent you “Piranesi”')).toBeOnTheScreen();
    response.release();
    await screen.findByRole('tab', { name: 'Home' });
  });

  test.each(['Confirm', 'Decline'])(
    'needs a connection to %s',
    async answer => {
      const { ben } = await createProposal();
      ben.goOffline();
      await renderApp(ben, 'Inbox');

      await pressButton(answer);

      expect(
        await screen.findByRole('alert', { name: 'Needs a connection' }),
      ).toBeOnTheScreen();
      expect(getBorrowing(ben).syncState).toBe('proposed');
    },
  );

  test('is shown the new version instead of confirming a stale one', async () => {
    const { ada, ben, borrowingId } = await createProposal();
    await renderApp(ben, 'Inbox');
    await ada.dispatch(
      updateRecord('borrowing', borrowingId, { itemName: 'Circe' }),
    );
    await ada.sync();

    await pressButton('Confirm');

    expect(await screen.findByText(/^Ada just changed this/)).toBeOnTheScreen();
    expect(screen.getByText('Ada lent you “Circe”')).toBeOnTheScreen();
    expect(getBorrowing(ben).syncState).toBe('proposed');
  });

  test('is shown that it was withdrawn before the answer', async () => {
    const { ada, ben, borrowingId } = await createProposal();
    await renderApp(ben, 'Inbox');
    await ada.dispatch(deleteRecord('borrowing', borrowingId));
    await ada.sync();

    await pressButton('Confirm');

    expect(
      await screen.findByText('This borrowing no longer needs an answer'),
    ).toBeOnTheScreen();
  });
});

describe('the card that replaces an answered one', () => {
  async function declineFirstOfTwoProposals() {
    const { ada, ben, friendId } = await createProposal();
    await seedBorrowing(ada, friendId, { sharedWithUserId: ben.userId });
    await ada.sync();
    await ben.sync();
    await renderApp(ben, 'Inbox');
    const [button] = await screen.findAllByRole('button', { name: 'Decline' });
    await act(async () => fireEvent.press(button));
    await screen.findByText(/^Declined/);
  }

  test('ignores the second tap of a double tap', async () => {
    await declineFirstOfTwoProposals();

    await pressButton('Decline');

    expect(screen.getByText('Waiting for you')).toBeOnTheScreen();
  });

  test('takes a press after the double tap interval', async () => {
    await declineFirstOfTwoProposals();
    act(() => advanceLongTimers(500));

    await pressButton('Decline');

    expect(await screen.findByText('All quiet here')).toBeOnTheScreen();
  });
});
