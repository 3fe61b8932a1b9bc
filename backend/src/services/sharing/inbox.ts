import { randomUUID } from 'node:crypto';

import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { InboxNotification } from '../../schemas/records/inboxNotification.js';
import type { Copy } from './copies.js';

type NotificationFields = Pick<
  InboxNotification,
  'kind' | 'fromUserId' | 'friendId'
> &
  Partial<
    Pick<InboxNotification, 'recordId' | 'title' | 'terms' | 'previousTerms'>
  >;

export function addInboxNotification(
  write: WriteTransaction,
  ownerId: string,
  fields: NotificationFields,
): void {
  write.saveRecord('inboxNotification', {
    ownerId,
    id: randomUUID(),
    updatedAt: write.now,
    deletedAt: null,
    createdAt: write.now,
    recordId: null,
    title: null,
    terms: null,
    previousTerms: null,
    ...fields,
  });
}

/** Adds a notification about `copy` for its owner, from the member with whom it is shared. */
export function addCopyNotification(
  write: WriteTransaction,
  copy: Copy,
  fields: Omit<NotificationFields, 'fromUserId' | 'friendId' | 'recordId'>,
): void {
  if (copy.sharedWithUserId === null) {
    throw new Error(`Copy ${copy.id} has no sharedWithUserId`);
  }
  addInboxNotification(write, copy.ownerId, {
    ...fields,
    fromUserId: copy.sharedWithUserId,
    friendId: copy.friendId,
    recordId: copy.id,
  });
}
