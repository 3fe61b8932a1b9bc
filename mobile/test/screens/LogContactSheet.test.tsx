import { act, screen } from '@testing-library/react-native';

import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { loadContacts } from '../support/readRecords';
import { findDatePicker, pickDate, renderApp } from '../support/renderApp';
import { seedContact, seedOverdueFriend } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import {
  enterText,
  pressButton,
  selectOption,
  waitUntilLogSheetCloses,
} from '../support/userActions';

async function openNewContact() {
  const device = await createOfflineDevice();
  const friendId = await seedOverdueFriend(device, 'Maya Okafor', 10);
  await renderApp(device);
  await pressButton('Log contact');
  return { device, friendId };
}

/** Logs a contact with one tap, then opens it through "Add a note". */
async function openLoggedContact() {
  const device = await createOfflineDevice();
  const friendId = await seedOverdueFriend(device, 'Maya Okafor', 30);
  await seedContact(device, friendId, { localDate: '2026-05-20' });
  await renderApp(device, 'DueFriends');
  await pressButton('Log today with Maya Okafor');
  await pressButton('Add a note');
  await screen.findByText('Edit contact');
  return { device, friendId };
}

async function saveAndWaitUntilClosed() {
  await pressButton('Save');
  await waitUntilLogSheetCloses();
}

describe('a new contact', () => {
  test('saves the date, type, mood and trimmed note', async () => {
    const { device, friendId } = await openNewContact();

    await pressButton('Date, Today');
    await pickDate('2026-06-12');
    await selectOption('Meet');
    await selectOption('Good');
    await enterText('Note', '  Ramen after climbing\n');
    await saveAndWaitUntilClosed();

    expect(await loadContacts(device, friendId)).toMatchObject([
      {
        localDate: '2026-06-12',
        type: 'meet',
        mood: 4,
        note: 'Ramen after climbing',
      },
    ]);
  });

  test('a second press clears the mood', async () => {
    const { device, friendId } = await openNewContact();

    await selectOption('Good');
    await selectOption('Good');
    await saveAndWaitUntilClosed();

    expect(await loadContacts(device, friendId)).toMatchObject([
      { mood: null },
    ]);
  });

  test('the picker offers no future date', async () => {
    await openNewContact();

    await pressButton('Date, Today');

    expect((await findDatePicker()).maximumDate).toBe('2026-06-15');
  });

  test('the next reminder follows the picked date', async () => {
    await openNewContact();
    expect(
      await screen.findByText('Next reminder on 29 June'),
    ).toBeOnTheScreen();

    await pressButton('Date, Today');
    await pickDate('2026-06-10');

    expect(
      await screen.findByText('Next reminder on 24 June'),
    ).toBeOnTheScreen();
  });

  test('a note over 2,000 characters is rejected and stays in its field', async () => {
    await openNewContact();
    const note = 'a'.repeat(2_001);

    await enterText('Note', note);
    await pressButton('Save');

    expect(
      await screen.findByText('Keep it to 2,000 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  test('closing asks before it discards a note', async () => {
    await openNewContact();
    await enterText('Note', 'Half a thought');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('stays with its friend when another friend becomes the most overdue', async () => {
    const { device, friendId } = await openNewContact();
    await enterText('Note', 'For Maya');

    await act(() => seedOverdueFriend(device, 'Ana Silva', 20));
    await saveAndWaitUntilClosed();

    expect(await loadContacts(device, friendId)).toMatchObject([
      { note: 'For Maya' },
    ]);
  });

  test('retains the note on screen when its friend is deleted', async () => {
    const { device, friendId } = await openNewContact();
    await enterText('Note', 'For Maya');

    await act(() => device.dispatch(deleteRecord('friend', friendId)));
    await pressButton('Save');

    expect(
      await screen.findByText(/This friend was deleted/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('For Maya');
  });
});

describe('an existing contact', () => {
  test('saves only the edited fields', async () => {
    const { device, friendId } = await openLoggedContact();
    const [connect] = await loadContacts(device, friendId);
    await enterText('Note', 'Added later');

    await act(() =>
      device.dispatch(updateRecord('connect', connect!.id, { mood: 5 })),
    );
    await saveAndWaitUntilClosed();

    expect((await loadContacts(device, friendId))[0]).toMatchObject({
      id: connect!.id,
      note: 'Added later',
      mood: 5,
    });
  });

  test('backdating the latest contact reports that the friend stays due', async () => {
    await openLoggedContact();

    await pressButton('Date, Today');
    await pickDate('2026-05-01');

    expect(await screen.findByText('Maya will still be due')).toBeOnTheScreen();
  });

  test('deleting the latest contact moves the due date back', async () => {
    await openLoggedContact();

    await pressButton('Delete contact');
    await pressButton('Delete');
    await waitUntilLogSheetCloses();

    expect(await screen.findByText('12 days overdue')).toBeOnTheScreen();
  });
});
