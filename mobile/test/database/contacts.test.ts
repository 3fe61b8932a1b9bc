import { addDays } from '../../src/domain/calendarDate';
import {
  loadContactLog,
  searchContactNotes,
} from '../../src/store/contacts/contactLogThunks';
import { createDeviceWithFriend } from '../support/devicePairs';
import { seedContact } from '../support/seedRecords';

async function createDeviceWithNotes(...notes: string[]) {
  const { device, friendId } = await createDeviceWithFriend();
  device.goOffline();
  for (const [index, note] of notes.entries()) {
    await seedContact(device, friendId, {
      note,
      localDate: addDays('2026-05-01', index),
    });
  }
  const findNotes = async (query: string) =>
    (await device.dispatch(searchContactNotes(query))).map(({ note }) => note);
  return { device, friendId, findNotes };
}

test('a contact log page holds the latest contacts and the total count', async () => {
  const { device, friendId } = await createDeviceWithNotes(
    'First',
    'Second',
    'Third',
  );

  expect(await device.dispatch(loadContactLog(friendId, 2))).toMatchObject({
    connects: [{ note: 'Third' }, { note: 'Second' }],
    totalCount: 3,
  });
});

test('a note is stored exactly as typed', async () => {
  const note = 'She said "it\'s 100%" \\ \n\t🎉 שלום ]}, ';
  const { device, friendId } = await createDeviceWithNotes(note);

  const { connects } = await device.dispatch(loadContactLog(friendId, 1));

  expect(connects).toMatchObject([{ note }]);
});

describe('note search', () => {
  test.each([
    ['brid', 'Lunch with Bríd'],
    ['LUKASZ', 'Met Łukasz'],
    [' tea  green ', 'Green tea in the park'],
    ['100%', 'Scored 100% today'],
  ])('%j finds %j', async (query, note) => {
    const { findNotes } = await createDeviceWithNotes(note, 'Unrelated');

    expect(await findNotes(query)).toEqual([note]);
  });

  test.each(['%', '_', "' OR 1 = 1 --", ' '])(
    '%j does not match every note',
    async query => {
      const { findNotes } = await createDeviceWithNotes('Coffee or 1 tea');

      expect(await findNotes(query)).toEqual([]);
    },
  );

  test("returns only a friend's latest matching note", async () => {
    const { findNotes } = await createDeviceWithNotes(
      'Coffee in May',
      'Coffee again',
      'A walk',
    );

    expect(await findNotes('coffee')).toEqual(['Coffee again']);
  });
});
