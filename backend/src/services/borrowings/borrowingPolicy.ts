import { isDeepStrictEqual } from 'node:util';

import type { LiveRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import {
  type BorrowingTerms,
  borrowingTermsSchema,
} from '../../schemas/records/borrowing.js';
import type { InboxNotification } from '../../schemas/records/inboxNotification.js';
import { addCopyNotification } from '../sharing/inbox.js';
import type { SharingPolicy } from '../sharing/policy.js';

export type BorrowingCopy = LiveRecord<'borrowing'>;

const TERM_FIELDS = borrowingTermsSchema.keyof().options;

function getTerms(copy: BorrowingCopy): BorrowingTerms {
  return Object.fromEntries(
    TERM_FIELDS.map(field => [field, copy[field]]),
  ) as BorrowingTerms;
}

/** Gives the owner of `copy` an inboxNotification and a `borrowing:updated` event. */
export function notifyBorrowingUpdate(
  write: WriteTransaction,
  copy: BorrowingCopy,
  kind: InboxNotification['kind'],
  previousTerms: BorrowingTerms | null = null,
): void {
  addCopyNotification(write, copy, {
    kind,
    terms: getTerms(copy),
    previousTerms,
  });
  write.addEvent({
    userId: copy.ownerId,
    type: 'borrowing:updated',
    id: copy.id,
  });
}

export const borrowingPolicy: SharingPolicy<BorrowingCopy> = {
  entity: 'borrowing',
  needsConfirmation: true,
  recipientFields: [...TERM_FIELDS, 'sharedWithUserId'],

  getMirroredFields: copy => ({
    ...getTerms(copy),
    direction: copy.direction === 'lent' ? 'borrowed' : 'lent',
  }),
  getPrivateFields: () => ({}),

  notifyShared(write, { ownerId, id }) {
    write.addEvent({ userId: ownerId, type: 'borrowing:proposed', id });
  },

  notifyEdited(write, copy, previous) {
    // A change of status has its own notification, so it is no part of an edit's.
    const previousTerms = { ...getTerms(previous), status: copy.status };
    if (!isDeepStrictEqual(previousTerms, getTerms(copy))) {
      notifyBorrowingUpdate(write, copy, 'borrowing_edited', previousTerms);
    }
    if (copy.status !== previous.status) {
      const kind =
        copy.status === 'returned'
          ? 'borrowing_returned'
          : 'borrowing_reopened';
      notifyBorrowingUpdate(write, copy, kind);
    }
  },

  notifyEnded(write, copy) {
    const isDeclined = copy.syncState === 'proposed' && !copy.isIncoming;
    const kind = isDeclined ? 'borrowing_declined' : 'borrowing_deleted';
    notifyBorrowingUpdate(write, copy, kind);
  },
};
