import { confirmProposal } from '../../src/store/borrowings/borrowingThunks';
import { selectBorrowings } from '../../src/store/records/recordSelectors';
import type { Borrowing } from '../../src/types/api';
import { linkMembers } from './accounts';
import { seedBorrowing } from './seedRecords';
import { createSignedInDevice, type TestDevice } from './testDevice';

/** Returns the device's only borrowing. */
export function getBorrowing(device: TestDevice): Borrowing {
  const [borrowing, ...others] = device.select(selectBorrowings);
  if (!borrowing || others.length > 0) {
    throw new Error('The device must have exactly one borrowing');
  }
  return borrowing;
}

/** Neither device pulls by itself. `friendId` is Ada's record of Ben, and `otherFriendId` is Ben's of Ada. */
export async function createLinkedDevices() {
  const ada = await createSignedInDevice({
    displayName: 'Ada Park',
    isRealtimeEnabled: false,
  });
  const ben = await createSignedInDevice({
    displayName: 'Ben Cole',
    isRealtimeEnabled: false,
  });
  const { firstFriendId, secondFriendId } = await linkMembers(ada, ben);
  return { ada, ben, friendId: firstFriendId, otherFriendId: secondFriendId };
}

/** Ada lends Ben “Piranesi”. `borrowingId` is her copy, and `proposalId` is his. */
export async function createProposal() {
  const devices = await createLinkedDevices();
  const { ada, ben, friendId } = devices;
  const borrowingId = await seedBorrowing(ada, friendId, {
    sharedWithUserId: ben.userId,
  });
  await ada.sync();
  await ben.sync();
  return { ...devices, borrowingId, proposalId: getBorrowing(ben).id };
}

export async function createConfirmedBorrowing() {
  const proposal = await createProposal();
  const { ada, ben } = proposal;
  await ben.dispatch(confirmProposal(getBorrowing(ben)));
  await ada.sync();
  return proposal;
}
