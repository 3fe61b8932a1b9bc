import { confirmProposal } from '../../src/store/borrowings/borrowingThunks';
import { createLinkedPair } from './devicePairs';
import { getBorrowing } from './readRecords';
import { seedBorrowing } from './seedRecords';

/** `friendId` is Ada's record of Ben. */
export async function createLenderAndBorrower() {
  const { first, second, firstFriendId } = await createLinkedPair(
    'Ada Park',
    'Ben Cole',
  );
  return { ada: first, ben: second, friendId: firstFriendId };
}

/** Ada lends Ben “Piranesi”. `borrowingId` is her copy, and `proposalId` is his. */
export async function createProposal() {
  const devices = await createLenderAndBorrower();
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
