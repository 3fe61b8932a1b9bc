import type { Dependencies } from '../../core/dependencies.js';
import { ApiError, createFieldError } from '../../core/errors.js';
import { isLive, type StoredRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { runWrite } from '../runWrite.js';
import {
  findSharingUserIds,
  getCounterpart,
  isIncomingProposal,
  loadCounterparts,
} from '../sharing/copies.js';
import { replaceEarlierCopies } from '../sharing/earlierCopies.js';
import { releaseCounterpart } from '../sharing/mirror.js';
import {
  type BorrowingCopy,
  borrowingPolicy,
  notifyBorrowingUpdate,
} from './borrowingPolicy.js';

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `No borrowing has the id ${id}`);
}

function checkIncomingProposal(copy: BorrowingCopy): void {
  if (!isIncomingProposal(copy)) {
    throw new ApiError(
      'not_pending',
      `Borrowing ${copy.id} is not an incoming proposal`,
    );
  }
}

/** Runs `work` with the owners of both copies locked and the counterpart loaded. */
function answerProposal(
  dependencies: Dependencies,
  userId: string,
  id: string,
  work: (
    write: WriteTransaction,
    copy: StoredRecord<'borrowing'>,
  ) => Promise<void> | void,
): Promise<void> {
  return runWrite(
    dependencies,
    {
      userId,
      findOtherUserIds: database =>
        findSharingUserIds(database, 'borrowing', userId, [id]),
    },
    async write => {
      const copy = await write.readRecord('borrowing', { ownerId: userId, id });
      if (!copy) {
        throw createNotFoundError(id);
      }
      await loadCounterparts(write, 'borrowing', [copy].filter(isLive));
      await work(write, copy);
    },
  );
}

function confirmCopy(
  write: WriteTransaction,
  copy: BorrowingCopy,
): BorrowingCopy {
  const confirmed: BorrowingCopy = {
    ...copy,
    syncState: 'confirmed',
    hasPrivateEdits: false,
  };
  write.saveRecord('borrowing', confirmed);
  return confirmed;
}

export function confirmBorrowing(
  dependencies: Dependencies,
  userId: string,
  id: string,
  expectedUpdatedAt: string,
): Promise<void> {
  return answerProposal(dependencies, userId, id, async (write, copy) => {
    if (!isLive(copy)) {
      throw createNotFoundError(id);
    }
    // An incoming copy outlives its proposal only by being confirmed, so this is a retry.
    if (copy.isIncoming && copy.syncState !== 'proposed') {
      return;
    }
    checkIncomingProposal(copy);
    if (Date.parse(expectedUpdatedAt) !== Date.parse(copy.updatedAt)) {
      throw createFieldError(
        'version_conflict',
        'updatedAt',
        `must equal the current version ${copy.updatedAt}, received ${expectedUpdatedAt}`,
      );
    }

    const counterpart = getCounterpart(write, 'borrowing', copy);
    if (counterpart) {
      confirmCopy(write, counterpart);
      notifyBorrowingUpdate(write, counterpart, 'borrowing_confirmed');
    }
    const confirmed = confirmCopy(write, copy);
    await replaceEarlierCopies(write, borrowingPolicy, [confirmed]);
  });
}

export function declineBorrowing(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  return answerProposal(dependencies, userId, id, (write, copy) => {
    // A tombstone means that the proposal was already declined or withdrawn.
    if (isLive(copy)) {
      checkIncomingProposal(copy);
      write.deleteRecord('borrowing', copy);
      releaseCounterpart(write, borrowingPolicy, copy);
    }
  });
}
