import { MS_PER_DAY } from '../../src/domain/calendarDate';
import type { WritableEntity } from '../../src/types/records';
import { createFriendFields } from '../support/seedRecords';
import type { Simulation, Values } from './Simulation';

/** Matches each generated text. A text is unique, so it identifies the edit that wrote it. */
export const TEXT_PATTERN = /text-\d+/g;

const createText = (serial: number) => `text-${serial}`;
const createTimestamp = (serial: number, year: number) =>
  new Date(Date.UTC(year, 0) + serial * MS_PER_DAY).toISOString();
const createDate = (serial: number, year: number) =>
  createTimestamp(serial, year).slice(0, 10);

export type PatchFactory = (serial: number, record: Values) => Values;

/** Each factory returns new values for one field, or for a group that is valid only together. */
export const PATCH_FACTORIES: Record<WritableEntity, PatchFactory[]> = {
  friend: [
    serial => ({ name: createText(serial) }),
    serial => ({ intervalDays: 1 + (serial % 365) }),
    (_serial, friend) => ({ showZodiac: !friend.showZodiac }),
  ],
  connect: [
    serial => ({ note: createText(serial) }),
    (_serial, connect) => ({ mood: 1 + ((connect.mood ?? 0) % 5) }),
    serial => ({
      at: createTimestamp(serial, 2020),
      localDate: createDate(serial, 2020),
    }),
  ],
  specialDate: [
    serial => ({ label: createText(serial) }),
    serial => ({
      month: 1 + (serial % 12),
      day: 1 + (serial % 28),
      year: 1900 + (serial % 300),
    }),
  ],
  borrowing: [
    serial => ({ note: createText(serial) }),
    serial => ({ dueDate: createDate(serial, 2030) }),
    (_serial, { status }) => ({
      status: status === 'open' ? 'returned' : 'open',
    }),
    serial =>
      serial % 2 === 0
        ? {
            kind: 'money',
            amountMinor: serial,
            currency: 'USD',
            itemName: null,
          }
        : {
            kind: 'item',
            amountMinor: null,
            currency: null,
            itemName: createText(serial),
          },
  ],
  loveRec: [
    serial => ({ title: createText(serial) }),
    serial => ({ note: createText(serial) }),
    (_serial, { status }) => ({
      status: status === 'liked' ? 'tried' : 'liked',
    }),
  ],
};

const UNEDITED_FIELD_FACTORIES: Record<
  WritableEntity,
  (serial: number) => Values
> = {
  friend: () => createFriendFields('2027-01-01'),
  connect: () => ({ type: 'call' }),
  specialDate: () => ({ kind: 'other', leadDays: 3 }),
  borrowing: serial => ({
    direction: serial % 2 === 0 ? 'lent' : 'borrowed',
    date: createDate(serial, 2020),
  }),
  loveRec: serial => ({
    type: 'rec',
    about: 'me',
    category: 'book',
    direction: 'given',
    createdAt: createTimestamp(serial, 2020),
  }),
};

/** Every field of a new record, except `friendId` and `sharedWithUserId`. */
export function createFields(
  simulation: Simulation,
  entity: WritableEntity,
): Values {
  return Object.assign(
    UNEDITED_FIELD_FACTORIES[entity](simulation.createSerialNumber()),
    ...PATCH_FACTORIES[entity].map(createPatch =>
      createPatch(simulation.createSerialNumber(), {}),
    ),
  );
}

/** The same for every copy of a record: a borrowing's `date` and a loveRec's `createdAt` are unique and never edited. */
export function getOriginKey(entity: string, record: Values): string {
  if (entity === 'borrowing') {
    return record.date;
  }
  return entity === 'loveRec' ? record.createdAt : record.id;
}
