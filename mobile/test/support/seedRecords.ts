import { addDays, getLocalTime } from '../../src/domain/calendarDate';
import { selectToday } from '../../src/store/device/deviceSelectors';
import {
  createRecord,
  createRecordId,
  saveRecordEdits,
} from '../../src/store/records/recordThunks';
import type { RecordFields, WritableEntity } from '../../src/types/records';
import type { TestDevice } from './testDevice';

// Each seed function saves through the store, as a screen does, and returns the record's id.

type Overrides<Name extends WritableEntity> = Partial<RecordFields<Name>>;

export function createFriendFields(
  createdDate: string,
): RecordFields<'friend'> {
  return {
    name: 'Maya Chen',
    phone: null,
    intervalDays: 30,
    showZodiac: false,
    createdDate,
    isReachOutEnabled: true,
    dueDateOverride: null,
    archivedAt: null,
    linkedBirthdayLeadDays: null,
  };
}

export function createContactFields(
  friendId: string,
  localDate: string,
): RecordFields<'connect'> {
  const at = getLocalTime(localDate, 12).toISOString();
  return { friendId, at, localDate, type: 'call', mood: null, note: '' };
}

export function seedFriend(
  device: TestDevice,
  overrides: Overrides<'friend'> = {},
): Promise<string> {
  const fields = createFriendFields(device.select(selectToday));
  return device.dispatch(createRecord('friend', { ...fields, ...overrides }));
}

export function seedContact(
  device: TestDevice,
  friendId: string,
  overrides: Overrides<'connect'> = {},
): Promise<string> {
  const localDate = overrides.localDate ?? device.select(selectToday);
  const fields = createContactFields(friendId, localDate);
  return device.dispatch(createRecord('connect', { ...fields, ...overrides }));
}

export function seedSpecialDate(
  device: TestDevice,
  friendId: string,
  overrides: Overrides<'specialDate'> = {},
): Promise<string> {
  return device.dispatch(
    createRecord('specialDate', {
      friendId,
      kind: 'birthday',
      label: '',
      month: 6,
      day: 20,
      year: null,
      leadDays: 3,
      ...overrides,
    }),
  );
}

export function seedBorrowing(
  device: TestDevice,
  friendId: string,
  overrides: Overrides<'borrowing'> = {},
): Promise<string> {
  const isMoney = overrides.kind === 'money';
  return device.dispatch(
    createRecord('borrowing', {
      friendId,
      direction: 'lent',
      kind: 'item',
      amountMinor: isMoney ? 4_200 : null,
      currency: isMoney ? 'USD' : null,
      itemName: isMoney ? null : 'Piranesi',
      note: '',
      date: device.select(selectToday),
      dueDate: null,
      status: 'open',
      sharedWithUserId: null,
      ...overrides,
    }),
  );
}

export function seedLoveRec(
  device: TestDevice,
  friendId: string,
  overrides: Overrides<'loveRec'> = {},
): Promise<string> {
  return device.dispatch(
    createRecord('loveRec', {
      friendId,
      type: 'rec',
      about: 'me',
      title: 'Past Lives',
      category: 'film',
      note: '',
      direction: 'given',
      status: 'new',
      sharedWithUserId: null,
      createdAt: device.platform.clock.getNow().toISOString(),
      ...overrides,
    }),
  );
}

/** Saves `count` contacts in one transaction. */
export function seedContacts(
  device: TestDevice,
  friendId: string,
  count: number,
  overrides: Overrides<'connect'> = {},
): Promise<void> {
  const fields = {
    ...createContactFields(friendId, device.select(selectToday)),
    ...overrides,
  };
  return device.dispatch(
    saveRecordEdits(
      Array.from({ length: count }, () => ({
        type: 'create',
        entity: 'connect',
        id: createRecordId(),
        fields,
      })),
    ),
  );
}

/** Saves `count` friends, named "Friend 1" and upwards, in one transaction. */
export function seedFriends(device: TestDevice, count: number): Promise<void> {
  const fields = createFriendFields(device.select(selectToday));
  return device.dispatch(
    saveRecordEdits(
      Array.from({ length: count }, (_, index) => ({
        type: 'create',
        entity: 'friend',
        id: createRecordId(),
        fields: { ...fields, name: `Friend ${index + 1}` },
      })),
    ),
  );
}

/** A friend with a 14-day interval and no contact. */
export function seedOverdueFriend(
  device: TestDevice,
  name: string,
  overdueDayCount: number,
  overrides: Partial<RecordFields<'friend'>> = {},
): Promise<string> {
  const intervalDays = 14;
  const createdDate = addDays(
    device.select(selectToday),
    -intervalDays - overdueDayCount,
  );
  return seedFriend(device, {
    name,
    intervalDays,
    createdDate,
    ...overrides,
  });
}
