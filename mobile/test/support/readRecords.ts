import { loadContactLog } from '../../src/store/contacts/contactLogThunks';
import { selectBorrowings } from '../../src/store/records/recordSelectors';
import type { Borrowing, Connect } from '../../src/types/api';
import type { TestDevice } from './testDevice';

export async function loadContacts(
  device: TestDevice,
  friendId: string,
): Promise<Connect[]> {
  return (await device.dispatch(loadContactLog(friendId, 10))).connects;
}

/** Returns the device's only borrowing. */
export function getBorrowing(device: TestDevice): Borrowing {
  const [borrowing, ...others] = device.select(selectBorrowings);
  if (!borrowing || others.length > 0) {
    throw new Error('The device must have exactly one borrowing');
  }
  return borrowing;
}

export async function countRows(
  device: TestDevice,
  table: string,
): Promise<number> {
  return (await device.platform.sqlite.execute(`SELECT * FROM ${table}`))
    .length;
}
